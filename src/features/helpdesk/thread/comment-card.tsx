import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { AppText } from '@/components/display/app-text';
import { Card } from '@/components/layout/card';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { AttachmentList } from '@/domains/attachments/components/attachment-list';
import { MentionText } from '@/domains/mentions/components/mention-text';
import { MessageMenu } from '@/domains/messaging/components/message-menu';
import { NoteByline } from '@/domains/notes/components/note-byline';
import { useHasRole, useProfile } from '@/domains/session/session.store';
import type { TicketComment } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { removeComment } from './comments.service';
import { useStyles } from './ticket-thread.styles';

export const CommentCard = memo(function CommentCard({ comment }: { comment: TicketComment }): ReactElement {
  const { authorId, authorName, body, createdAt, deletedAt } = comment;
  const { t } = useTranslation();
  const styles = useStyles();
  const menu = useSheet();
  const isAuthor = useProfile().member.id === authorId;
  const isManager = useHasRole('manager');
  const isFromAutomation = authorId === null;
  const canDelete = isFromAutomation ? isManager : isAuthor;
  const time = useFormatters().formatTime(createdAt);
  const isInternal = comment.visibility === 'internal';
  const hasMenu = deletedAt === null && (canDelete || body !== '');

  return (
    <Card style={[styles.comment, isInternal && styles.internalComment]}>
      <NoteByline
        authorId={authorId}
        authorName={authorName}
        detail={isInternal ? `${time} · ${t('helpdesk.comments.internal')}` : time}
      >
        {hasMenu && (
          <View style={styles.menuButton}>
            <IconButton
              variant="muted"
              icon="ellipsis-horizontal"
              label={t('helpdesk.comments.actions')}
              onPress={menu.openSheet}
            />
          </View>
        )}
      </NoteByline>
      {deletedAt !== null && <AppText color="textMuted">{t('messaging.deleted')}</AppText>}
      {body !== '' && <MentionText text={body} mentions={comment.mentions} />}
      <AttachmentList files={comment.attachments} />
      <MessageMenu
        {...menu.controlProps}
        body={body}
        sentAt={createdAt}
        deletionWindowHours={isFromAutomation ? Infinity : undefined}
        onDelete={canDelete ? () => removeComment(comment) : undefined}
      />
    </Card>
  );
});
