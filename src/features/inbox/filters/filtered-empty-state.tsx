import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/display/icon';
import { EmptyState } from '@/components/states/empty-state';
import { listActiveOptionNames, type ListOptionName, type ListOptionsProps } from './list-options';
import { useOptionLabels } from './use-option-labels.hook';

const ICONS: Record<ListOptionName | 'combined', IconName> = {
  status: 'file-tray-outline',
  channel: 'chatbubbles-outline',
  tagId: 'pricetag-outline',
  assigneeId: 'person-outline',
  readState: 'mail-open-outline',
  sort: 'hourglass-outline',
  combined: 'options-outline',
};

export function FilteredEmptyState({ options, onChange }: ListOptionsProps): ReactElement {
  const { t } = useTranslation();
  const labels = useOptionLabels(options);
  const [firstName, ...otherNames] = listActiveOptionNames(options);
  const name = firstName && otherNames.length === 0 ? firstName : 'combined';
  const statusKey = options.status === 'snoozed' ? 'snoozed' : 'closed';
  const textKey = name === 'status' ? statusKey : name;

  return (
    <EmptyState
      icon={ICONS[name]}
      title={t(`triage.empty.${textKey}.title`, { label: name === 'combined' ? '' : labels[name] })}
      message={t(`triage.empty.${textKey}.message`)}
      action={{ label: t('common.filters.clear'), onPress: () => onChange({}) }}
    />
  );
}
