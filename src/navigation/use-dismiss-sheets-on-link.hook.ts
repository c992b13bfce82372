import { useEffect } from 'react';
import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { Linking } from 'react-native';

/** Sheets lie above the navigator, so an open one would cover the screen that a deep link opens. */
export function useDismissSheetsOnLink(): void {
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    const subscription = Linking.addEventListener('url', () => dismissSheets());
    return () => subscription.remove();
  }, [dismissSheets]);
}
