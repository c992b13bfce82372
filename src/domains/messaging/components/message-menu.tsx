import type { ReactElement, ReactNode } from 'react';
import { differenceInHours } from 'date-fns/differenceInHours';
import { ActionSheet, type SheetAction } from '@/components/overlays/action-sheet';
import { copyText } from '../clipboard.service';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';

const DELETION_WINDOW_HOURS = 24;

interface MessageMenuProps extends SheetControlProps {
  body: string;
  sentAt: string;
  /** Replaces the 24 hours in which `onDelete` is offered. */
  deletionWindowHours?: number;
  /** Goes above the actions. */
  header?: ReactNode;
  onQuote?: () => void;
  onShowInfo?: () => void;
  onRaiseTicket?: () => void;
  /** Set it for the member's own message. The menu offers it for 24 hours, and asks before calling it. */
  onDelete?: () => Promise<void>;
}

export function MessageMenu({
  body,
  sentAt,
  deletionWindowHours = DELETION_WINDOW_HOURS,
  onQuote,
  onShowInfo,
  onRaiseTicket,
  onDelete,
  ...sheetProps
}: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const isWithinDeletionWindow = differenceInHours(useCurrentTime(), sentAt) < deletionWindowHours;

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('messaging.delete.title'),
      message: t('messaging.delete.message'),
      confirmLabel: t('messaging.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete?.();
  }

  const actions: SheetAction[] = [
    { icon: 'arrow-undo-outline', label: t('messaging.menu.quote'), isHidden: !onQuote, onPress: () => onQuote?.() },
    {
      icon: 'copy-outline',
      label: t('messaging.menu.copy'),
      isHidden: body === '',
      onPress: () => void copyText(body).catch(showErrorToast),
    },
    {
      icon: 'checkmark-done-outline',
      label: t('messaging.menu.info'),
      isHidden: !onShowInfo,
      onPress: () => onShowInfo?.(),
    },
    {
      icon: 'help-buoy-outline',
      label: t('tickets.raise'),
      isHidden: !onRaiseTicket,
      onPress: () => onRaiseTicket?.(),
    },
    {
      icon: 'trash-outline',
      label: t('common.delete'),
      isDestructive: true,
      isHidden: !onDelete || !isWithinDeletionWindow,
      onPress: () => void deleteMessage().catch(showErrorToast),
    },
  ];

  return <ActionSheet {...sheetProps} title={t('messaging.menu.title')} actions={actions} />;
}
