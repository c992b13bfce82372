import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/controls/filter-chips';
import { IconButton } from '@/components/controls/icon-button';
import { SearchField } from '@/components/forms/search-field';
import { Column, Row } from '@/components/layout/stack';
import { FilterSheet } from '@/components/overlays/filter-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { ContactListFilter } from '@/domains/contacts/contact-queries';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { contactCountsQuery } from '../contact-count-queries';
import { useStyles } from './contact-filter-bar.styles';
import { ContactFilterForm } from './contact-filter-form';

const PRESETS = ['all', 'lead', 'customer', 'mine'] as const;

type Preset = (typeof PRESETS)[number];

interface ContactFilterBarProps {
  filter: ContactListFilter;
  onChangeFilter: (filter: ContactListFilter) => void;
  searchText: string;
  onChangeSearchText: (text: string) => void;
}

export function ContactFilterBar({
  filter,
  onChangeFilter,
  searchText,
  onChangeSearchText,
}: ContactFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet();
  const memberId = useProfile().member.id;
  const counts = useQuery(contactCountsQuery).data;

  const selectedPreset = filter.stage ?? (filter.ownerId === memberId ? 'mine' : 'all');
  const hasFilterBeyondPreset =
    filter.tagId !== undefined || (filter.ownerId !== undefined && selectedPreset !== 'mine');
  const canClear = hasFilterBeyondPreset || selectedPreset !== 'all' || filter.sort === 'activity';

  function selectPreset(preset: Preset): void {
    const stage = preset === 'lead' || preset === 'customer' ? preset : undefined;
    onChangeFilter({ ...filter, stage, ownerId: preset === 'mine' ? memberId : undefined });
  }

  return (
    <>
      <Row style={styles.searchRow}>
        <Column isFlexible>
          <SearchField placeholder={t('contacts.search')} value={searchText} onChangeText={onChangeSearchText} />
        </Column>
        <IconButton
          variant={hasFilterBeyondPreset ? 'filled' : 'tinted'}
          icon="options-outline"
          label={t(hasFilterBeyondPreset ? 'contactRecord.filter.active' : 'common.filters.title')}
          onPress={sheet.openSheet}
        />
      </Row>
      <FilterChips
        options={PRESETS.map((value) => ({
          value,
          label: t(`contactRecord.filter.presets.${value}`),
          count: counts?.[value],
        }))}
        selectedValue={selectedPreset}
        onSelect={selectPreset}
      />
      <FilterSheet {...sheet.controlProps} canClear={canClear} onClear={() => onChangeFilter({})}>
        <ContactFilterForm filter={filter} onChange={onChangeFilter} />
      </FilterSheet>
    </>
  );
}
