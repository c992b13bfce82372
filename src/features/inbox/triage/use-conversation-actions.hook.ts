import { useCallback, useState } from 'react';
import { hasPendingFollowUp } from '@/domains/follow-ups/follow-up-times';
import { closeConversations, reopenConversations } from './conversation-actions.service';
import type { ActionTarget } from './conversation-changes';

type ConversationAction = 'assign' | 'tag' | 'follow_up' | 'snooze' | 'close';

export type ActionStarter = (action: ConversationAction | 'reopen', targets: ActionTarget[]) => void;

export interface ActionSheetsProps {
  /** The action whose sheet is open. */
  action: ConversationAction | null;
  targets: ActionTarget[];
  onClose: () => void;
  onSubmitted?: () => void;
}

/**
 * Runs actions on one conversation or several. Spread `sheetsProps` on `ConversationActionSheets`.
 * `startAction` keeps its identity as long as `onSubmitted` does.
 */
export function useConversationActions(onSubmitted?: () => void): {
  startAction: ActionStarter;
  sheetsProps: ActionSheetsProps;
} {
  const [action, setAction] = useState<ConversationAction | null>(null);
  // The targets stay set while a sheet animates out.
  const [targets, setTargets] = useState<ActionTarget[]>([]);

  const startAction = useCallback<ActionStarter>(
    (nextAction, nextTargets) => {
      if (nextAction === 'reopen') {
        reopenConversations(nextTargets.filter(({ status }) => status !== 'open'));
        onSubmitted?.();
      } else if (nextAction === 'close' && !nextTargets.some(hasPendingFollowUp)) {
        closeConversations(nextTargets);
        onSubmitted?.();
      } else {
        setTargets(nextTargets);
        setAction(nextAction);
      }
    },
    [onSubmitted],
  );

  return { startAction, sheetsProps: { action, targets, onSubmitted, onClose: () => setAction(null) } };
}
