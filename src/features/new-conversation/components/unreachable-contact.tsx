import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/empty-state';
import type { Recipient } from '../hooks/use-recipient.hook';

export function UnreachableContact({ recipient }: { recipient: Recipient }): ReactElement {
  const { t } = useTranslation();
  const reason = recipient.hasChannel ? 'noAddress' : 'noChannel';
  return (
    <EmptyState
      icon={recipient.hasChannel ? 'at-outline' : 'link-outline'}
      title={t(`newConversation.${reason}.title`)}
      message={t(`newConversation.${reason}.message`)}
    />
  );
}
