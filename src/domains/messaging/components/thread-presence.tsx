import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import { useThreadPresence } from '../hooks/use-thread-presence.hook';
import { formatPresence } from '../presence-format';
import type { ThreadReference } from '../presence.service';
import { useStyles } from './thread-presence.styles';

export interface ThreadPresenceProps extends ThreadReference {
  /** Changes of this draft count as typing. */
  draftKey: string;
}

/** The line under a thread that says who is typing, or else who is viewing. */
export function ThreadPresence({ draftKey, ...thread }: ThreadPresenceProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { viewingNames, typingNames } = useThreadPresence(thread, draftKey);
  const isTyping = typingNames.length > 0;
  const text = formatPresence(t, 'typing', typingNames) ?? formatPresence(t, 'viewing', viewingNames);
  if (text === null) return null;

  const color = isTyping ? 'primary' : 'textMuted';
  return (
    <Row gap="xs" aria-live="polite" style={styles.line}>
      <Icon name={isTyping ? 'chatbubble-ellipses-outline' : 'eye-outline'} size={15} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1}>
        {text}
      </AppText>
    </Row>
  );
}
