import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { AttachmentList } from '@/domains/attachments/components/attachment-list';
import { MessageText } from '@/domains/messaging/components/message-text';
import { NoteByline } from '@/domains/notes/components/note-byline';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { RelatedTicket, TicketDetail } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { CustomerLinkCard } from './customer-link-card';
import { DeadlineCards } from './deadline-cards';
import { RatingStars } from './rating-stars';

function RelatedTicketCard({ title, ticket }: { title: string; ticket: RelatedTicket }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card hasDividers>
      <ListRow
        title={title}
        subtitle={t(`tickets.statuses.${ticket.status}`)}
        leading={<IconTile icon="help-buoy" tone="violet" />}
        hasChevron={ticket.canView}
        onPress={ticket.canView ? () => navigation.push('Ticket', { ticketId: ticket.id }) : undefined}
      />
    </Card>
  );
}

/** The cards above the comments: deadlines, rating, related records and the description. */
export function TicketOverview({ ticket }: { ticket: TicketDetail }): ReactElement {
  const { rating, duplicateOf, previousTicket, link, description, attachments } = ticket;
  const { t } = useTranslation();
  const createdTime = useFormatters().formatTimeOrDay(ticket.createdAt);

  return (
    <Column gap="sm">
      <DeadlineCards ticket={ticket} />
      {rating && (
        <Card>
          <RatingStars score={rating.score} />
          {rating.comment !== '' && <AppText>{rating.comment}</AppText>}
        </Card>
      )}
      {duplicateOf && (
        <RelatedTicketCard
          title={t('helpdesk.duplicate.original', { number: duplicateOf.number })}
          ticket={duplicateOf}
        />
      )}
      {previousTicket && (
        <RelatedTicketCard
          title={t('helpdesk.previousTicket', { number: previousTicket.number })}
          ticket={previousTicket}
        />
      )}
      {link && <CustomerLinkCard link={link} />}
      <Card>
        <NoteByline authorId={ticket.raisedBy} authorName={ticket.raiserName} detail={createdTime} />
        {description !== '' && <MessageText text={description} />}
        {description === '' && attachments.length === 0 && (
          <AppText color="textMuted">{t('helpdesk.comments.noDescription')}</AppText>
        )}
        <AttachmentList files={attachments} />
      </Card>
    </Column>
  );
}
