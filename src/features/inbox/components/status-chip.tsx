import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { OptionSheet } from '@/components/overlays/option-sheet';
import type { ConversationStatus } from '@/infrastructure/api/generated';
import { zConversationStatus } from '@/infrastructure/api/generated/zod.gen';
import { reopenConversations } from '../triage/conversation-actions.service';
import type { ActionTarget } from '../triage/conversation-changes';
import type { ActionStarter } from '../triage/use-conversation-actions.hook';
import { useTargetSheet } from '../triage/use-target-sheet.hook';

const CHIP_ICONS = {
  open: { icon: 'ellipse', iconColor: 'success' },
  snoozed: { icon: 'moon', iconColor: 'warning' },
  closed: { icon: 'checkmark-circle', iconColor: 'textMuted' },
} as const;

const OPTION_ICONS = {
  open: 'chatbubbles-outline',
  snoozed: 'moon-outline',
  closed: 'checkmark-done-outline',
} as const;

interface StatusChipProps {
  target: ActionTarget;
  onStartAction: ActionStarter;
}

export function StatusChip({ target, onStartAction }: StatusChipProps): ReactElement {
  const { t } = useTranslation();
  const { target: seenTarget, openSheet, controlProps } = useTargetSheet(target);
  const statusLabel = t(`inbox.status.${target.status}`);

  function changeStatus(status: ConversationStatus): void {
    if (status === 'snoozed') return onStartAction('snooze', [seenTarget]);
    if (status === target.status) return;
    if (status === 'closed') onStartAction('close', [seenTarget]);
    else reopenConversations([seenTarget]);
  }

  return (
    <>
      <Chip
        {...CHIP_ICONS[target.status]}
        label={statusLabel}
        accessibilityLabel={t('inbox.status.current', { status: statusLabel })}
        hasCaret
        onPress={openSheet}
      />
      <OptionSheet
        {...controlProps}
        title={t('inbox.status.title')}
        selectedValue={target.status}
        options={zConversationStatus.options.map((value) => ({
          value,
          icon: OPTION_ICONS[value],
          label: t(`inbox.status.${value}`),
          description: t(`inbox.status.${value}Hint`),
        }))}
        onSelect={changeStatus}
      />
    </>
  );
}
