import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import type { SignedInDevice } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { DeviceRow } from '../components/device-row';
import { signedInDevicesQuery } from '../devices.service';

function DeviceSections({ devices }: { devices: SignedInDevice[] }): ReactElement {
  const { t } = useTranslation();
  const currentDevice = devices.find(({ isCurrent }) => isCurrent);
  const otherDevices = devices.filter(({ isCurrent }) => !isCurrent);

  return (
    <>
      <Section title={t('settings.devices.current')}>
        <Card hasDividers>{currentDevice && <DeviceRow device={currentDevice} />}</Card>
      </Section>
      <Section title={t('settings.devices.others')}>
        <Card hasDividers>
          {otherDevices.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
          {otherDevices.length === 0 && (
            <ListRow
              title={t('settings.devices.emptyTitle')}
              subtitle={t('settings.devices.emptyMessage')}
              leading={<IconTile icon="shield-checkmark" tone="neutral" />}
            />
          )}
        </Card>
        {otherDevices.length > 0 && (
          <AppText variant="caption" color="textMuted">
            {t('settings.devices.hint')}
          </AppText>
        )}
      </Section>
    </>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(signedInDevicesQuery);

  return (
    <Screen header={<DetailHeader title={t('settings.devices.title')} />}>
      {query.data && <ConnectionBanner query={query} />}
      <ScrollContent onRefresh={query.refetch}>
        <QueryView
          query={query}
          skeleton={<RowCardSkeleton rowCount={3} />}
          errorTitle={t('settings.devices.loadError')}
        >
          {({ items }) => <DeviceSections devices={items} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
