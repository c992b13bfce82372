import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { ActionSheet, type SheetAction } from '@/components/overlays/action-sheet';
import { Sheet } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { ContactPicker } from '@/domains/contacts/components/contact-picker';
import { createContactOverviewQuery } from '@/domains/contacts/contact-queries';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useHasRole, useProfile } from '@/domains/session/session.store';
import type { ContactDetail } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import {
  confirmAndBlockContact,
  confirmAndDeleteContact,
  confirmAndEraseContact,
  confirmAndUndoMerge,
  unblockContact,
} from '../contact-actions.service';
import { shareContactData, shareVcard } from '../contact-sharing.service';

export function ContactMenu({ contact }: { contact: ContactDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const menuSheet = useSheet();
  const mergeSheet = useSheet();
  const overview = useQuery(createContactOverviewQuery(contact.id)).data;
  const isManager = useHasRole('manager');
  const isCreator = useProfile().member.id === contact.createdBy;
  const isDeleted = contact.deletedAt !== null;
  const isBlocked = contact.blockedAt !== null;
  const merge = overview?.undoableMerge;
  if (isDeleted && !isManager) return null;

  function leaveIfRemoved(isRemoved: boolean): void {
    if (isRemoved && navigation.isFocused()) navigation.goBack();
  }

  const actions: SheetAction[] = [
    {
      icon: 'share-outline',
      label: t('contactRecord.menu.share'),
      isHidden: isDeleted,
      onPress: () => void shareVcard(contact).catch(showErrorToast),
    },
    {
      icon: 'git-merge-outline',
      label: t('contactRecord.menu.merge'),
      isHidden: isDeleted,
      onPress: mergeSheet.openSheet,
    },
    {
      icon: 'arrow-undo-outline',
      label: t('contactRecord.menu.undoMerge'),
      description: merge?.sourceName,
      isHidden: isDeleted || !merge,
      onPress: () => merge && void confirmAndUndoMerge(merge),
    },
    {
      icon: 'download-outline',
      label: t('contactRecord.menu.exportData'),
      isHidden: !isManager,
      onPress: () => void shareContactData(contact).catch(showErrorToast),
    },
    {
      icon: 'ban-outline',
      label: t(isBlocked ? 'contactRecord.menu.unblock' : 'contactRecord.menu.block'),
      isHidden: isDeleted,
      onPress: () => void (isBlocked ? unblockContact(contact.id) : confirmAndBlockContact(contact)),
    },
    {
      icon: 'trash-outline',
      label: t('contactRecord.menu.delete'),
      isDestructive: true,
      isHidden: isDeleted || !(isManager || isCreator),
      onPress: () => void confirmAndDeleteContact(contact, overview).then(leaveIfRemoved),
    },
    {
      icon: 'close-circle-outline',
      label: t('contactRecord.menu.erase'),
      isDestructive: true,
      isHidden: !isManager,
      onPress: () => void confirmAndEraseContact(contact, overview).then(leaveIfRemoved),
    },
  ];

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menuSheet.openSheet} />
      <ActionSheet {...menuSheet.controlProps} actions={actions} />
      <Sheet {...mergeSheet.controlProps} title={t('contactRecord.menu.merge')}>
        <ContactPicker
          canCreate={false}
          excludedContactId={contact.id}
          onSelect={({ id }) => {
            mergeSheet.closeSheet();
            navigation.navigate('ContactMerge', { targetId: contact.id, sourceId: id });
          }}
        />
      </Sheet>
    </>
  );
}
