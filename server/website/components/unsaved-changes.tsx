import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Blocker, useBlocker } from 'react-router';
import { ConfirmationDialog } from './confirmation-dialog.tsx';

export function DiscardDialog({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmationDialog
      title={t('common.discard.title')}
      description={t('common.discard.description')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/**
 * While `isDirty`, blocks unloading and navigation to another page. `isSaving` allows the navigation that follows a
 * successful save. The router supports one blocker at a time.
 */
export function useNavigationBlocker({ isDirty, isSaving }: { isDirty: boolean; isSaving: boolean }): Blocker {
  useWindowEvent('beforeunload', (event) => {
    if (isDirty) event.preventDefault();
  });
  return useBlocker(
    ({ currentLocation, nextLocation }) => isDirty && !isSaving && currentLocation.pathname !== nextLocation.pathname,
  );
}

/** While it is mounted, leaving the page asks first. */
export function UnsavedChangesGuard(): ReactElement | null {
  const blocker = useNavigationBlocker({ isDirty: true, isSaving: false });

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={() => blocker.proceed()} onClose={() => blocker.reset()} />;
}
