import { type ReactElement, type ReactNode, useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stack';
import { Sheet } from '@/components/overlays/sheet';
import { showToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { playSelectionHaptic } from '@/infrastructure/haptics';
import { ensureNoOngoingCall } from '../../calls/ongoing-call-guard';
import { useAppNavigation } from '../../routes/use-app-navigation.hook';
import { MAX_FILE_COUNT, MAX_FILE_SIZE_BYTES } from '../attachment-file';
import { formatFileSize } from '../attachment-format';
import { attachPickedFiles } from '../draft-files.store';
import { pickDocuments, pickPhotos } from '../pickers.service';
import { useStyles } from './attachment-menu.styles';

const SOURCES = [
  { source: 'camera', icon: 'camera', tone: 'primary' },
  { source: 'gallery', icon: 'images', tone: 'teal' },
  { source: 'file', icon: 'document', tone: 'violet' },
] as const;

type Source = (typeof SOURCES)[number]['source'];

interface AttachmentMenuProps {
  /** The draft that receives the chosen files. */
  draftKey: string;
  /** `isBusy` is true while the chosen files are being converted and copied. */
  renderTrigger: (openMenu: () => void, isBusy: boolean) => ReactNode;
}

export function AttachmentMenu({ draftKey, renderTrigger }: AttachmentMenuProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const [isBusy, startPicking] = useTransition();

  async function attachFromPicker(source: Source): Promise<void> {
    try {
      await attachPickedFiles(draftKey, await (source === 'gallery' ? pickPhotos(MAX_FILE_COUNT) : pickDocuments()));
    } catch {
      showToast({ message: t('attachments.unreadable'), isError: true });
    }
  }

  function selectSource(source: Source): void {
    playSelectionHaptic();
    closeSheet();
    if (source !== 'camera') startPicking(() => attachFromPicker(source));
    else if (ensureNoOngoingCall()) navigation.navigate('Camera', { draftKey });
  }

  return (
    <>
      {renderTrigger(openSheet, isBusy)}
      <Sheet {...controlProps} title={t('attachments.add')}>
        <Row align="stretch">
          {SOURCES.map(({ source, icon, tone }) => (
            <Card key={source} onPress={() => selectSource(source)} style={styles.option}>
              <IconTile icon={icon} tone={tone} size={48} />
              <AppText variant="bodySmall" weight="semibold" isCentered>
                {t(`attachments.sources.${source}`)}
              </AppText>
            </Card>
          ))}
        </Row>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('attachments.limits', { maxCount: MAX_FILE_COUNT, maxSize: formatFileSize(t, MAX_FILE_SIZE_BYTES) })}
        </AppText>
      </Sheet>
    </>
  );
}
