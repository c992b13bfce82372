import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { Conversation } from '@/infrastructure/api/generated';
import { setConversationStatus } from '../conversations.service';

const STATUS_ICONS = {
  open: { icon: 'ellipse', iconColor: 'success' },
  snoozed: { icon: 'moon', iconColor: 'warning' },
  closed: { icon: 'checkmark-circle', iconColor: 'textMuted' },
} as const;

export function StatusChip({ conversation: { id, status } }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, controlProps } = useSheet();
  const statusLabel = t(`inbox.status.${status}`);

  async function changeStatus(selectedStatus: 'open' | 'closed'): Promise<void> {
    if (selectedStatus === status) return;
    await setConversationStatus(id, selectedStatus);
    if (selectedStatus === 'closed') {
      const undoClose = (): void => void setConversationStatus(id, 'open').catch(showErrorToast);
      showToast({ message: t('inbox.status.closedToast'), action: { label: t('common.undo'), onPress: undoClose } });
    }
  }

  return (
    <>
      <Chip
        {...STATUS_ICONS[status]}
        label={statusLabel}
        accessibilityLabel={t('inbox.status.current', { status: statusLabel })}
        hasCaret
        onPress={openSheet}
      />
      <OptionSheet
        {...controlProps}
        title={t('inbox.status.title')}
        selectedValue={status}
        options={[
          {
            value: 'open',
            icon: 'chatbubbles-outline',
            label: t('inbox.status.open'),
            description: t('inbox.status.openHint'),
          },
          {
            value: 'closed',
            icon: 'checkmark-done-outline',
            label: t('inbox.status.closed'),
            description: t('inbox.status.closedHint'),
          },
        ]}
        onSelect={(selectedStatus) => void changeStatus(selectedStatus).catch(showErrorToast)}
      />
    </>
  );
}
