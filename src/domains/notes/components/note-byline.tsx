import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { Row } from '@/components/layout/stack';
import type { Note } from '@/infrastructure/api/generated';
import { useStyles } from './note-byline.styles';

interface NoteBylineProps extends PropsWithChildren, Pick<Note, 'authorId' | 'authorName'> {
  detail: string;
}

export function NoteByline({ authorId, authorName, detail, children }: NoteBylineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = authorName ?? t('notes.automationAuthor');
  return (
    <Row>
      {authorId ? (
        <View style={styles.avatarRing}>
          <Avatar id={authorId} name={name} size={24} />
        </View>
      ) : (
        <IconTile icon="flash" tone="violet" size={24} />
      )}
      <Row isFlexible>
        <AppText variant="bodySmall" weight="semibold" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {detail}
        </AppText>
      </Row>
      {children}
    </Row>
  );
}
