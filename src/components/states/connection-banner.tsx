import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { Banner } from './banner';

interface ConnectionBannerProps {
  query: Pick<QueryResult<unknown>, 'error' | 'refetch'>;
  offlineMessage?: string;
}

/** Goes above cached content, and says why it may be out of date. */
export function ConnectionBanner({ query, offlineMessage }: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner icon="cloud-offline-outline" message={offlineMessage ?? t('common.offline')} />;
  if (!query.error) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="warning"
      message={t('common.refreshFailed')}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
