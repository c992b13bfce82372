import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { membersQuery } from '@/domains/members/members.service';
import { SuggestionList } from '@/domains/messaging/components/suggestion-list';
import type { ComposerInput } from '@/domains/messaging/hooks/use-composer-input.hook';
import { useProfile } from '@/domains/session/session.store';
import type { Member } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { normalizeSearchText } from '@/infrastructure/i18n/search-text';

const TYPED_NAME_PATTERN = /(?:^|\s)@([^@\n]*)$/;

interface MentionSuggestionsProps {
  input: ComposerInput;
  canBeMentioned: (member: Member) => boolean;
}

function hasWordStartingWith(name: string, prefix: string): boolean {
  return normalizeSearchText(` ${name}`).includes(normalizeSearchText(` ${prefix}`));
}

/** Completes a name after "@". The text stays plain: the server resolves each "@Full Name" to a member. */
export function MentionSuggestions({ input, canBeMentioned }: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const currentMemberId = useProfile().member.id;
  const { data: members = [] } = useQuery(membersQuery);
  const typedName = TYPED_NAME_PATTERN.exec(input.text.slice(0, input.cursorIndex))?.[1];
  if (typedName === undefined) return null;

  const startIndex = input.cursorIndex - typedName.length;
  const suggestions = members
    .filter((member) => member.status === 'active' && member.id !== currentMemberId && canBeMentioned(member))
    .filter(({ name }) => hasWordStartingWith(name, typedName))
    .map(({ id, name, role }) => ({
      id,
      leading: <Avatar id={id} name={name} size={34} />,
      title: name,
      subtitle: t(`members.roles.${role}`),
      onSelect: () => input.replaceRange(startIndex, input.cursorIndex, `${name} `),
    }));
  return <SuggestionList suggestions={suggestions} />;
}
