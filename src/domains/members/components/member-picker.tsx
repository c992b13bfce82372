import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '@/components/display/icon-tile';
import { Pill } from '@/components/display/pill';
import { ListRow } from '@/components/lists/list-row';
import { checkedInMembersQuery } from '@/domains/attendance/attendance.service';
import type { Member, MemberRole } from '@/infrastructure/api/generated';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { hasRole } from '../member-roles';
import { MemberOptions } from './member-options';

interface MemberPickerProps {
  minimumRole: MemberRole;
  /** Undefined selects no row. */
  selectedMemberId: string | null | undefined;
  /** Adds a row that selects null. */
  noneLabel?: string;
  /** Marks the members who are checked in. */
  isAttendanceShown?: boolean;
  onSelect: (member: Member | null) => void;
}

/** The content of a sheet that picks one active member. */
export function MemberPicker({
  minimumRole,
  selectedMemberId,
  noneLabel,
  isAttendanceShown = false,
  onSelect,
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const checkedInIds = useQuery(checkedInMembersQuery, { isEnabled: isAttendanceShown }).data?.memberIds ?? [];

  return (
    <MemberOptions
      isEligible={(member) => hasRole(member, minimumRole)}
      getRowProps={(member) => ({
        isSelected: member.id === selectedMemberId,
        onPress: () => onSelect(member),
        trailing: checkedInIds.includes(member.id) && (
          <View>
            <Pill tone="success" label={t('shiftCard.checkedIn')} />
          </View>
        ),
      })}
      lastRow={
        noneLabel !== undefined && (
          <ListRow
            title={noneLabel}
            leading={<IconTile icon="person-remove" tone="neutral" />}
            isSelected={selectedMemberId === null}
            onPress={() => onSelect(null)}
          />
        )
      }
    />
  );
}
