import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { FilterFields } from './filter-fields';
import { listActiveOptionNames, type ListOptionsProps } from './list-options';

/** Opens the filter sheet. Each choice applies at once. */
export function FilterButton({ options, onChange }: ListOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const hasActiveOptions = listActiveOptionNames(options).length > 0;

  return (
    <>
      <IconButton
        icon="options-outline"
        variant={hasActiveOptions ? 'filled' : 'tinted'}
        label={t('triage.filters.title')}
        onPress={openSheet}
      />
      <Sheet {...controlProps} title={t('triage.filters.title')}>
        <FilterFields options={options} onChange={onChange} />
        <Row>
          <Button
            variant="secondary"
            label={t('triage.filters.clear')}
            isDisabled={!hasActiveOptions}
            isFlexible
            onPress={() => onChange({})}
          />
          <Button label={t('common.done')} isFlexible onPress={closeSheet} />
        </Row>
      </Sheet>
    </>
  );
}
