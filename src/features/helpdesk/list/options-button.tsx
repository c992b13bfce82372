import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { listActiveOptionNames, type ListOptionsProps } from './list-options';
import { OptionFields } from './option-fields';

export function OptionsButton(props: ListOptionsProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const title = t('helpdesk.options.title');
  const isActive = listActiveOptionNames(props.options).length > 0;

  return (
    <>
      <IconButton
        icon="options-outline"
        variant={isActive ? 'filled' : 'outlined'}
        label={title}
        onPress={sheet.openSheet}
      />
      <Sheet {...sheet.controlProps} title={title}>
        <OptionFields {...props} />
        <Row>
          {isActive && (
            <Button
              variant="secondary"
              label={t('helpdesk.options.clear')}
              isFlexible
              onPress={() => props.onChange({})}
            />
          )}
          <Button label={t('common.done')} isFlexible onPress={sheet.closeSheet} />
        </Row>
      </Sheet>
    </>
  );
}
