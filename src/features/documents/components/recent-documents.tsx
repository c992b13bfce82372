import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { FORMAT_APPEARANCE } from '@/domains/documents/document-appearance';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Document } from '@/infrastructure/api/generated';
import { formatLocation } from '../document-location';
import { useStyles } from './recent-documents.styles';
import { SectionLabel } from './section-label';

export function RecentDocuments({ documents }: { documents: Document[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (documents.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('documents.recent')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      >
        {documents.map((document) => (
          <Card
            key={document.id}
            onPress={() => navigation.navigate('Document', { documentId: document.id })}
            style={styles.card}
          >
            <IconTile {...FORMAT_APPEARANCE[document.format]} size={36} />
            <AppText variant="bodySmall" weight="semibold" numberOfLines={2} style={styles.name}>
              {document.name}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {formatLocation(t, document)}
            </AppText>
          </Card>
        ))}
      </ScrollView>
    </>
  );
}
