import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { Column, Row } from '@/components/layout/stack';
import { PaginatedList } from '@/components/lists/paginated-list';
import { EmptyState } from '@/components/states/empty-state';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { KIND_APPEARANCE } from '@/domains/attachments/attachment-file';
import { formatFileSize } from '@/domains/attachments/attachment-format';
import { Thumbnail } from '@/domains/attachments/components/thumbnail';
import { ViewerLink } from '@/domains/attachments/components/viewer-link';
import { createChatFilesQuery } from '@/domains/chat/chat-messages.service';
import { getFirstName } from '@/domains/members/first-name';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Attachment, ChatMessage } from '@/infrastructure/api/generated';
import { usePaginatedQuery } from '@/infrastructure/cache/use-paginated-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { THUMBNAIL_SIZE, useStyles } from './chat-files.styles';

function SharedFileRow({ file, message }: { file: Attachment; message: ChatMessage }): ReactElement {
  const { threadId, sequence: messageSequence, authorName, createdAt } = message;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatTimeOrDay } = useFormatters();
  const details = [
    formatFileSize(t, file.sizeBytes),
    authorName && getFirstName(authorName),
    formatTimeOrDay(createdAt),
  ];

  return (
    <>
      <Row gap="xs" style={styles.row}>
        <ViewerLink file={file} style={styles.link}>
          {file.kind === 'image' ? (
            <Thumbnail file={file} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
          ) : (
            <IconTile {...KIND_APPEARANCE[file.kind]} size={THUMBNAIL_SIZE} />
          )}
          <Column isFlexible>
            <AppText weight="semibold" numberOfLines={1} ellipsizeMode="middle">
              {file.name}
            </AppText>
            <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
              {details.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        </ViewerLink>
        <IconButton
          variant="muted"
          icon="chatbubble-outline"
          label={t('chat.files.showInChat', { name: file.name })}
          onPress={() => navigation.navigate('ChatThread', { threadId, messageSequence }, { pop: true })}
        />
      </Row>
      <View style={styles.divider} />
    </>
  );
}

export function ChatFilesScreen({ route }: ScreenProps<'ChatFiles'>): ReactElement {
  const { t } = useTranslation();
  const query = usePaginatedQuery(createChatFilesQuery(route.params.threadId));
  return (
    <Screen background="surface" header={<DetailHeader title={t('chat.files.title')} />}>
      <PaginatedList
        query={query}
        skeleton={<ListSkeleton hasPills={false} />}
        errorTitle={t('chat.files.loadError')}
        emptyState={
          <EmptyState
            icon="images"
            tone="teal"
            title={t('chat.files.empty.title')}
            message={t('chat.files.empty.message')}
          />
        }
        renderItem={({ item: message }) => (
          <>
            {message.attachments.map((file) => (
              <SharedFileRow key={file.storageKey} file={file} message={message} />
            ))}
          </>
        )}
      />
    </Screen>
  );
}
