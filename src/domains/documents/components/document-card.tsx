import type { ReactElement } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import type { IconName } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Column } from '@/components/layout/stack';
import type { Document } from '@/infrastructure/api/generated';
import type { Tone } from '@/styles/theme';
import { formatFileSize } from '../../attachments/attachment-format';
import { useAppNavigation } from '../../routes/use-app-navigation.hook';
import { FORMAT_APPEARANCE } from '../document-appearance';
import { useDocument } from '../use-document.hook';
import { useStyles } from './document-card.styles';

interface CardContent {
  icon: IconName;
  tone: Tone;
  title: string;
  details: string;
}

function getCardContent(t: TFunction, document: Document | undefined, isUnavailable: boolean): CardContent {
  if (isUnavailable) {
    const title = t('documents.card.unavailableTitle');
    return { icon: 'lock-closed', tone: 'neutral', title, details: t('documents.card.unavailableMessage') };
  }
  if (!document)
    return { ...FORMAT_APPEARANCE.file, title: t('documents.document'), details: t('documents.card.open') };

  const details = `${t('documents.document')} · ${formatFileSize(t, document.sizeBytes)}`;
  return { ...FORMAT_APPEARANCE[document.format], title: document.name, details };
}

interface DocumentCardProps {
  documentId: string;
  onLongPress?: () => void;
}

/** Loads the document as the reader, so its name shows only to those who have access. */
export function DocumentCard({ documentId, onLongPress }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: document, isUnavailable } = useDocument(documentId);
  const { icon, tone, title, details } = getCardContent(t, document, isUnavailable);

  return (
    <Touchable
      onPress={() => navigation.navigate('Document', { documentId })}
      onLongPress={onLongPress}
      style={styles.card}
    >
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <AppText variant="bodySmall" weight="semibold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {details}
        </AppText>
      </Column>
    </Touchable>
  );
}
