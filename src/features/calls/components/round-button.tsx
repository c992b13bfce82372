import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Icon, type IconName } from '@/components/display/icon';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { useStyles } from './call-controls.styles';

interface RoundButtonProps {
  icon: IconName;
  caption: string;
  /** For screen readers; defaults to `caption`. */
  label?: string;
  onPress: () => void;
  variant?: 'control' | 'answer' | 'decline';
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  caption,
  label = caption,
  onPress,
  variant = 'control',
  isOn,
  isDisabled,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.roundButton, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, styles[variant], isOn && styles.switchedOn]}>
        <View style={variant === 'decline' && styles.hangUpIcon}>
          <Icon name={icon} size={variant === 'control' ? 25 : 30} color={isOn ? 'surface' : 'onFill'} />
        </View>
      </View>
      <AppText variant={variant === 'control' ? 'caption' : 'bodySmall'} weight="medium" isCentered>
        {caption}
      </AppText>
    </Touchable>
  );
}
