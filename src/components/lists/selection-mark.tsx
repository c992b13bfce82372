import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../display/icon';
import { useStyles } from './selection-mark.styles';

/** Replaces the avatar of a selected row. */
export function SelectionMark(): ReactElement {
  return (
    <View style={useStyles().mark}>
      <Icon name="checkmark" size={26} color="onFill" />
    </View>
  );
}
