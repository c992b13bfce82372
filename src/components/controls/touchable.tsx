import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './touchable.styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Rows are highlighted while pressed; other controls fade. */
  feedback?: 'fade' | 'highlight';
}

export function Touchable({ style, feedback = 'fade', ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Pressable role="button" {...pressableProps} style={({ pressed }) => [style, pressed && styles[feedback]]} />;
}
