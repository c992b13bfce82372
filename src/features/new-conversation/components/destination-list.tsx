import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { formatAddress } from '@/domains/contacts/contact-format';
import { CHANNEL_ICONS } from '@/domains/conversations/channel-icons';
import type { Destination } from '../destinations';

interface DestinationListProps {
  destinations: Destination[];
  selectedKey: string;
  onSelect: (key: string) => void;
}

export function DestinationList({ destinations, selectedKey, onSelect }: DestinationListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('newConversation.channel')}>
      <AppText variant="bodySmall" weight="semibold">
        {t('newConversation.channel')}
      </AppText>
      <Card hasDividers>
        {destinations.map(({ key, channel, address }) => {
          const isEmail = channel.type === 'email';
          return (
            <ListRow
              key={key}
              title={formatAddress(address)}
              subtitle={t(isEmail ? 'newConversation.byEmail' : 'newConversation.byWhatsapp', { name: channel.name })}
              leading={<IconTile {...CHANNEL_ICONS[channel.type]} />}
              isSelected={key === selectedKey}
              onPress={() => onSelect(key)}
            />
          );
        })}
      </Card>
    </Column>
  );
}
