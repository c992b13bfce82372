import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { Column, Row } from '@/components/layout/stack';
import { showErrorToast } from '@/components/overlays/toast.store';
import type { CustomerMessage } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { OutboxEntry } from '@/infrastructure/outbox/outbox-entry';
import type { ReplyPayload } from '../replies.service';
import { discardReplies, moveRepliesToDraft, resendReplies } from '../reply-conflict.service';
import { useStyles } from './reply-conflict-review.styles';

const MAX_LINE_COUNT = 6;

interface ReplyConflictReviewProps {
  conversationId: string;
  /** Undefined until the thread has loaded it. */
  colleagueReply: CustomerMessage | undefined;
  entries: OutboxEntry<ReplyPayload>[];
}

/** The content of the conflict sheet: both replies, and what to do with the unsent one. */
export function ReplyConflictReview({
  conversationId,
  colleagueReply,
  entries,
}: ReplyConflictReviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimeOrDay } = useFormatters();

  return (
    <>
      <AppText color="textMuted" style={styles.subtitle}>
        {t('messaging.conflict.notSent', { count: entries.length })}
      </AppText>
      {colleagueReply?.authorId && colleagueReply.authorName && (
        <Column gap="sm" style={[styles.card, styles.colleagueCard]}>
          <Row>
            <Avatar id={colleagueReply.authorId} name={colleagueReply.authorName} size={24} />
            <AppText variant="bodySmall" weight="semibold" numberOfLines={1}>
              {colleagueReply.authorName}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {formatTimeOrDay(colleagueReply.sentAt)}
            </AppText>
          </Row>
          <AppText numberOfLines={MAX_LINE_COUNT}>
            {colleagueReply.body || t(colleagueReply.deletedAt ? 'messaging.deleted' : 'messaging.quote.attachment')}
          </AppText>
        </Column>
      )}
      <Column gap="xs" style={[styles.card, styles.ownCard]}>
        <AppText variant="caption" weight="semibold" color="primary">
          {t('messaging.conflict.ownMessage', { count: entries.length })}
        </AppText>
        {entries.map(({ id, payload }) => (
          <AppText key={id} numberOfLines={MAX_LINE_COUNT}>
            {payload.body || t('messaging.quote.attachment')}
          </AppText>
        ))}
      </Column>
      <Column gap="xs">
        <Row align="stretch">
          <Button
            isFlexible
            variant="secondary"
            label={t('messaging.conflict.sendAnyway')}
            onPress={() => void resendReplies(entries).catch(showErrorToast)}
          />
          <Button
            isFlexible
            label={t('common.edit')}
            onPress={() => void moveRepliesToDraft(conversationId, entries).catch(showErrorToast)}
          />
        </Row>
        <Button
          variant="destructiveText"
          label={t('common.discard')}
          onPress={() => void discardReplies(entries).catch(showErrorToast)}
        />
      </Column>
    </>
  );
}
