import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/overlays/option-sheet';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { formatFollowUpTime, hasPendingFollowUp } from '@/domains/follow-ups/follow-up-times';
import type { Conversation } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { PendingFollowUpChoice } from './conversation-actions.service';

interface PendingFollowUpSheetProps extends SheetControlProps {
  conversations: Conversation[];
  onSelect: (choice: PendingFollowUpChoice) => void;
}

/** Asks what happens to the pending follow-ups of the conversations that are being closed. */
export function PendingFollowUpSheet({ conversations, ...sheetProps }: PendingFollowUpSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const count = conversations.filter(hasPendingFollowUp).length;
  const followUpAt = conversations.length === 1 ? conversations[0]?.followUpAt : undefined;
  const snoozeDescription = followUpAt
    ? t('triage.pending.snoozeHint', { time: formatFollowUpTime(followUpAt, formatters) })
    : t('triage.pending.bulkSnoozeHint');

  return (
    <OptionSheet
      {...sheetProps}
      title={t('triage.pending.title', { count })}
      options={[
        { value: 'snooze', icon: 'moon-outline', label: t('triage.pending.snooze'), description: snoozeDescription },
        {
          value: 'cancel',
          icon: 'checkmark-done-outline',
          label: t('triage.pending.cancel', { count }),
          description: t('triage.pending.cancelHint'),
        },
      ]}
    />
  );
}
