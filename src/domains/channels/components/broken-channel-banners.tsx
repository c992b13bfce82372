import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { channelSummariesQuery } from '../channels.service';

export function BrokenChannelBanners(): ReactNode {
  const { t } = useTranslation();
  const { data: channels = [] } = useQuery(channelSummariesQuery);
  const nextStep = t(useProfile().member.role === 'admin' ? 'channels.repairOnWebsite' : 'channels.askAdmin');

  return channels.map(
    ({ id, name, fault }) =>
      fault && (
        <Banner
          key={id}
          icon="warning-outline"
          tone="danger"
          message={t('channels.broken', { name, fault: t(`channels.faults.${fault}`), nextStep })}
        />
      ),
  );
}
