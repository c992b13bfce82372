import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { Sheet } from '@/components/overlays/sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { MemberPicker } from '@/domains/members/components/member-picker';
import { TagPickerSheet } from '@/domains/tags/components/tag-picker-sheet';
import { zChannelType, zConversationStatus } from '@/infrastructure/api/generated/zod.gen';
import type { ListOptionsProps } from './list-options';
import { useOptionLabels } from './use-option-labels.hook';

export function FilterFields({ options, onChange }: ListOptionsProps): ReactElement {
  const { t } = useTranslation();
  const labels = useOptionLabels(options);
  const tagSheet = useSheet();
  const assigneeSheet = useSheet();

  return (
    <>
      <SegmentedControl
        options={zConversationStatus.options.map((value) => ({ value, label: t(`inbox.status.${value}`) }))}
        selectedValue={options.status ?? 'open'}
        onSelect={(status) => onChange({ ...options, status: status === 'open' ? undefined : status })}
      />
      <ChipGroup>
        {[undefined, ...zChannelType.options].map((channel) => (
          <Chip
            key={channel ?? 'any'}
            label={t(channel ? `inbox.channels.${channel}` : 'triage.filters.anyChannel')}
            isSelected={channel === options.channel}
            onPress={() => onChange({ ...options, channel })}
          />
        ))}
      </ChipGroup>
      <Card hasDividers>
        <ListRow
          icon="pricetag-outline"
          title={t('triage.filters.tag')}
          value={labels.tagId || t('triage.filters.anyTag')}
          hasChevron
          onPress={tagSheet.openSheet}
        />
        <ListRow
          icon="person-outline"
          title={t('triage.filters.assignee')}
          value={labels.assigneeId || t('triage.filters.anyAssignee')}
          hasChevron
          onPress={assigneeSheet.openSheet}
        />
      </Card>
      <Card hasDividers>
        <SwitchRow
          label={t('triage.filters.unread')}
          isOn={options.readState === 'unread'}
          onChange={(isOn) => onChange({ ...options, readState: isOn ? 'unread' : undefined })}
        />
        <SwitchRow
          label={t('triage.filters.longestWaiting')}
          description={t('triage.filters.longestWaitingHint')}
          isOn={options.sort === 'longest_waiting'}
          onChange={(isOn) => onChange({ ...options, sort: isOn ? 'longest_waiting' : undefined })}
        />
      </Card>
      <TagPickerSheet
        {...tagSheet.controlProps}
        selectedTagIds={options.tagId ? [options.tagId] : []}
        isSingleChoice
        canCreate={false}
        onSave={([tagId]) => onChange({ ...options, tagId })}
      />
      <Sheet {...assigneeSheet.controlProps} title={t('triage.filters.assignee')}>
        <MemberPicker
          minimumRole="agent"
          selectedMemberId={options.assigneeId ?? null}
          noneLabel={t('triage.filters.anyAssignee')}
          onSelect={(member) => {
            assigneeSheet.closeSheet();
            onChange({ ...options, assigneeId: member?.id });
          }}
        />
      </Sheet>
    </>
  );
}
