import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import { Icon } from '@/components/display/icon';
import { AttachmentList } from '@/domains/attachments/components/attachment-list';
import { MentionText } from '@/domains/mentions/components/mention-text';
import type { Note } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { NoteByline } from './note-byline';
import { useStyles } from './note-card.styles';

interface NoteCardProps {
  note: Note;
  onOpenMenu: (note: Note) => void;
}

export function NoteCard({ note, onOpenMenu }: NoteCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useFormatters().formatTimeOrDay(note.createdAt);

  return (
    <View style={styles.card}>
      <NoteByline
        authorId={note.authorId}
        authorName={note.authorName}
        detail={note.editedAt ? t('notes.editedTime', { time }) : time}
      >
        {note.isPinned && <Icon name="pin" size={16} color="warning" />}
        <View style={styles.menuButton}>
          <IconButton
            variant="muted"
            icon="ellipsis-horizontal"
            label={t('notes.actions.open')}
            onPress={() => onOpenMenu(note)}
          />
        </View>
      </NoteByline>
      {note.body !== '' && <MentionText text={note.body} mentions={note.mentions} />}
      <AttachmentList files={note.attachments} />
    </View>
  );
}
