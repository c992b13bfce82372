import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/infrastructure/theme/use-theme.hook';
import type { ColorName } from '@/styles/theme';

export function Spinner({ color = 'primary' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={t('common.loading')} />;
}
