import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { ConversationStatus } from '@/infrastructure/api/generated';
import { zConversationStatus } from '@/infrastructure/api/generated/zod.gen';
import { reopenConversation } from '../triage/conversation-actions.service';
import type { ActionTarget } from '../triage/conversation-changes';
import type { ActionStarter } from '../triage/use-conversation-actions.hook';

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
  const { openSheet, controlProps } = useSheet();
  // The sheet covers the end of the thread, so a message that arrives while it is open is not seen.
  const [lastSeenSequence, setLastSeenSequence] = useState(0);
  const statusLabel = t(`inbox.status.${target.status}`);

  function changeStatus(status: ConversationStatus): void {
    const seenTarget = { ...target, lastSeenSequence };
    if (status === 'snoozed') return onStartAction('snooze', [seenTarget]);
    if (status === target.status) return;
    if (status === 'closed') onStartAction('close', [seenTarget]);
    else reopenConversation(seenTarget);
  }

  return (
    <>
      <Chip
        {...CHIP_ICONS[target.status]}
        label={statusLabel}
        accessibilityLabel={t('inbox.status.current', { status: statusLabel })}
        hasCaret
        onPress={() => {
          setLastSeenSequence(target.lastSeenSequence);
          openSheet();
        }}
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
