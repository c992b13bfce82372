import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import type { TicketCategory } from '@/infrastructure/api/generated';
import { zTicketCategoryIcon } from '@/infrastructure/api/generated/zod.gen';
import { useStyles } from './icon-field.styles';

export function IconField({ control }: { control: Control<TicketCategory> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: selectedIcon, onChange } = useController({ control, name: 'icon' }).field;

  return (
    <Column gap="sm">
      <AppText variant="bodySmall" weight="semibold">
        {t('helpdeskSettings.form.icon')}
      </AppText>
      <Row role="radiogroup" style={styles.grid}>
        {zTicketCategoryIcon.options.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-checked={icon === selectedIcon}
            aria-label={t(`helpdeskSettings.icons.${icon}`)}
            onPress={() => onChange(icon)}
            style={[styles.choice, icon === selectedIcon && styles.selectedChoice]}
          >
            {icon === selectedIcon ? <Icon name={icon} color="onFill" /> : <Icon name={`${icon}-outline`} />}
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
