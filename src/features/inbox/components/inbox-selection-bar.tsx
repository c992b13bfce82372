import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowAction } from '@/components/lists/row-action';
import { SelectionBar } from '@/components/lists/selection-bar';
import type { Conversation } from '@/infrastructure/api/generated';
import { createListTarget } from '../triage/conversation-changes';
import type { ActionStarter } from '../triage/use-conversation-actions.hook';

interface InboxSelectionBarProps {
  conversations: Conversation[];
  onStartAction: ActionStarter;
}

export function InboxSelectionBar({ conversations, onStartAction }: InboxSelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const targets = conversations.map(createListTarget);

  const actions: RowAction[] = [
    { icon: 'person-outline', label: t('triage.actions.assign'), onPress: () => onStartAction('assign', targets) },
    { icon: 'pricetag-outline', label: t('triage.actions.tag'), onPress: () => onStartAction('tag', targets) },
    { icon: 'moon-outline', label: t('triage.actions.snooze'), onPress: () => onStartAction('snooze', targets) },
  ];
  if (targets.some(({ status }) => status !== 'open')) {
    actions.push({
      icon: 'arrow-undo-outline',
      label: t('triage.actions.reopen'),
      onPress: () => onStartAction('reopen', targets),
    });
  }
  if (targets.some(({ status }) => status !== 'closed')) {
    actions.push({
      icon: 'checkmark-done-outline',
      label: t('triage.actions.close'),
      onPress: () => onStartAction('close', targets),
    });
  }

  return <SelectionBar actions={actions} />;
}
