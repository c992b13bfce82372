import type { ReactElement } from 'react';
import type { ColorName } from '@/styles/theme';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { Spinner } from '../states/spinner';
import { useStyles } from './button.styles';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'primary',
  destructive: 'danger',
  text: 'primary',
  destructiveText: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows progress and ignores further presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes an equal share of a row. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isLoading || isDisabled}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, isFlexible && styles.flexible]}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="heading" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}
