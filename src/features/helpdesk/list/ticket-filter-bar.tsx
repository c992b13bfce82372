import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/chip-row';
import { FilterChips } from '@/components/controls/filter-chips';
import { useHasRole } from '@/domains/session/session.store';
import { ticketCountsQuery } from '@/domains/tickets/tickets.service';
import type { TicketFilter } from '@/infrastructure/api/generated';
import { zTicketFilter } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { listActiveOptionNames, type ListOptionsProps } from './list-options';
import { useOptionLabels } from './use-option-labels.hook';

const MEMBER_FILTERS: TicketFilter[] = ['open', 'assigned', 'finished'];

interface TicketFilterBarProps extends ListOptionsProps {
  filter: TicketFilter;
  onSelectFilter: (filter: TicketFilter) => void;
}

/** The lists with their counts, and a removable chip for each option that narrows the selected list. */
export function TicketFilterBar({ filter, onSelectFilter, options, onChange }: TicketFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const filters = useHasRole('manager') ? zTicketFilter.options : MEMBER_FILTERS;
  const counts = useQuery(ticketCountsQuery).data;
  const labels = useOptionLabels(options);
  const activeOptions = listActiveOptionNames(options).map((name) => ({ name, label: labels[name] ?? '' }));

  return (
    <>
      <FilterChips
        isOutlined
        options={filters.map((value) => ({
          value,
          label: t(`helpdesk.filters.${value}`),
          count: value === 'finished' ? undefined : counts?.[value],
        }))}
        selectedValue={filter}
        onSelect={onSelectFilter}
      />
      {activeOptions.length > 0 && (
        <ChipRow>
          {activeOptions.map(({ name, label }) => (
            <Chip
              key={name}
              isOutlined
              icon="close-circle"
              iconColor="primary"
              label={label}
              accessibilityLabel={t('helpdesk.options.remove', { label })}
              onPress={() => onChange({ ...options, [name]: undefined })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
