import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Column, Row } from '@/components/layout/stack';
import { openLink } from '@/domains/messaging/open-link';
import type { TextBlock, TextSpan } from '@/infrastructure/api/generated';
import { useStyles } from './formatted-text-view.styles';

function Span({ text, isBold, isItalic, url }: TextSpan): ReactElement {
  const styles = useStyles();
  return (
    <Text
      {...(url && { role: 'link', onPress: () => openLink(url) })}
      style={[
        isBold && styles.bold,
        isItalic && (isBold ? styles.boldItalic : styles.italic),
        url !== undefined && styles.link,
      ]}
    >
      {text}
    </Text>
  );
}

function Line({ type, spans, index }: { type: TextBlock['type']; spans: TextSpan[]; index: number }): ReactElement {
  const styles = useStyles();
  const content = spans.map((span, spanIndex) => <Span key={spanIndex} {...span} />);

  switch (type) {
    case 'heading':
    case 'subheading':
      return (
        <AppText variant="title" role="heading" style={[type === 'subheading' && styles.prose, styles.heading]}>
          {content}
        </AppText>
      );
    case 'bullet_list':
    case 'numbered_list':
      return (
        <Row align="flex-start">
          <AppText weight="bold" color="primary" style={[styles.prose, styles.listMarker]}>
            {type === 'bullet_list' ? '•' : `${index + 1}.`}
          </AppText>
          <AppText isFlexible style={styles.prose}>
            {content}
          </AppText>
        </Row>
      );
    case 'paragraph':
    case 'quote':
      return <AppText style={styles.prose}>{content}</AppText>;
  }
}

export function FormattedTextView({ blocks }: { blocks: TextBlock[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.article}>
      {blocks.map(({ type, lines }, blockIndex) => (
        <Column key={blockIndex} gap="sm" style={type === 'quote' && styles.quote}>
          {lines.map((spans, index) => (
            <Line key={index} type={type} spans={spans} index={index} />
          ))}
        </Column>
      ))}
    </Column>
  );
}
