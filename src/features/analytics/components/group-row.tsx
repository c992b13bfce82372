import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import type { MetricGroupFilter } from '@/domains/analytics/metric-filters';
import { CHANNEL_ICONS } from '@/domains/conversations/channel-icons';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { MetricDimension, MetricGroup } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { METRIC_TRAITS } from '../metric-traits';
import { RowValue } from './row-value';

const DIMENSION_ICONS: Record<MetricDimension, IconName> = {
  member: 'person',
  team: 'people',
  channel: 'chatbubbles',
  category: 'pricetag',
  course: 'school',
};

function renderPicture(dimension: MetricDimension, { id, name, channel }: MetricGroup): ReactElement {
  if (name === null) return <IconTile icon={DIMENSION_ICONS[dimension]} tone="neutral" />;
  if (channel) return <IconTile {...CHANNEL_ICONS[channel]} />;
  if (dimension === 'member') return <Avatar id={id} name={name} size={40} />;
  return <IconTile icon={DIMENSION_ICONS[dimension]} />;
}

export function GroupRow({ filter, group }: { filter: MetricGroupFilter; group: MetricGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const { dimension, ...selection } = filter;
  const name = group.name ?? t(dimension === 'team' ? 'analytics.noTeam' : 'analytics.unassigned');
  const { recordType, unit } = METRIC_TRAITS[filter.metricKey];
  const recordCountText = t(`analytics.recordCounts.${recordType}`, {
    count: group.recordCount,
    number: formatNumber(group.recordCount),
  });

  return (
    <ListRow
      leading={renderPicture(dimension, group)}
      title={name}
      subtitle={unit === 'count' ? undefined : recordCountText}
      trailing={<RowValue metricKey={filter.metricKey} value={group.value} />}
      hasChevron
      onPress={() => navigation.navigate('MetricRecords', { ...selection, group: { dimension, id: group.id, name } })}
    />
  );
}
