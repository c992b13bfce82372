import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QueryResult } from '@/infrastructure/cache/use-query.hook';
import { useIsOnline } from '@/infrastructure/network/network.store';
import { Banner } from './banner';
import { useStyles } from './connection-banner.styles';

interface ConnectionBannerProps {
  query: Pick<QueryResult<unknown>, 'error' | 'refetch'>;
  offlineMessage?: string;
  /** Omits the gap below the banner, for a thread that scrolls under it. */
  isFlush?: boolean;
}

/** Goes above cached content, and says why it may be out of date. */
export function ConnectionBanner({ query, offlineMessage, isFlush }: ConnectionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  if (isOnline && !query.error) return null;
  return (
    <View style={!isFlush && styles.spaced}>
      {isOnline ? (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          message={t('common.refreshFailed')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      ) : (
        <Banner icon="cloud-offline-outline" message={offlineMessage ?? t('common.offline')} />
      )}
    </View>
  );
}
