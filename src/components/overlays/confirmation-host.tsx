import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/button';
import { AppText } from '../display/app-text';
import { Column } from '../layout/stack';
import { answerConfirmation, useConfirmationStore } from './confirmation.store';
import { Sheet } from './sheet';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const { confirmation, resolveAnswer } = useConfirmationStore();
  if (!confirmation) return null;

  return (
    <Sheet isOpen={resolveAnswer !== null} onClose={() => answerConfirmation(false)} title={confirmation.title}>
      <AppText color="textMuted">{confirmation.message}</AppText>
      <Column gap="xs">
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'destructive' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button label={t('common.cancel')} variant="text" onPress={() => answerConfirmation(false)} />
      </Column>
    </Sheet>
  );
}
