import type { ReactElement } from 'react';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { Tone } from '@/styles/theme';
import { AppText } from './app-text';
import { useStyles } from './avatar.styles';
import { Icon, type IconName } from './icon';
import { useAvatarPhotosStore } from './avatar-photos.store';
import { getInitials } from './initials';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'violet', 'teal'];
const MIN_FONT_SIZE = 10;

interface AvatarProps {
  id: string;
  name: string;
  /** Replaces the initials, as for a group. */
  icon?: IconName;
  size?: number;
}

export function getAvatarTone(id: string): Tone {
  return AVATAR_TONES[parseInt(id.slice(-4), 16) % AVATAR_TONES.length] ?? 'primary';
}

export function Avatar({ id, name, icon, size = 48 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const photoUrl = useAvatarPhotosStore((photoUrls) => photoUrls[id]);
  const tone = getAvatarTone(id);
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.36));

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]} aria-hidden>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.46)} color={tone} />
      ) : (
        <AppText
          weight="semibold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {getInitials(name)}
        </AppText>
      )}
      {photoUrl ? (
        <Image
          source={photoUrl}
          recyclingKey={id}
          cachePolicy="memory-disk"
          accessibilityLabel=""
          style={styles.photo}
        />
      ) : null}
    </View>
  );
}
