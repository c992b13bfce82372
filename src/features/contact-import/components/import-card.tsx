import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ContactImport } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useCardListStyles } from './card-list.styles';

const STATUS_APPEARANCE = {
  mapping: { icon: 'create', tone: 'warning' },
  previewing: { icon: 'search', tone: 'primary' },
  ready: { icon: 'eye', tone: 'warning' },
  importing: { icon: 'sync', tone: 'primary' },
  completed: { icon: 'checkmark-circle', tone: 'success' },
} as const;

export function ImportCard({ contactImport }: { contactImport: ContactImport }): ReactElement {
  const { id, fileName, status, rowCount, createdAt } = contactImport;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTimeOrDay, formatNumber } = useFormatters();
  const details = [
    t(`contactImport.statuses.${status}`),
    t('contactImport.rowCount', { count: rowCount, total: formatNumber(rowCount) }),
  ];
  return (
    <Card hasDividers style={useCardListStyles().card}>
      <ListRow
        leading={<IconTile {...STATUS_APPEARANCE[status]} />}
        title={fileName}
        subtitle={details.join(' · ')}
        value={formatTimeOrDay(createdAt)}
        hasChevron
        onPress={() => navigation.navigate('ContactImport', { importId: id })}
      />
    </Card>
  );
}
