import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const SCROLLED_AWAY_OFFSET = 240;
const SCROLL_RETRY_DELAY_MS = 60;
const MAX_SCROLL_FAILURE_COUNT = 50;

interface ThreadScroll<TRow> {
  listRef: RefObject<FlatList<TRow> | null>;
  listProps: Pick<FlatListProps<TRow>, 'onScroll' | 'onScrollToIndexFailed'>;
  isScrolledAway: boolean;
  scrollToStart: () => void;
}

/** Scrolls an inverted list to `target` once per target id. `target.index` is -1 until that row is loaded. */
export function useThreadScroll<TRow>(target: { id: string | undefined; index: number }): ThreadScroll<TRow> {
  const listRef = useRef<FlatList<TRow>>(null);
  const reachedTargetIdRef = useRef<string>(undefined);
  const [failures, setFailures] = useState({ targetId: target.id, count: 0 });
  const failureCount = failures.targetId === target.id ? failures.count : 0;
  const [isScrolledAway, setIsScrolledAway] = useState(false);

  useEffect(() => {
    if (target.index < 0 || reachedTargetIdRef.current === target.id) return;
    const scrollTimer = setTimeout(() => {
      reachedTargetIdRef.current = target.id;
      listRef.current?.scrollToIndex({ index: target.index, viewPosition: 0.8, animated: false });
    }, SCROLL_RETRY_DELAY_MS);
    return () => clearTimeout(scrollTimer);
  }, [target.id, target.index, failureCount]);

  return {
    listRef,
    isScrolledAway,
    scrollToStart: () => {
      listRef.current?.scrollToOffset({ offset: 0 });
      setIsScrolledAway(false);
    },
    listProps: {
      onScroll: ({ nativeEvent }) => setIsScrolledAway(nativeEvent.contentOffset.y > SCROLLED_AWAY_OFFSET),
      // The row has not been measured. Scrolling to its estimated offset renders it for the next attempt.
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        if (failureCount >= MAX_SCROLL_FAILURE_COUNT) return;
        listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        reachedTargetIdRef.current = undefined;
        setFailures({ targetId: target.id, count: failureCount + 1 });
      },
    },
  };
}
