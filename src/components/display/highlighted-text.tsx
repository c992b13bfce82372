import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from './app-text';
import { useStyles } from './highlighted-text.styles';
import { findMatchRanges } from './match-ranges';
import { splitTextByRanges, type TextRange } from './text-segments';

interface HighlightedTextProps extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  /** The ranges of a server excerpt. Without them, `searchTerm` is located in `text`. */
  highlights?: TextRange[];
  searchTerm?: string;
}

export function HighlightedText({
  text,
  highlights,
  searchTerm = '',
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const segments = splitTextByRanges(text, highlights ?? findMatchRanges(text, searchTerm));
  return (
    <AppText {...textProps}>
      {segments.map((segment) =>
        segment.isInRange ? (
          <Text key={segment.start} style={styles.highlight}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
