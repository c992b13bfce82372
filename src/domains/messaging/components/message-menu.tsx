import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { differenceInHours } from 'date-fns/differenceInHours';
import { copyText } from '../clipboard.service';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/overlays/confirmation.store';
import { OptionSheet } from '@/components/overlays/option-sheet';
import type { SheetControlProps } from '@/components/overlays/sheet';
import { showErrorToast } from '@/components/overlays/toast.store';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';

const DELETION_WINDOW_HOURS = 24;

type MessageAction = 'quote' | 'copy' | 'info' | 'raise_ticket' | 'delete';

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

  const options: ComponentProps<typeof OptionSheet<MessageAction>>['options'] = [];
  if (onQuote) options.push({ value: 'quote', icon: 'arrow-undo-outline', label: t('messaging.menu.quote') });
  if (body !== '') options.push({ value: 'copy', icon: 'copy-outline', label: t('messaging.menu.copy') });
  if (onShowInfo) options.push({ value: 'info', icon: 'checkmark-done-outline', label: t('messaging.menu.info') });
  if (onRaiseTicket) options.push({ value: 'raise_ticket', icon: 'help-buoy-outline', label: t('tickets.raise') });
  if (onDelete && isWithinDeletionWindow) {
    options.push({ value: 'delete', icon: 'trash-outline', label: t('common.delete'), isDestructive: true });
  }

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('messaging.delete.title'),
      message: t('messaging.delete.message'),
      confirmLabel: t('messaging.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await onDelete?.();
  }

  function runAction(action: MessageAction): void {
    if (action === 'quote') onQuote?.();
    if (action === 'copy') copyText(body).catch(showErrorToast);
    if (action === 'info') onShowInfo?.();
    if (action === 'raise_ticket') onRaiseTicket?.();
    if (action === 'delete') deleteMessage().catch(showErrorToast);
  }

  return <OptionSheet {...sheetProps} title={t('messaging.menu.title')} options={options} onSelect={runAction} />;
}
