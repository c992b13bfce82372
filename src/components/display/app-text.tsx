import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import { fontFamilies, type FontWeight } from '@/styles/fonts';
import type { ColorName } from '@/styles/theme';
import { type TextVariant, typography } from '@/styles/tokens';
import { useStyles } from './app-text.styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Takes the free width of a row. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        styles.text,
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}
