import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { HighlightedText } from '@/components/display/highlighted-text';
import { Column, Row } from '@/components/layout/stack';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { ThreadAvatar } from '@/domains/chat/components/thread-avatar';
import type { ChatThreadIdentity } from '@/infrastructure/api/generated';
import { useStyles } from './thread-row.styles';

interface ThreadRowProps extends PropsWithChildren {
  thread: ChatThreadIdentity;
  /** Highlighted in the title. */
  searchTerm?: string;
  /** Goes at the end of the title's line. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A thread's avatar and title, in the list and in search results. `children` go under the title. */
export function ThreadRow({
  thread,
  searchTerm,
  trailing,
  accessibilityLabel,
  onPress,
  children,
}: ThreadRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable feedback="highlight" aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      <ThreadAvatar thread={thread} />
      <Column isFlexible style={styles.content}>
        <Row>
          <HighlightedText
            text={getThreadTitle(thread)}
            searchTerm={searchTerm}
            variant="heading"
            numberOfLines={1}
            isFlexible
          />
          {trailing}
        </Row>
        {children}
      </Column>
    </Touchable>
  );
}
