import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { hasRole } from '@/domains/members/member-roles';
import { type Suggestion, SuggestionList } from '@/domains/messaging/components/suggestion-list';
import type { ComposerInput } from '@/domains/messaging/hooks/use-composer-input.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { cannedResponsesQuery, filterCannedResponses } from '../canned-responses.service';
import { type Recipient, renderTemplate } from '../template-variables';

const TYPED_SHORTCUT_PATTERN = /(?:^|\s)\/([^\s/]*)$/;

interface CannedResponseSuggestionsProps {
  input: ComposerInput;
  recipient: Recipient;
}

/** Lists the responses that match the word after "/", with their variables filled in. */
export function CannedResponseSuggestions({ input, recipient }: CannedResponseSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const { data: responses = [] } = useQuery(cannedResponsesQuery);
  const typedShortcut = TYPED_SHORTCUT_PATTERN.exec(input.text.slice(0, input.cursorIndex))?.[1];
  if (typedShortcut === undefined) return null;

  const slashIndex = input.cursorIndex - typedShortcut.length - 1;
  const renderedResponses = responses.map((response) => ({
    ...response,
    body: renderTemplate(response.body, recipient, profile),
  }));
  const suggestions = filterCannedResponses(renderedResponses, typedShortcut).map(
    ({ id, shortcut, body }, index): Suggestion => ({
      id,
      leading: <IconTile icon="flash" tone={index === 0 ? 'primary' : 'neutral'} size={34} />,
      title: `/${shortcut}`,
      subtitle: body,
      onSelect: () => input.replaceRange(slashIndex, input.cursorIndex, body),
    }),
  );
  const creationSuggestion: Suggestion = {
    id: 'create',
    leading: <IconTile icon="add" size={34} />,
    title: t('cannedResponses.create'),
    subtitle: t('cannedResponses.createDescription'),
    onSelect: () => navigation.navigate('CannedResponseForm'),
  };
  const canCreate = typedShortcut === '' && hasRole(profile.member, 'agent');
  return <SuggestionList suggestions={canCreate ? [...suggestions, creationSuggestion] : suggestions} />;
}
