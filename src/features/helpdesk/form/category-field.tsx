import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { FieldError } from '@/components/forms/field-error';
import { Column, Row } from '@/components/layout/stack';
import type { TicketCategory } from '@/infrastructure/api/generated';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import type { TicketDraft } from './ticket-draft';
import { useStyles } from './ticket-form.styles';

interface CategoryFieldProps {
  control: Control<TicketDraft>;
  categories: TicketCategory[];
}

export function CategoryField({ control, categories }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'categoryId' });

  return (
    <Column style={styles.field}>
      <AppText variant="bodySmall" weight="semibold">
        {t('helpdesk.fields.category')}
      </AppText>
      <Row role="radiogroup" aria-label={t('helpdesk.fields.category')} style={styles.tiles}>
        {categories.map(({ id, name, icon }) => {
          const isSelected = id === field.value;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={id}
              role="radio"
              aria-checked={isSelected}
              style={[styles.tile, isSelected && styles.selectedTile]}
              onPress={() => {
                playSelectionHaptic();
                field.onChange(id);
              }}
            >
              <Icon name={`${icon}-outline`} color={color} />
              <AppText variant="caption" weight={isSelected ? 'semibold' : 'medium'} color={color} numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
