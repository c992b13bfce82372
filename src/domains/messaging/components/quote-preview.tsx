import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { collapseWhitespace } from '@/components/display/collapse-whitespace';
import { useStyles } from './quote-preview.styles';

export interface Quote {
  title: string;
  /** Empty for a message that has only attachments. */
  preview: string;
  isDeleted: boolean;
}

export function QuotePreview({ quote, isOnFill }: { quote: Quote; isOnFill?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.quote, isOnFill && styles.onFill]}>
      <AppText variant="caption" weight="semibold" color={isOnFill ? 'onFill' : 'primary'} numberOfLines={1}>
        {quote.title}
      </AppText>
      <AppText variant="bodySmall" color={isOnFill ? 'onFillMuted' : 'textMuted'} numberOfLines={2}>
        {collapseWhitespace(quote.preview) || t(quote.isDeleted ? 'messaging.deleted' : 'messaging.quote.attachment')}
      </AppText>
    </View>
  );
}
