import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import { ListRow } from '@/components/lists/list-row';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { duplicateCountQuery } from '../contact-count-queries';
import { useStyles } from './duplicates-card.styles';

export function DuplicatesCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useQuery(duplicateCountQuery).data?.count ?? 0;
  if (count === 0) return null;

  return (
    <View style={styles.card}>
      <ListRow
        leading={<Icon name="git-merge" color="primary" />}
        title={t('contactRecord.list.duplicateCount', { count })}
        subtitle={t('contactRecord.list.reviewDuplicates')}
        hasChevron
        onPress={() => navigation.navigate('ContactDuplicates')}
      />
    </View>
  );
}
