import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from '../controls/touchable';
import { useStyles } from './card.styles';

interface CardProps extends PropsWithChildren {
  /** For a card of rows: no padding, and a line between children. */
  hasDividers?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, hasDividers, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, !hasDividers && styles.padded, style];
  const content = hasDividers
    ? Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))
    : children;

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable feedback="highlight" aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  );
}
