import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { useStyles as useFieldStyles } from '@/components/forms/text-field.styles';
import { Column, Row } from '@/components/layout/stack';
import { useStyles } from './picker-field.styles';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  /** Empty when nothing is chosen. */
  text: string;
  onPress: () => void;
  onClear: () => void;
}

/** Looks like a TextField, and opens a picker. */
export function PickerField({ label, icon, text, onPress, onClear }: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const isEmpty = text === '';
  const displayedText = isEmpty ? t('contactRecord.form.notSet') : text;

  return (
    <Column style={fieldStyles.field}>
      <AppText variant="bodySmall" weight="semibold">
        {label}
      </AppText>
      <Row style={[fieldStyles.box, !isEmpty && fieldStyles.boxWithButton]}>
        <Column isFlexible>
          <Touchable aria-label={`${label}, ${displayedText}`} onPress={() => onPress()}>
            <Row style={styles.value}>
              <AppText color={isEmpty ? 'textMuted' : 'text'} isFlexible>
                {displayedText}
              </AppText>
              <Icon name={icon} size={20} />
            </Row>
          </Touchable>
        </Column>
        {!isEmpty && (
          <IconButton
            variant="muted"
            icon="close-circle"
            label={t('contactRecord.form.clearField', { name: label })}
            onPress={onClear}
          />
        )}
      </Row>
    </Column>
  );
}
