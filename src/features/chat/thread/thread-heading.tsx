import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import { getThreadTitle } from '@/domains/chat/chat-format';
import { ThreadAvatar } from '@/domains/chat/components/thread-avatar';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { ChatThreadDetail } from '@/infrastructure/api/generated';
import { spacing } from '@/styles/tokens';
import { useThreadSubtitle } from '../use-thread-subtitle.hook';

export function ThreadHeading({ thread }: { thread: ChatThreadDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const subtitle = useThreadSubtitle(thread);

  return (
    <Touchable
      accessibilityHint={t('chat.details.open')}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('ChatDetails', { threadId: thread.id })}
    >
      <Row gap="md">
        <ThreadAvatar thread={thread} size={40} />
        <Column isFlexible>
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {getThreadTitle(thread)}
          </AppText>
          {subtitle !== null && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}
