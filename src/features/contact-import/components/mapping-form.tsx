import { type ReactElement, useState, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { showErrorToast } from '@/components/overlays/toast.store';
import { Banner } from '@/components/states/banner';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { contactFieldsQuery } from '@/domains/contacts/contact-queries';
import type { ContactImportDetail } from '@/infrastructure/api/generated';
import { zContactImportMapping } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { hasIdentifyingTarget } from '../column-targets';
import { previewImport } from '../contact-import.service';
import { ColumnList } from './column-list';
import { FormatRow } from './format-row';
import { ImportHeader } from './import-header';

export interface ImportStepProps {
  contactImport: ContactImportDetail;
  /** Resolves when the next step is ready to show. */
  onSubmitted: () => Promise<void>;
}

export function MappingForm({ contactImport, onSubmitted }: ImportStepProps): ReactElement {
  const { t } = useTranslation();
  const fieldsQuery = useQuery(contactFieldsQuery);
  const [editedMapping, setMapping] = useState<ContactImportDetail['mapping']>();
  const [isSubmitting, startSubmitting] = useTransition();
  const { allowExit } = useDiscardGuard(editedMapping !== undefined);

  const mapping = editedMapping ?? contactImport.mapping;
  const fields = fieldsQuery.data ?? [];
  const mappedFieldTypes = new Set(fields.filter(({ id }) => mapping.targets.includes(id)).map(({ type }) => type));
  const canSubmit = hasIdentifyingTarget(mapping.targets);

  function submitMapping(): void {
    startSubmitting(() => previewImport(contactImport.id, mapping).then(onSubmitted, showErrorToast));
  }

  return (
    <Screen
      header={
        <ImportHeader title={t('contactImport.mapping.title')} contactImport={contactImport} onDeleted={allowExit} />
      }
      footer={
        <>
          {!canSubmit && (
            <Banner
              isRounded
              tone="warning"
              icon="information-circle-outline"
              message={t('contactImport.mapping.identifierMissing')}
            />
          )}
          <Button
            label={t('contactImport.mapping.submit')}
            isDisabled={!canSubmit}
            isLoading={isSubmitting}
            onPress={submitMapping}
          />
        </>
      }
    >
      <ConnectionBanner query={fieldsQuery} />
      <ScrollContent>
        <AppText variant="bodySmall" color="textMuted">
          {t('contactImport.mapping.hint')}
        </AppText>
        <ColumnList
          columns={contactImport.columns}
          fields={fields}
          targets={mapping.targets}
          onChange={(targets) => setMapping({ ...mapping, targets })}
        />
        {(mappedFieldTypes.has('date') || mappedFieldTypes.has('number')) && (
          <Section title={t('contactImport.mapping.formats')}>
            <Card hasDividers>
              {mappedFieldTypes.has('date') && (
                <FormatRow
                  title={t('contactImport.mapping.dates')}
                  formats={zContactImportMapping.shape.dateOrder.options}
                  selectedFormat={mapping.dateOrder}
                  onSelect={(dateOrder) => setMapping({ ...mapping, dateOrder })}
                />
              )}
              {mappedFieldTypes.has('number') && (
                <FormatRow
                  title={t('contactImport.mapping.numbers')}
                  formats={zContactImportMapping.shape.decimalSeparator.options}
                  selectedFormat={mapping.decimalSeparator}
                  onSelect={(decimalSeparator) => setMapping({ ...mapping, decimalSeparator })}
                />
              )}
            </Card>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
