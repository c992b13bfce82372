import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { startImport } from '../contact-import.service';
import { ImportHeader } from './import-header';
import { ImportReport } from './import-report';
import { type ImportStepProps, MappingForm } from './mapping-form';

export function ImportReview({ contactImport, onSubmitted }: ImportStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const [isSubmitting, startSubmitting] = useTransition();
  const count = contactImport.outcomeCounts.created + contactImport.outcomeCounts.updated;

  if (isEditingColumns) {
    return (
      <MappingForm
        contactImport={contactImport}
        onSubmitted={() => onSubmitted().then(() => setIsEditingColumns(false))}
      />
    );
  }
  return (
    <Screen
      header={<ImportHeader title={t('contactImport.review.title')} contactImport={contactImport} />}
      footer={
        <Button
          label={
            count === 0
              ? t('contactImport.review.nothing')
              : t('contactImport.review.submit', { count, total: formatNumber(count) })
          }
          isDisabled={count === 0}
          isLoading={isSubmitting}
          onPress={() => startSubmitting(() => startImport(contactImport.id).then(onSubmitted, showErrorToast))}
        />
      }
    >
      <ImportReport contactImport={contactImport} onEditColumns={() => setIsEditingColumns(true)} />
    </Screen>
  );
}
