import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentText } from 'react-icons/io5';
import { useParams } from 'react-router';
import { CardPage } from '../../components/card-page.tsx';

/** The target of a shared link. It is public, so it requests nothing: the app checks access. */
export function SharedDocumentPage(): ReactElement {
  const { t } = useTranslation();
  const { documentId = '' } = useParams();

  return (
    <CardPage
      title={t('documents.shared.title')}
      description={t('documents.shared.description')}
      footer={t('documents.shared.footer')}
    >
      <Button
        component="a"
        href={`kontor://documents/${encodeURIComponent(documentId)}`}
        h={48}
        leftSection={<IoDocumentText size={18} />}
      >
        {t('documents.shared.open')}
      </Button>
    </CardPage>
  );
}
