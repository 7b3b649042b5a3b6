import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';
import type { Unsubscribe } from '../../platform/service-adapters';
import { useAdapters } from '../../state/contexts';
import { SPACING } from '../../ui/theme';

const LAYOUT_DELAY_MS = 100;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 100 };
const TOP_ALIGNMENT = { viewPosition: 0, viewOffset: SPACING.md };
const BOTTOM_ALIGNMENT = { viewPosition: 1, viewOffset: 0 };

interface IndexScroller<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  listProps: Partial<FlatListProps<Item>>;
  /** Brings the item to the top. */
  scrollToIndex: (index: number) => void;
  /** Scrolls just enough to show an item that has grown, so that a second tap cannot land on another item. */
  revealIndex: (index: number) => void;
}

/** Scrolls a virtualised list of items with unequal heights, where an item has no position until it has been rendered. */
export function useIndexScroller<Item>(): IndexScroller<Item> {
  const { clock } = useAdapters();
  const listRef = useRef<FlatList<Item>>(null);
  const visibleItemsRef = useRef<ViewToken[]>([]);
  const cancelTimerRef = useRef<Unsubscribe | null>(null);
  useEffect(() => () => cancelTimerRef.current?.(), []);

  /** Waits until the list has laid out the change that caused the call. */
  const scheduleScroll = useCallback(
    (index: number, mode: 'top' | 'reveal') => {
      cancelTimerRef.current?.();
      cancelTimerRef.current = clock.setTimer(() => {
        // A sync may have shortened the list meanwhile, and an index out of range throws.
        if (listRef.current?.props.data?.[index] === undefined) return;
        if (mode === 'reveal' && visibleItemsRef.current.some((item) => item.index === index)) return;
        listRef.current.scrollToIndex({ index, ...(mode === 'top' ? TOP_ALIGNMENT : BOTTOM_ALIGNMENT) });
      }, LAYOUT_DELAY_MS);
    },
    [clock],
  );

  const saveVisibleItems = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    visibleItemsRef.current = viewableItems;
  }, []);

  return {
    listRef,
    listProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: saveVisibleItems,
      onScrollBeginDrag: () => cancelTimerRef.current?.(),
      onScrollToIndexFailed({ index, highestMeasuredFrameIndex }) {
        // Going as far as possible makes the list render the next items.
        listRef.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
        scheduleScroll(index, 'top');
      },
    },
    scrollToIndex: (index) => scheduleScroll(index, 'top'),
    revealIndex: useCallback((index) => scheduleScroll(index, 'reveal'), [scheduleScroll]),
  };
}
