import { type ReactElement, useTransition } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isUnavailableError, type RequestError } from '@/infrastructure/api/request-error';
import { EmptyState } from './empty-state';

interface ErrorViewProps {
  title: string;
  error: RequestError;
  onRetry: () => Promise<void>;
}

export function ErrorView({ title, error, onRetry }: ErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRetrying, startRetry] = useTransition();

  if (isUnavailableError(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t('common.unavailable.title')}
        message={t('common.unavailable.message')}
        action={{ label: t('common.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={title}
      message={error.code === 'network_error' ? t('common.checkConnection') : t(`errors.${error.code}`)}
      action={{
        label: t('common.tryAgain'),
        icon: 'refresh',
        isLoading: isRetrying,
        onPress: () => startRetry(onRetry),
      }}
    />
  );
}
