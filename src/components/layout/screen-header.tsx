import type { ReactElement, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/icon-button';
import { AppText } from '../display/app-text';
import { useStyles } from './screen-header.styles';
import { Column, Row } from './stack';

interface TabHeaderProps {
  /** A text, or an element such as a button that opens a picker. */
  title: ReactNode;
  overline?: string;
  actions?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.tabHeader}>
      <Column isFlexible>
        {overline !== undefined && (
          <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
            {overline}
          </AppText>
        )}
        {typeof title === 'string' ? (
          <AppText variant="screenTitle" color="primary" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </Column>
      {actions}
    </Row>
  );
}

interface DetailHeaderProps {
  /** A text, or an element such as a person's avatar and name. */
  title?: ReactNode;
  actions?: ReactNode;
}

/** The header of a pushed screen, with the back button. */
export function DetailHeader({ title, actions }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.detailHeader}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column isFlexible>
        {typeof title === 'string' ? (
          <AppText variant="title" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        ) : (
          title
        )}
      </Column>
      {actions}
    </Row>
  );
}
