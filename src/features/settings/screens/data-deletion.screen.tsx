import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Column, Row } from '@/components/layout/stack';
import { showToast } from '@/components/overlays/toast.store';
import { Banner } from '@/components/states/banner';
import { CurrentPasswordField } from '@/domains/account/components/current-password-field';
import { usePasswordConfirmation } from '@/domains/account/hooks/use-password-confirmation.hook';
import { useProfile } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { ownDeletionStateQuery, requestDataDeletion } from '../data-deletion.service';

const CONSEQUENCES = [
  { name: 'deleted', icon: 'trash', tone: 'danger' },
  { name: 'kept', icon: 'briefcase', tone: 'primary' },
  { name: 'signedOut', icon: 'log-out', tone: 'warning' },
] as const;

export function DataDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { company, companies } = useProfile();
  const requestedAt = useQuery(ownDeletionStateQuery).data?.requestedAt;
  const introductionKey = companies.length > 1 ? 'severalCompanies' : 'onlyCompany';

  const confirmation = usePasswordConfirmation(async (password) => {
    await requestDataDeletion(password);
    showToast({ message: t('settings.deletion.sent') });
  });

  return (
    <Screen background="surface" header={<DetailHeader title={t('settings.deletion.title')} />}>
      <ScrollContent>
        {requestedAt && (
          <Banner
            isRounded
            icon="time-outline"
            tone="warning"
            message={t('settings.deletion.pending', { date: formatFullDate(requestedAt) })}
          />
        )}
        <AppText color="textMuted">{t(`settings.deletion.${introductionKey}`, { company: company.name })}</AppText>
        <Card>
          <Column gap="lg">
            {CONSEQUENCES.map(({ name, icon, tone }) => (
              <Row key={name} gap="md" align="flex-start">
                <IconTile icon={icon} tone={tone} size={34} />
                <Column isFlexible>
                  <AppText weight="semibold">{t(`settings.deletion.${name}.title`)}</AppText>
                  <AppText variant="bodySmall" color="textMuted">
                    {t(`settings.deletion.${name}.description`)}
                  </AppText>
                </Column>
              </Row>
            ))}
          </Column>
        </Card>
        {!requestedAt && (
          <>
            <CurrentPasswordField {...confirmation.fieldProps} />
            <Button variant="destructive" label={t('settings.deletion.submit')} {...confirmation.buttonProps} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
