import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/display/avatar';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { showErrorToast } from '@/components/overlays/toast.store';
import { Spinner } from '@/components/states/spinner';
import type { CompanyOption } from '@/infrastructure/api/generated';

interface CompanyListProps {
  companies: CompanyOption[];
  currentCompanyId?: string;
  onSelect: (companyId: string) => Promise<void>;
}

export function CompanyList({ companies, currentCompanyId, onSelect }: CompanyListProps): ReactElement {
  const { t } = useTranslation();
  const [pendingCompanyId, setPendingCompanyId] = useState<string | null>(null);

  function handlePress(companyId: string): void {
    if (pendingCompanyId) return;
    setPendingCompanyId(companyId);
    onSelect(companyId)
      .catch(showErrorToast)
      .finally(() => setPendingCompanyId(null));
  }

  return (
    <Card hasDividers>
      {companies.map(({ id, name, role }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t(`members.roles.${role}`)}
          leading={<Avatar id={id} name={name} size={40} />}
          trailing={id === pendingCompanyId ? <Spinner /> : undefined}
          isSelected={id === currentCompanyId ? true : undefined}
          hasChevron={id !== currentCompanyId && id !== pendingCompanyId}
          onPress={() => handlePress(id)}
        />
      ))}
    </Card>
  );
}
