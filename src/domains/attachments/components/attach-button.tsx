import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { AttachmentMenu } from './attachment-menu';

export const AttachButton = memo(function AttachButton({ draftKey }: { draftKey: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AttachmentMenu
      draftKey={draftKey}
      renderTrigger={(openMenu, isBusy) => (
        <IconButton
          variant="tinted"
          icon={isBusy ? 'hourglass-outline' : 'add'}
          label={t('attachments.add')}
          isDisabled={isBusy}
          onPress={openMenu}
        />
      )}
    />
  );
});
