import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/styles/theme';
import { Icon, type IconName } from '../display/icon';
import { useStyles } from './icon-button.styles';
import { Touchable } from './touchable';

const ICON_COLORS = {
  plain: 'primary',
  muted: 'textMuted',
  tinted: 'text',
  outlined: 'text',
  filled: 'onFill',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'plain', isDisabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={isDisabled} style={styles.touchTarget}>
      <View style={[styles.circle, styles[variant], isDisabled && styles.disabled]}>
        <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={ICON_COLORS[variant]} />
      </View>
    </Touchable>
  );
}
