import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import type { ComposerInput } from '@/domains/messaging/hooks/use-composer-input.hook';

/** Inserts the "/" that opens `CannedResponseSuggestions`. It gives its space to the text once there is any. */
export function CannedResponseButton({ input }: { input: ComposerInput }): ReactElement | null {
  const { t } = useTranslation();
  if (input.text !== '') return null;
  return (
    <IconButton
      variant="muted"
      icon="flash-outline"
      label={t('cannedResponses.title')}
      onPress={() => input.replaceRange(0, 0, '/')}
    />
  );
}
