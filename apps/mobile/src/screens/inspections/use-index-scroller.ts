import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import type { Unsubscribe } from '../../platform/service-adapters';
import { useAdapters } from '../../state/contexts';
import { SPACING } from '../../ui/theme';

const LAYOUT_DELAY_MS = 60;

interface IndexScroller<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  /** Brings the item to the top, once the list has laid out the change that caused the call. */
  scrollToIndex: (index: number) => void;
  handleScrollFailure: (failure: { index: number; highestMeasuredFrameIndex: number }) => void;
}

/** Scrolls a virtualised list of items with unequal heights, where an item has no position until it has been rendered. */
export function useIndexScroller<Item>(): IndexScroller<Item> {
  const { clock } = useAdapters();
  const listRef = useRef<FlatList<Item>>(null);
  const cancelTimerRef = useRef<Unsubscribe | null>(null);
  useEffect(() => () => cancelTimerRef.current?.(), []);

  const scrollToIndex = useCallback(
    (index: number) => {
      cancelTimerRef.current?.();
      cancelTimerRef.current = clock.setTimer(() => {
        // A sync may have shortened the list meanwhile, and an index out of range throws.
        const itemCount = listRef.current?.props.data?.length ?? 0;
        if (index >= 0 && index < itemCount) listRef.current?.scrollToIndex({ index, viewOffset: SPACING.md });
      }, LAYOUT_DELAY_MS);
    },
    [clock],
  );

  return {
    listRef,
    scrollToIndex,
    handleScrollFailure({ index, highestMeasuredFrameIndex }) {
      // Going as far as possible makes the list render the next items.
      listRef.current?.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
      scrollToIndex(index);
    },
  };
}
