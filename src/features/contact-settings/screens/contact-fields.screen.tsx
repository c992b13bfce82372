import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { ListRow } from '@/components/lists/list-row';
import { contactFieldsQuery } from '@/domains/contacts/contact-queries';
import type { ScreenProps } from '@/domains/routes/route-params';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { SettingsListScreen } from '../components/settings-list-screen';

const TYPE_TILES = {
  text: { icon: 'text', tone: 'primary' },
  number: { icon: 'calculator', tone: 'success' },
  date: { icon: 'calendar', tone: 'violet' },
  choice: { icon: 'list', tone: 'teal' },
} as const;

export function ContactFieldsScreen({ navigation }: ScreenProps<'ContactFields'>): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(contactFieldsQuery);
  return (
    <SettingsListScreen
      subject="fields"
      icon="id-card"
      query={query}
      onAdd={() => navigation.navigate('ContactFieldForm')}
      renderRow={({ id, name, type, choices }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={type === 'choice' ? choices.join(' · ') : t(`contactSettings.fields.types.${type}`)}
          leading={<IconTile {...TYPE_TILES[type]} />}
          hasChevron
          onPress={() => navigation.navigate('ContactFieldForm', { fieldId: id })}
        />
      )}
    />
  );
}
