import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/states/banner';
import { useCompanyTimeFormatter } from '@/domains/attendance/hooks/use-company-time-formatter.hook';
import { useCurrentTime } from '@/infrastructure/use-current-time.hook';

/** Renders nothing while the phone has the company's time. */
export function TimeZoneBanner(): ReactElement | null {
  const { t } = useTranslation();
  const formatCompanyTime = useCompanyTimeFormatter();
  const companyTime = formatCompanyTime(useCurrentTime());
  if (!companyTime) return null;

  return <Banner icon="globe-outline" tone="primary" message={t('attendance.timeZone', { companyTime })} isRounded />;
}
