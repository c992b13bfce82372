import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { EmptyState } from '@/components/states/empty-state';
import type { ScreenProps } from '@/domains/routes/route-params';
import { ContactList } from '../components/contact-list';

const GROUP_ICONS = { colleagues: 'business', blocked: 'ban', deleted: 'trash' } as const;

/** The people at one company, the blocked contacts, or the deleted ones. */
export function ContactGroupScreen({ route }: ScreenProps<'ContactGroup'>): ReactElement {
  const { t } = useTranslation();
  const { group, org } = route.params;
  return (
    <Screen background="surface" header={<DetailHeader title={org ?? t(`contactRecord.groups.${group}.title`)} />}>
      <ContactList
        filter={group === 'colleagues' ? { org } : { status: group, sort: 'activity' }}
        emptyState={
          <EmptyState
            icon={GROUP_ICONS[group]}
            tone="neutral"
            title={t(`contactRecord.groups.${group}.emptyTitle`)}
            message={t(`contactRecord.groups.${group}.description`)}
          />
        }
      />
    </Screen>
  );
}
