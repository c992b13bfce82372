import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { BackHandler } from 'react-native';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { hideToast } from '../overlays/toast.store';

/** The API's limit for a bulk action. */
export const MAX_SELECTION_COUNT = 100;

export interface Selection<TItem> {
  /** Each item as it was when selected. An item that has left the list is left out. */
  selectedItems: TItem[];
  isSelecting: boolean;
  /** Keeps its identity between renders, for memoized rows. */
  toggleItem: (item: TItem) => void;
  selectAllItems: () => void;
  clearSelection: () => void;
}

/** Multi-select over the loaded `items` of a list. Android's back button clears it. */
export function useSelection<TItem extends { id: string }>(items: TItem[]): Selection<TItem> {
  const [snapshots, setSnapshots] = useState<TItem[]>([]);
  const selectedItems = snapshots.filter((snapshot) => items.some(({ id }) => id === snapshot.id));
  if (selectedItems.length < snapshots.length) setSnapshots(selectedItems);
  const isSelecting = selectedItems.length > 0;

  const clearSelection = useCallback(() => setSnapshots([]), []);
  const toggleItem = useCallback((item: TItem) => {
    playSelectionHaptic();
    // A toast would cover the selection bar.
    hideToast();
    setSnapshots((currentItems) =>
      currentItems.some(({ id }) => id === item.id)
        ? currentItems.filter(({ id }) => id !== item.id)
        : [...currentItems, item].slice(0, MAX_SELECTION_COUNT),
    );
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSelection();
        return true;
      });
      return () => backSubscription.remove();
    }, [isSelecting, clearSelection]),
  );

  return {
    selectedItems,
    isSelecting,
    toggleItem,
    clearSelection,
    selectAllItems: () => setSnapshots(items.slice(0, MAX_SELECTION_COUNT)),
  };
}
