import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageNotice } from '@/infrastructure/api/generated';
import { ContentRow } from './content-row';

/** Says what the customer sent that the message cannot show. */
export function MessageNotices({ notices }: { notices: MessageNotice[] }): ReactNode {
  const { t } = useTranslation();
  return notices.map(({ type, fileName }, index) => (
    <ContentRow
      key={index}
      icon="warning"
      tone="warning"
      title={fileName ?? t(`channels.notices.${type}.title`)}
      subtitle={t(`channels.notices.${type}.message`)}
    />
  ));
}
