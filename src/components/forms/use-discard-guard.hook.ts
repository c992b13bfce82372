import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../overlays/confirmation.store';

/** Asks before the user leaves a form with unsaved changes. Call `allowExit` before navigating after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { allowExit: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isExitAllowedRef.current) return navigation.dispatch(action);
    void requestConfirmation({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  return {
    allowExit: () => {
      isExitAllowedRef.current = true;
    },
  };
}
