import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { Tone } from '@/styles/theme';
import { Icon, type IconName } from './icon';
import { useStyles } from './icon-tile.styles';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
