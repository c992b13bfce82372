import type { ReactElement } from 'react';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/display/icon';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { ListRow } from '@/components/lists/list-row';
import { openWebsitePage } from '@/domains/account/website.service';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { useHasRole, useProfile } from '@/domains/session/session.store';
import { COMPANY_SETTINGS } from '../company-settings';

export function CompanyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useProfile();
  const isAdmin = useHasRole('admin');

  return (
    <Screen header={<DetailHeader title={t('more.company')} />}>
      <ScrollContent>
        <Card hasDividers>
          <ListRow
            title={company.name}
            subtitle={t('more.companyHint')}
            leading={<IconTile icon="business" tone="teal" size={48} />}
          />
        </Card>
        <Card hasDividers>
          {COMPANY_SETTINGS.map(({ route, titleKey, icon, tone }) => (
            <ListRow
              key={route}
              title={t(titleKey)}
              leading={<IconTile icon={icon} tone={tone} size={30} />}
              hasChevron
              onPress={() => navigation.dispatch(CommonActions.navigate(route))}
            />
          ))}
        </Card>
        <Card hasDividers>
          <ListRow
            title={t('more.website.title')}
            subtitle={isAdmin ? t('more.website.adminPages') : t('more.website.managerPages')}
            leading={<IconTile icon="laptop" tone="neutral" size={30} />}
            trailing={<Icon name="open-outline" size={17} />}
            onPress={() => void openWebsitePage('sign-in')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
