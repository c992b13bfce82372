import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/icon-button';
import { Column, Row } from '@/components/layout/stack';
import { useStyles } from './composer-quote.styles';
import { type Quote, QuotePreview } from './quote-preview';

interface ComposerQuoteProps {
  /** Undefined while the quoted message is not loaded. */
  quote: Quote | undefined;
  onRemove: () => void;
}

/** Goes directly above the composer. */
export function ComposerQuote({ quote, onRemove }: ComposerQuoteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const displayedQuote = quote
    ? { ...quote, title: t('messaging.quote.replyingTo', { name: quote.title }) }
    : { title: t('messaging.menu.quote'), preview: t('messaging.quote.earlierMessage'), isDeleted: false };

  return (
    <Row gap="xs" style={styles.bar}>
      <Column isFlexible>
        <QuotePreview quote={displayedQuote} />
      </Column>
      <IconButton variant="muted" icon="close" label={t('messaging.quote.remove')} onPress={onRemove} />
    </Row>
  );
}
