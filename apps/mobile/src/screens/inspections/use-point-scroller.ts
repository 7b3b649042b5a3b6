import type { ChecklistPoint } from '@field-reporting/domain/reports/checklist';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';
import type { Unsubscribe } from '../../platform/service-adapters';
import { useAdapters } from '../../state/contexts';
import { SPACING } from '../../ui/theme';

const LAYOUT_DELAY_MS = 100;
/** The list keeps at least this many cards rendered on each side of the visible ones. */
const MAX_SCROLLED_CARD_COUNT = 8;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
const ALIGNMENTS = { top: { viewPosition: 0, viewOffset: SPACING.md }, reveal: { viewPosition: 1, viewOffset: 0 } };

interface PointScroller {
  listRef: RefObject<FlatList<ChecklistPoint> | null>;
  listProps: Partial<FlatListProps<ChecklistPoint>>;
  /** The list omits the points before this index. */
  startIndex: number;
  showAllPoints: () => void;
  /** Brings the point to the top. */
  jumpToPoint: (pointIndex: number) => void;
  /** Scrolls just enough to show a card that has grown, so that a second tap cannot land on another card. */
  revealPoint: (pointIndex: number) => void;
}

/**
 * A card has no position until it has been rendered, and rendering hundreds to reach one takes seconds.
 * So the list scrolls to a nearby point, and restarts at a distant one.
 */
export function usePointScroller(initialIndex: number): PointScroller {
  const { clock } = useAdapters();
  const [startIndex, setStartIndex] = useState(initialIndex);
  const listRef = useRef<FlatList<ChecklistPoint>>(null);
  const visibleItemsRef = useRef<ViewToken[]>([]);
  const alignmentRef = useRef<keyof typeof ALIGNMENTS>('top');
  const cancelTimerRef = useRef<Unsubscribe | null>(null);
  useEffect(() => () => cancelTimerRef.current?.(), [startIndex]);

  /** Waits until the list has laid out the change that caused the call. */
  const scheduleScroll = useCallback(
    (pointIndex: number, alignment: keyof typeof ALIGNMENTS) => {
      const index = pointIndex - startIndex;
      alignmentRef.current = alignment;
      cancelTimerRef.current?.();
      cancelTimerRef.current = clock.setTimer(() => {
        // A sync may have shortened the list meanwhile, and an index out of range throws.
        if (listRef.current?.props.data?.[index] === undefined) return;
        if (alignment === 'reveal' && visibleItemsRef.current.some((item) => item.index === index)) return;
        listRef.current.scrollToIndex({ index, ...ALIGNMENTS[alignment] });
      }, LAYOUT_DELAY_MS);
    },
    [clock, startIndex],
  );

  function jumpToPoint(pointIndex: number): void {
    const isNearby = visibleItemsRef.current.some(
      ({ index }) => index !== null && Math.abs(startIndex + index - pointIndex) <= MAX_SCROLLED_CARD_COUNT,
    );
    if (pointIndex === startIndex || (isNearby && pointIndex > startIndex)) scheduleScroll(pointIndex, 'top');
    else setStartIndex(pointIndex);
  }

  const saveVisibleItems = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visibleItemsRef.current = viewableItems;
  }, []);

  return {
    listRef,
    listProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: saveVisibleItems,
      onScrollToIndexFailed({ index }) {
        if (alignmentRef.current === 'top') setStartIndex(startIndex + index);
      },
    },
    startIndex,
    showAllPoints: () => setStartIndex(0),
    jumpToPoint,
    revealPoint: useCallback((pointIndex) => scheduleScroll(pointIndex, 'reveal'), [scheduleScroll]),
  };
}
