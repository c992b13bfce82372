import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { useStyles } from './reaction-badge.styles';

/** Overlaps the bottom edge of the bubble above it. */
export function ReactionBadge({ emoji }: { emoji: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('whatsapp.reactedWith', { emoji })} style={styles.badge}>
      <AppText variant="bodySmall">{emoji}</AppText>
    </View>
  );
}
