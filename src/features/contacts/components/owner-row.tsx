import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { MemberPicker } from '@/domains/members/components/member-picker';
import { membersQuery } from '@/domains/members/members.service';
import { useQuery } from '@/infrastructure/cache/use-query.hook';

interface OwnerRowProps {
  ownerId: string | null;
  noneLabel: string;
  onChange: (ownerId: string | null) => void;
}

export function OwnerRow({ ownerId, noneLabel, onChange }: OwnerRowProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const owner = useQuery(membersQuery).data?.find(({ id }) => id === ownerId);
  return (
    <>
      <ListRow
        icon="person-outline"
        title={t('contacts.fields.ownerId')}
        value={ownerId === null ? noneLabel : owner?.name}
        hasChevron
        onPress={sheet.openSheet}
      />
      <Sheet {...sheet.controlProps} title={t('contacts.fields.ownerId')}>
        <MemberPicker
          minimumRole="agent"
          selectedMemberId={ownerId}
          noneLabel={noneLabel}
          onSelect={(member) => {
            sheet.closeSheet();
            onChange(member?.id ?? null);
          }}
        />
      </Sheet>
    </>
  );
}
