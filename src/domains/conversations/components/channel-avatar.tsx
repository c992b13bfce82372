import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { Icon } from '@/components/display/icon';
import type { ChannelType } from '@/infrastructure/api/generated';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { CHANNEL_ICONS } from '../channel-icons';
import { useStyles } from './channel-avatar.styles';

interface ChannelAvatarProps {
  contactId: string;
  contactName: string;
  channel: ChannelType;
  size?: number;
}

export function ChannelAvatar({ contactId, contactName, channel, size }: ChannelAvatarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[channel];
  return (
    <View>
      <Avatar id={contactId} name={contactName} size={size} />
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={CHANNEL_ICONS[channel].icon} size={10} color="onFill" />
      </View>
    </View>
  );
}
