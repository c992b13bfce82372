import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/icon-button';
import { Icon } from '../display/icon';
import { Row } from '../layout/stack';
import { AppTextInput } from './app-text-input';
import { useStyles } from './search-field.styles';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEmpty = props.value === '';
  return (
    <Row style={[styles.box, isEmpty && styles.emptyBox]}>
      <Icon name="search" size={19} />
      <AppTextInput
        {...props}
        aria-label={props.placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
      />
      {!isEmpty && (
        <IconButton
          variant="muted"
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}
