import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectionBar } from '@/components/lists/selection-bar';
import type { Conversation } from '@/infrastructure/api/generated';
import { createListTarget } from '../triage/conversation-changes';
import type { ActionStarter } from '../triage/use-conversation-actions.hook';

const BULK_ACTIONS = [
  { action: 'assign', icon: 'person-outline' },
  { action: 'tag', icon: 'pricetag-outline' },
  { action: 'snooze', icon: 'moon-outline' },
  { action: 'close', icon: 'checkmark-done-outline' },
] as const;

interface InboxSelectionBarProps {
  conversations: Conversation[];
  onStartAction: ActionStarter;
}

export function InboxSelectionBar({ conversations, onStartAction }: InboxSelectionBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectionBar
      actions={BULK_ACTIONS.map(({ action, icon }) => ({
        icon,
        label: t(`triage.actions.${action}`),
        onPress: () => onStartAction(action, conversations.map(createListTarget)),
      }))}
    />
  );
}
