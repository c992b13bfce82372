import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { FilterSheet } from '@/components/overlays/filter-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { FilterFields } from './filter-fields';
import { listActiveOptionNames, type ListOptionsProps } from './list-options';

export function FilterButton({ options, onChange }: ListOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, controlProps } = useSheet();
  const hasActiveOptions = listActiveOptionNames(options).length > 0;

  return (
    <>
      <IconButton
        icon="options-outline"
        variant={hasActiveOptions ? 'filled' : 'tinted'}
        label={t('common.filters.title')}
        onPress={openSheet}
      />
      <FilterSheet {...controlProps} canClear={hasActiveOptions} onClear={() => onChange({})}>
        <FilterFields options={options} onChange={onChange} />
      </FilterSheet>
    </>
  );
}
