import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { Banner } from '@/components/states/banner';
import { CompanyList } from '@/domains/session/components/company-list';
import { switchCompany } from '@/domains/session/session.service';
import { useProfile } from '@/domains/session/session.store';
import { useOutboxStore } from '@/infrastructure/outbox/outbox.store';

export function SwitchCompanyRow(): ReactElement {
  const { t } = useTranslation();
  const { company, companies } = useProfile();
  const { openSheet, closeSheet, controlProps } = useSheet();
  const unsentCount = useOutboxStore((outbox) => outbox.entries.length);

  async function handleSelect(companyId: string): Promise<void> {
    if (companyId === company.id) closeSheet();
    else await switchCompany(companyId);
  }

  return (
    <>
      <ListRow icon="swap-horizontal-outline" title={t('more.switchCompany')} hasChevron onPress={openSheet} />
      <Sheet {...controlProps} title={t('more.switchCompany')}>
        {unsentCount > 0 && (
          <Banner
            isRounded
            icon="time-outline"
            tone="warning"
            message={t('more.unsentWarning', { count: unsentCount, company: company.name })}
          />
        )}
        <CompanyList companies={companies} currentCompanyId={company.id} onSelect={handleSelect} />
      </Sheet>
    </>
  );
}
