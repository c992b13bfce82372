import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import type { ComposerInput } from '@/domains/messaging/hooks/use-composer-input.hook';

/** Inserts the "@" that opens `MentionSuggestions`. */
export function MentionButton({ input }: { input: ComposerInput }): ReactElement {
  const { t } = useTranslation();
  const { text, cursorIndex, replaceRange } = input;
  const isAfterWord = /\S/.test(text.charAt(cursorIndex - 1));
  return (
    <IconButton
      variant="muted"
      icon="at"
      label={t('mentions.insert')}
      onPress={() => replaceRange(cursorIndex, cursorIndex, isAfterWord ? ' @' : '@')}
    />
  );
}
