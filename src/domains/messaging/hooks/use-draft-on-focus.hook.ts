import { useCallback, useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';
import { getDraft } from '../drafts.store';

/** For a list row: reads the draft when its screen regains focus, so that a keystroke elsewhere renders no row. */
export function useDraftOnFocus(draftKey: string): string {
  const navigation = useNavigation();
  const subscribeToFocus = useCallback((onFocus: () => void) => navigation.addListener('focus', onFocus), [navigation]);
  return useSyncExternalStore(subscribeToFocus, () => getDraft(draftKey));
}
