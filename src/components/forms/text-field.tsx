import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/icon-button';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Column, Row } from '../layout/stack';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { FieldError } from './field-error';
import { useStyles } from './text-field.styles';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** A link at the end of the label's row. */
  labelAction?: ReactNode;
  icon?: IconName;
  hint?: string;
  errorMessage?: string;
  /** Hides the text, with a button to reveal it. */
  isPassword?: boolean;
  /** A control at the end of the input, inside its border. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelAction,
  icon,
  hint,
  errorMessage,
  isPassword = false,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Column style={styles.field}>
      <Row>
        <AppText variant="bodySmall" weight="semibold" isFlexible>
          {label}
        </AppText>
        {labelAction}
      </Row>
      <Row
        style={[
          styles.box,
          isPassword && styles.boxWithButton,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <AppTextInput
          aria-label={label}
          {...(isPassword && { secureTextEntry: !isRevealed, autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          style={inputProps.multiline ? styles.multilineInput : styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
        {isPassword && (
          <IconButton
            variant="muted"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
      <FieldError message={errorMessage} />
      {hint !== undefined && !errorMessage && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
