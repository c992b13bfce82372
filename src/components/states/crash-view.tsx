import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/screen';
import { EmptyState } from './empty-state';

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface">
      <EmptyState
        icon="warning-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
