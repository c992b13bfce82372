import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { Icon } from '@/components/display/icon';
import { Row } from '@/components/layout/stack';
import type { Note } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { createNoteSummaryQuery, type NoteParent } from '../note-queries';
import { useStyles } from './pinned-notes.styles';

const MAX_VISIBLE_NOTE_COUNTS = { card: 2, banner: 1 };

interface PinnedNotesProps {
  parent: NoteParent;
  /** `banner` spans a thread; `card` lies inside a screen's gutters. */
  variant?: 'card' | 'banner';
  onPress: () => void;
}

function getNotePreview(note: Note): string {
  return collapseWhitespace(note.body) || note.attachments.map(({ name }) => name).join(', ');
}

/** The start of the contact's newest pinned notes. */
export function PinnedNotes({ parent, variant = 'card', onPress }: PinnedNotesProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const pinnedNotes = useQuery(createNoteSummaryQuery(parent)).data?.pinnedNotes ?? [];
  if (pinnedNotes.length === 0) return null;

  const visibleNotes = pinnedNotes.slice(0, MAX_VISIBLE_NOTE_COUNTS[variant]);
  const hiddenNoteCount = pinnedNotes.length - visibleNotes.length;
  const isBanner = variant === 'banner';
  return (
    <Touchable
      aria-label={visibleNotes.map((note) => t('notes.pinnedNote', { text: getNotePreview(note) })).join(' ')}
      onPress={() => onPress()}
      style={[styles.container, styles[variant]]}
    >
      {visibleNotes.map((note) => (
        <Row key={note.id}>
          <Icon name="pin" size={16} color="warning" />
          <AppText
            variant="bodySmall"
            color={isBanner ? 'warning' : 'text'}
            numberOfLines={isBanner ? 1 : 3}
            isFlexible
          >
            {getNotePreview(note)}
          </AppText>
          {hiddenNoteCount > 0 && note === visibleNotes.at(-1) && (
            <AppText variant="caption" weight="bold" color="warning">{`+${hiddenNoteCount}`}</AppText>
          )}
        </Row>
      ))}
    </Touchable>
  );
}
