import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { hasRole } from '@/domains/members/member-roles';
import { MentionButton } from '@/domains/mentions/components/mention-button';
import { MentionSuggestions } from '@/domains/mentions/components/mention-suggestions';
import { Composer } from '@/domains/messaging/components/composer';

interface NoteComposerProps extends ComponentProps<typeof Composer> {
  banner?: ReactNode;
}

export function NoteComposer({ banner, ...composerProps }: NoteComposerProps): ReactElement {
  return (
    <Composer
      {...composerProps}
      variant="note"
      renderHeader={(input) => (
        <>
          <MentionSuggestions input={input} canBeMentioned={(member) => hasRole(member, 'agent')} />
          {banner}
        </>
      )}
      renderInputActions={(input) => <MentionButton input={input} />}
    />
  );
}
