import type { ComponentProps, ReactElement } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { ColorName } from '@/styles/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'textMuted' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
