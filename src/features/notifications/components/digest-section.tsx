import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { showErrorToast } from '@/components/overlays/toast.store';
import { QueryView } from '@/components/states/query-view';
import { RowCardSkeleton } from '@/components/states/row-card-skeleton';
import { useHasRole } from '@/domains/session/session.store';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { digestSettingsQuery, saveDigestSettings } from '../digest.service';

export function DigestSection(): ReactElement {
  const { t } = useTranslation();
  const hasInbox = useHasRole('agent');
  const query = useQuery(digestSettingsQuery);

  return (
    <Section title={t('notifications.digest.heading')}>
      <QueryView
        query={query}
        skeleton={<RowCardSkeleton rowCount={1} />}
        errorTitle={t('notifications.settings.loadError')}
      >
        {({ isEnabled }) => (
          <Card hasDividers>
            <SwitchRow
              label={t('notifications.digest.title')}
              description={t('notifications.digest.description')}
              leading={<IconTile icon="mail" tone="violet" size={34} />}
              isOn={isEnabled}
              onChange={(isOn) => void saveDigestSettings({ isEnabled: isOn }).catch(showErrorToast)}
            />
          </Card>
        )}
      </QueryView>
      <AppText variant="caption" color="textMuted">
        {t(hasInbox ? 'notifications.digest.hint' : 'notifications.digest.hintWithoutInbox')}
      </AppText>
    </Section>
  );
}
