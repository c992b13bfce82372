import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchButton } from '@/components/forms/search-button';
import { Row } from '@/components/layout/stack';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useStyles } from './inbox-search-bar.styles';

/** `children` are the buttons beside the field. */
export function InboxSearchBar({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row style={styles.bar}>
      <SearchButton label={t('search.placeholder')} onPress={() => navigation.navigate('Search')} />
      {children}
    </Row>
  );
}
