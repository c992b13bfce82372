import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { useOnlineMemberIds } from '@/domains/members/use-online-members.hook';
import { useStyles } from './member-avatar.styles';

/** An avatar with a dot while the member is online. */
export function MemberAvatar(props: ComponentProps<typeof Avatar>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useOnlineMemberIds().includes(props.id);
  return (
    <View>
      <Avatar {...props} />
      {isOnline && <View role="img" aria-label={t('chat.online')} style={styles.onlineDot} />}
    </View>
  );
}
