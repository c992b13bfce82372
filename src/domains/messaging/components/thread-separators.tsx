import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/display/app-text';
import { Row } from '@/components/layout/stack';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useStyles } from './thread-separators.styles';

export function DaySeparator({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  return (
    <AppText variant="caption" color="textMuted" isCentered style={styles.separator}>
      {formatDay(date)}
    </AppText>
  );
}

export function UnreadSeparator({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.separator}>
      <View style={styles.line} />
      <AppText variant="caption" weight="semibold" color="primary">
        {label ?? t('messaging.newMessages')}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}
