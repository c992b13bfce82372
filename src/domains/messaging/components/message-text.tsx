import { type ReactElement, useMemo } from 'react';
import { Text, type TextProps } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { splitTextByRanges } from '@/components/display/text-segments';
import type { FormattedRange } from '../formatted-range';
import { findLinkRanges } from '../link-ranges';
import { openLink } from '../open-link';
import { useStyles } from './message-text.styles';

interface MessageTextProps extends Pick<TextProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  text: string;
  /** Formatting besides links: emphasis, mentions and search matches. */
  ranges?: FormattedRange[];
  /** For text on `primaryFill`. */
  isOnFill?: boolean;
  /** A link receives the touches that would otherwise reach the parent. */
  onLongPressLink?: () => void;
}

/** The text of a message, note or comment, with tappable web addresses, email addresses and phone numbers. */
export function MessageText({
  text,
  ranges = [],
  isOnFill,
  onLongPressLink,
  ...textProps
}: MessageTextProps): ReactElement {
  const styles = useStyles();
  const linkRanges = useMemo(() => findLinkRanges(text), [text]);

  return (
    <AppText {...textProps} color={isOnFill ? 'onFill' : 'text'} style={styles.text}>
      {splitTextByRanges(text, [...linkRanges, ...ranges]).map((segment) => {
        if (!segment.isInRange) return segment.text;
        const formats = segment.ranges.map(({ format }) => format);
        const url = segment.ranges.find(({ format }) => format === 'link')?.url;
        const isBoldItalic = formats.includes('bold') && formats.includes('italic');
        const hasAccent = !isOnFill && (formats.includes('link') || formats.includes('mention'));
        return (
          <Text
            key={segment.start}
            {...(url && { role: 'link', onPress: () => openLink(url), onLongPress: onLongPressLink })}
            style={[
              hasAccent && styles.accent,
              ...formats.map((format) => styles[format]),
              isBoldItalic && styles.boldItalic,
            ]}
          >
            {segment.text}
          </Text>
        );
      })}
    </AppText>
  );
}
