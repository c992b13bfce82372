import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCreateOutline,
  IoDownloadOutline,
  IoFolderOpenOutline,
  IoLinkOutline,
  IoPeopleOutline,
  IoSwapHorizontalOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { type RowAction, RowMenu } from '../../components/row-menu.tsx';
import { showErrorToast, showFailureToast, showSuccessToast } from '../../components/toasts.ts';
import type { DirectoryEntry, Document } from '../../generated/index.ts';
import { deleteEntry, downloadDocument } from './entry-requests.ts';
import { MovePanel } from './move-panel.tsx';
import { RenamePanel } from './name-panels.tsx';
import { ReplacePanel } from './replace-panel.tsx';
import { VisibilityPanel } from './visibility-panel.tsx';

function DeletionDialog({ entry, onClose }: { entry: DirectoryEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <MutationDialog
      title={t('documents.deletion.title', { name: entry.name })}
      description={t(`documents.deletion.${entry.type}`)}
      confirmLabel={t('common.delete')}
      mutationFn={() => deleteEntry(entry)}
      onSuccess={() => showSuccessToast(t('documents.deletion.done', { name: entry.name }))}
      onClose={onClose}
    />
  );
}

export function EntryActions({ entry }: { entry: DirectoryEntry }): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'rename' | 'move' | 'replace' | 'visibility' | 'deletion'>();
  const closeDialog = (): void => setDialog(undefined);
  const document = entry.type === 'document' ? entry : undefined;

  async function copyLink({ shareUrl }: Document): Promise<void> {
    await navigator.clipboard.writeText(shareUrl);
    showSuccessToast(t('documents.linkCopied'));
  }

  const documentActions: RowAction[] = document
    ? [
        {
          label: t('documents.download'),
          icon: IoDownloadOutline,
          onSelect: () => void downloadDocument(document).catch(showErrorToast),
        },
        {
          label: t('documents.copyLink'),
          icon: IoLinkOutline,
          onSelect: () => void copyLink(document).catch(() => showFailureToast(t('documents.copyRefused'))),
        },
        { label: t('documents.visibility.label'), icon: IoPeopleOutline, onSelect: () => setDialog('visibility') },
        { label: t('documents.replace.action'), icon: IoSwapHorizontalOutline, onSelect: () => setDialog('replace') },
      ]
    : [];
  const actions: RowAction[] = [
    ...documentActions,
    { label: t('documents.rename'), icon: IoCreateOutline, onSelect: () => setDialog('rename') },
    { label: t('documents.move.action'), icon: IoFolderOpenOutline, onSelect: () => setDialog('move') },
    { label: t('common.delete'), icon: IoTrashOutline, isDestructive: true, onSelect: () => setDialog('deletion') },
  ];

  return (
    <>
      <RowMenu name={entry.name} actions={actions} />
      {dialog === 'rename' && <RenamePanel entry={entry} onClose={closeDialog} />}
      {dialog === 'move' && <MovePanel entry={entry} onClose={closeDialog} />}
      {dialog === 'deletion' && <DeletionDialog entry={entry} onClose={closeDialog} />}
      {dialog === 'replace' && document && <ReplacePanel document={document} onClose={closeDialog} />}
      {dialog === 'visibility' && document && <VisibilityPanel document={document} onClose={closeDialog} />}
    </>
  );
}
