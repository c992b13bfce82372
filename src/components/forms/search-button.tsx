import type { ReactElement } from 'react';
import { Touchable } from '../controls/touchable';
import { AppText } from '../display/app-text';
import { Icon } from '../display/icon';
import { useStyles } from './search-button.styles';

/** Looks like a SearchField and opens a search screen. It takes the free width of a row. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon name="search" size={19} />
      <AppText color="textMuted" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}
