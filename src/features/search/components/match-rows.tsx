import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { HighlightedText } from '@/components/display/highlighted-text';
import { Icon } from '@/components/display/icon';
import { Column, Row } from '@/components/layout/stack';
import { findContactMatchRanges, listDetailsByRelevance } from '@/domains/contacts/contact-match';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import { getFirstName } from '@/domains/members/first-name';
import { NoteByline } from '@/domains/notes/components/note-byline';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useProfile } from '@/domains/session/session.store';
import type { Contact, MessageMatch, NoteMatch } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './match-rows.styles';

export function ContactMatchRow({ contact, term }: { contact: Contact; term: string }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const details = listDetailsByRelevance(contact, term).join(' · ');

  return (
    <Touchable
      feedback="highlight"
      onPress={() => navigation.navigate('Contact', { contactId: contact.id })}
      style={styles.row}
    >
      <Avatar id={contact.id} name={contact.name} />
      <Row isFlexible style={styles.content}>
        <Column isFlexible>
          <HighlightedText
            text={contact.name}
            highlights={findContactMatchRanges(contact.name, term)}
            variant="heading"
            numberOfLines={1}
          />
          {details !== '' && (
            <HighlightedText
              text={details}
              highlights={findContactMatchRanges(details, term)}
              variant="bodySmall"
              color="textMuted"
              numberOfLines={1}
            />
          )}
        </Column>
        <Icon name="chevron-forward" size={17} />
      </Row>
    </Touchable>
  );
}

interface MessageMatchRowProps {
  match: MessageMatch;
  /** Returns to the thread under this screen instead of opening it again. */
  isThreadOpen?: boolean;
}

export function MessageMatchRow({ match, isThreadOpen }: MessageMatchRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatTimeOrDay } = useFormatters();
  const authorName = useProfile().member.id === match.authorId ? t('search.ownAuthor') : match.authorName;

  function openMessage(): void {
    const params = { conversationId: match.conversationId, messageSequence: match.sequence };
    navigation.navigate('Conversation', params, { pop: isThreadOpen });
  }

  return (
    <Touchable feedback="highlight" onPress={openMessage} style={styles.row}>
      <ChannelAvatar contactId={match.contactId} contactName={match.contactName} channel={match.channel} />
      <Column isFlexible style={[styles.content, styles.divider]}>
        <Row>
          <AppText variant="heading" numberOfLines={1} isFlexible>
            {match.contactName}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatTimeOrDay(match.sentAt)}
          </AppText>
        </Row>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
          {authorName !== null && `${getFirstName(authorName)}: `}
          <HighlightedText {...match.excerpt} variant="bodySmall" color="textMuted" />
        </AppText>
      </Column>
    </Touchable>
  );
}

export function NoteMatchCard({ match }: { match: NoteMatch }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id: noteId, conversationId, contactId } = match;

  function openNotes(): void {
    if (conversationId) navigation.navigate('Conversation', { conversationId, tab: 'notes', noteId });
    else navigation.navigate('Contact', { contactId, tab: 'notes', noteId });
  }

  return (
    <Touchable onPress={openNotes} style={styles.noteCard}>
      <NoteByline
        authorId={match.authorId}
        authorName={match.authorName}
        detail={t('search.noteContact', { name: match.contactName })}
      />
      <HighlightedText {...match.excerpt} numberOfLines={3} />
    </Touchable>
  );
}
