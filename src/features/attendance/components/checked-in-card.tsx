import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/display/avatar';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { getFirstName } from '@/domains/members/first-name';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Member } from '@/infrastructure/api/generated';
import { useStyles } from './checked-in-card.styles';

const AVATAR_COUNT = 3;

export function CheckedInCard({ colleagues }: { colleagues: Member[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  const avatars = (
    <View style={styles.avatars}>
      {colleagues.slice(0, AVATAR_COUNT).map(({ id, name }) => (
        <View key={id} style={styles.avatar}>
          <Avatar id={id} name={name} size={32} />
        </View>
      ))}
    </View>
  );

  return (
    <Card hasDividers>
      {colleagues.length > 0 ? (
        <ListRow
          leading={avatars}
          title={t('attendance.checkedIn.count', { count: colleagues.length })}
          subtitle={colleagues.map(({ name }) => getFirstName(name)).join(', ')}
          isCompact
          hasChevron
          onPress={() => navigation.navigate('CheckedInMembers')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="people" tone="neutral" size={36} />}
          title={t('attendance.checkedIn.emptyTitle')}
        />
      )}
    </Card>
  );
}
