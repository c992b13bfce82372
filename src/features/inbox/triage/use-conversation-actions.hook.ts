import { useCallback, useState } from 'react';
import { hasPendingFollowUp } from '@/domains/follow-ups/follow-up-times';
import { closeConversations } from './conversation-actions.service';
import type { ActionTarget } from './conversation-changes';

type ConversationAction = 'assign' | 'tag' | 'follow_up' | 'snooze' | 'close';

export type ActionStarter = (action: ConversationAction, targets: ActionTarget[]) => void;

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
      if (nextAction === 'close' && !nextTargets.some(hasPendingFollowUp)) {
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
