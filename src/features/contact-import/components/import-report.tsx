import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import { PaginatedList } from '@/components/lists/paginated-list';
import { Banner } from '@/components/states/banner';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactImport, ContactImportOutcome } from '@/infrastructure/api/generated';
import { zContactImportOutcome } from '@/infrastructure/api/generated/zod.gen';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { createImportRowsQuery } from '../contact-import.service';
import { useCardListStyles } from './card-list.styles';
import { ImportRowCard } from './import-row-card';
import { OutcomeTabs } from './outcome-tabs';

interface ImportReportProps {
  contactImport: ContactImport;
  /** Set while the report is a preview. */
  onEditColumns?: () => void;
}

function getFirstOutcome({ outcomeCounts }: ContactImport): ContactImportOutcome {
  return zContactImportOutcome.options.find((outcome) => outcomeCounts[outcome] > 0) ?? 'created';
}

export function ImportReport({ contactImport, onEditColumns }: ImportReportProps): ReactElement {
  const { t } = useTranslation();
  const styles = useCardListStyles();
  const navigation = useAppNavigation();
  const [outcome, setOutcome] = useState(getFirstOutcome(contactImport));
  const query = usePaginatedQuery(createImportRowsQuery(contactImport, outcome));

  const summary = (
    <Column style={styles.header}>
      {onEditColumns ? (
        <Banner
          isRounded
          tone="primary"
          icon="eye-outline"
          message={t('contactImport.review.hint')}
          action={{ label: t('contactImport.review.editColumns'), onPress: onEditColumns }}
        />
      ) : (
        <Banner
          isRounded
          tone="success"
          icon="checkmark-circle"
          message={t('contactImport.report.done')}
          action={{ label: t('contactImport.report.viewContacts'), onPress: () => navigation.popTo('Contacts') }}
        />
      )}
      <OutcomeTabs counts={contactImport.outcomeCounts} selectedOutcome={outcome} onSelect={setOutcome} />
    </Column>
  );

  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => <ImportRowCard row={item} />}
      ListHeaderComponent={summary}
      skeleton={
        <>
          {summary}
          <Column style={styles.card}>
            <RowCardSkeleton rowCount={3} />
          </Column>
        </>
      }
      emptyState={
        <AppText color="textMuted" isCentered style={styles.card}>
          {t(`contactImport.report.empty.${outcome}`)}
        </AppText>
      }
      errorTitle={t('contactImport.loadError')}
    />
  );
}
