import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { CannedResponseButton } from '@/domains/canned-responses/components/canned-response-button';
import { CannedResponseSuggestions } from '@/domains/canned-responses/components/canned-response-suggestions';
import { getFirstName } from '@/domains/members/first-name';
import { hasRole } from '@/domains/members/member-roles';
import { MentionSuggestions } from '@/domains/mentions/components/mention-suggestions';
import { Composer } from '@/domains/messaging/components/composer';
import { ComposerHint } from '@/domains/messaging/components/composer-hint';
import { useProfile } from '@/domains/session/session.store';
import type { CommentVisibility, Member, TicketDetail } from '@/infrastructure/api/generated';
import type { LocalFile } from '@/infrastructure/outbox/local-file';
import { enqueueOutboxEntry } from '@/infrastructure/outbox/outbox.service';
import { getCommentDraftKey, ticketCommentOutboxKind } from './comments.service';
import { useStyles } from './ticket-thread.styles';

function canReadComments(member: Member, ticket: TicketDetail, visibility: CommentVisibility): boolean {
  if (hasRole(member, 'manager') || member.id === ticket.assigneeId) return true;
  if (visibility === 'internal') return false;
  return member.id === ticket.raisedBy || (ticket.link !== null && hasRole(member, 'agent'));
}

export function CommentComposer({ ticket, onSend }: { ticket: TicketDetail; onSend: () => void }): ReactElement {
  const { id: ticketId, canManage } = ticket;
  const recipientName = ticket.raisedBy === null ? null : ticket.raiserName;
  const { t } = useTranslation();
  const styles = useStyles();
  const isRaiser = useProfile().member.id === ticket.raisedBy;
  const [selectedVisibility, setSelectedVisibility] = useState<CommentVisibility>('public');
  const visibility = canManage ? selectedVisibility : 'public';
  const publicLabel =
    recipientName && !isRaiser
      ? t('helpdesk.comments.publicTo', { name: getFirstName(recipientName) })
      : t('helpdesk.comments.public');

  function queueComment(body: string, files: LocalFile[]): Promise<void> {
    onSend();
    return enqueueOutboxEntry(ticketCommentOutboxKind, ticketId, { visibility, body }, files);
  }

  return (
    <Composer
      canAttach
      draftKey={getCommentDraftKey(ticketId, visibility)}
      placeholder={t(`helpdesk.comments.placeholders.${visibility}`)}
      variant={visibility === 'internal' ? 'note' : 'message'}
      onSend={queueComment}
      renderHeader={(input) => (
        <>
          <MentionSuggestions input={input} canBeMentioned={(member) => canReadComments(member, ticket, visibility)} />
          {canManage && <CannedResponseSuggestions input={input} recipient={{ name: recipientName ?? '' }} />}
          {canManage && (
            <View style={styles.visibilitySwitch}>
              <SegmentedControl<CommentVisibility>
                options={[
                  { value: 'public', label: publicLabel },
                  { value: 'internal', label: t('helpdesk.comments.internal') },
                ]}
                selectedValue={visibility}
                onSelect={setSelectedVisibility}
              />
            </View>
          )}
        </>
      )}
      renderInputActions={(input) => canManage && <CannedResponseButton input={input} />}
      footer={
        visibility === 'internal' && <ComposerHint icon="eye-outline" text={t('helpdesk.comments.internalHint')} />
      }
    />
  );
}
