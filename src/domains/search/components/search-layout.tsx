import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/display/app-text';
import { SearchField } from '@/components/forms/search-field';
import { Screen } from '@/components/layout/screen';
import { Column, Row } from '@/components/layout/stack';
import { EmptyState } from '@/components/states/empty-state';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useDebouncedValue } from '@/infrastructure/use-debounced-value.hook';
import { useStyles } from './search-layout.styles';

const DEFAULT_MIN_TERM_LENGTH = 2;
// The API's limit. The start of a longer pasted text still finds its message.
export const MAX_TERM_LENGTH = 100;

interface SearchLayoutProps {
  placeholder: string;
  /** Shown until the term is long enough. */
  introduction: { title: string; message: string };
  minTermLength?: number;
  children: (term: string) => ReactElement;
}

export function SearchLayout(props: SearchLayoutProps): ReactElement {
  const { placeholder, introduction, minTermLength = DEFAULT_MIN_TERM_LENGTH, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [typedText, setTypedText] = useState('');
  const term = useDebouncedValue(typedText.trim().slice(0, MAX_TERM_LENGTH));

  return (
    <Screen
      background="surface"
      header={
        <Row style={styles.header}>
          <Column isFlexible>
            <SearchField placeholder={placeholder} value={typedText} onChangeText={setTypedText} autoFocus />
          </Column>
          <Touchable onPress={() => navigation.goBack()} style={styles.cancelButton}>
            <AppText weight="semibold" color="primary">
              {t('common.cancel')}
            </AppText>
          </Touchable>
        </Row>
      }
    >
      {term.length >= minTermLength ? children(term) : <EmptyState icon="search" {...introduction} />}
    </Screen>
  );
}
