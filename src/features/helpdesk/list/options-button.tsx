import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { FilterSheet } from '@/components/overlays/filter-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { listActiveOptionNames, type ListOptionsProps } from './list-options';
import { OptionFields } from './option-fields';

export function OptionsButton(props: ListOptionsProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const isActive = listActiveOptionNames(props.options).length > 0;

  return (
    <>
      <IconButton
        icon="options-outline"
        variant={isActive ? 'filled' : 'outlined'}
        label={t('common.filters.title')}
        onPress={sheet.openSheet}
      />
      <FilterSheet {...sheet.controlProps} canClear={isActive} onClear={() => props.onChange({})}>
        <OptionFields {...props} />
      </FilterSheet>
    </>
  );
}
