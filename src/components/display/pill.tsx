import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { Tone } from '@/styles/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { useStyles } from './pill.styles';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted status label. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="caption" weight="semibold" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
