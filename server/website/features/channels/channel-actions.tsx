import { Center, Loader } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline, IoLinkOutline, IoPulseOutline, IoUnlinkOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { MutationDialog } from '../../components/mutation-dialog.tsx';
import { type RowAction, RowMenu } from '../../components/row-menu.tsx';
import { type Channel, disconnectChannel } from '../../generated/index.ts';
import { getChannelPath, isConnectedOrBroken } from './channels.service.ts';
import { useConnectionTest } from './use-connection-test.hook.ts';

export function ChannelActions({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const connectionTest = useConnectionTest(channel.id);
  const [isDisconnectDialogOpen, disconnectDialog] = useDisclosure();
  const openEditor = (): void => void navigate(getChannelPath(channel));

  if (connectionTest.isPending) {
    return (
      <Center>
        <Loader size="sm" role="progressbar" aria-label={t('channels.test.pending')} />
      </Center>
    );
  }

  const actions: RowAction[] = isConnectedOrBroken(channel)
    ? [
        { label: t('common.edit'), icon: IoCreateOutline, onSelect: openEditor },
        { label: t('channels.test.action'), icon: IoPulseOutline, onSelect: () => connectionTest.mutate() },
        {
          label: t('channels.disconnect.action'),
          icon: IoUnlinkOutline,
          isDestructive: true,
          onSelect: disconnectDialog.open,
        },
      ]
    : [{ label: t('channels.reconnect'), icon: IoLinkOutline, onSelect: openEditor }];

  return (
    <>
      <RowMenu name={channel.name} actions={actions} />
      {isDisconnectDialogOpen && (
        <MutationDialog
          title={t('channels.disconnect.title', { name: channel.name })}
          description={t('channels.disconnect.description')}
          confirmLabel={t('channels.disconnect.action')}
          mutationFn={() => disconnectChannel({ path: { channelId: channel.id } })}
          onClose={disconnectDialog.close}
        />
      )}
    </>
  );
}
