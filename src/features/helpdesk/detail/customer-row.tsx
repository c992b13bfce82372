import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { ListRow } from '@/components/lists/list-row';
import { ChannelAvatar } from '@/domains/conversations/components/channel-avatar';
import type { LinkedCustomer } from '@/infrastructure/api/generated';

export function CustomerRow({ customer, onPress }: { customer: LinkedCustomer; onPress?: () => void }): ReactElement {
  const { contactId, contactName, channel } = customer;
  const { t } = useTranslation();
  return (
    <ListRow
      title={contactName}
      subtitle={channel ? t('helpdesk.link.conversation') : t('helpdesk.link.contact')}
      leading={
        channel ? (
          <ChannelAvatar contactId={contactId} contactName={contactName} channel={channel} size={40} />
        ) : (
          <Avatar id={contactId} name={contactName} size={40} />
        )
      }
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
