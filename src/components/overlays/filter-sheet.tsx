import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/button';
import { Row } from '../layout/stack';
import { Sheet, type SheetControlProps } from './sheet';

interface FilterSheetProps extends SheetControlProps, PropsWithChildren {
  canClear: boolean;
  onClear: () => void;
}

/** A list's filter and sort options. Each choice applies at once, so Done only closes the sheet. */
export function FilterSheet({ canClear, onClear, children, ...controlProps }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...controlProps} title={t('common.filters.title')}>
      {children}
      <Row>
        <Button
          variant="secondary"
          label={t('common.filters.clear')}
          isDisabled={!canClear}
          isFlexible
          onPress={onClear}
        />
        <Button label={t('common.done')} isFlexible onPress={controlProps.onClose} />
      </Row>
    </Sheet>
  );
}
