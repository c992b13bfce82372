import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from './chip-group.styles';

/** Chips that wrap onto further lines, for sheets and forms. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}
