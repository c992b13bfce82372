import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipGroup } from '@/components/controls/chip-group';
import { AppText } from '@/components/display/app-text';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { ListRow } from '@/components/lists/list-row';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { ticketCategoriesQuery } from '@/domains/tickets/tickets.service';
import { AssigneeSheet } from '@/domains/tickets/components/assignee-sheet';
import { zTicketPriority, zTicketStatus } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import type { ListOptionsProps } from './list-options';
import { useOptionLabels } from './use-option-labels.hook';

interface ChoiceGroupProps<TValue> {
  title: string;
  choices: { value: TValue; label: string }[];
  selectedValue: TValue | undefined;
  onSelect: (value: TValue | undefined) => void;
}

function ChoiceGroup<TValue extends string>(props: ChoiceGroupProps<TValue>): ReactElement {
  const { title, choices, selectedValue, onSelect } = props;
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={title}>
      <AppText variant="bodySmall" weight="semibold">
        {title}
      </AppText>
      <ChipGroup>
        {[{ value: undefined, label: t('helpdesk.options.any') }, ...choices].map(({ value, label }) => (
          <Chip
            key={value ?? 'any'}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </ChipGroup>
    </Column>
  );
}

export function OptionFields({ options, onChange }: ListOptionsProps): ReactElement {
  const { t } = useTranslation();
  const categories = useQuery(ticketCategoriesQuery).data ?? [];
  const labels = useOptionLabels(options);
  const assigneeSheet = useSheet();

  return (
    <>
      <ChoiceGroup
        title={t('helpdesk.fields.status')}
        choices={zTicketStatus.options.map((value) => ({ value, label: t(`tickets.statuses.${value}`) }))}
        selectedValue={options.status}
        onSelect={(status) => onChange({ ...options, status })}
      />
      <ChoiceGroup
        title={t('helpdesk.fields.priority')}
        choices={zTicketPriority.options.map((value) => ({ value, label: t(`tickets.priorities.${value}`) }))}
        selectedValue={options.priority}
        onSelect={(priority) => onChange({ ...options, priority })}
      />
      <ChoiceGroup
        title={t('helpdesk.fields.category')}
        choices={categories.map(({ id, name }) => ({ value: id, label: name }))}
        selectedValue={options.categoryId}
        onSelect={(categoryId) => onChange({ ...options, categoryId })}
      />
      <Card hasDividers>
        <ListRow
          title={t('helpdesk.fields.assignee')}
          value={labels.assigneeId ?? t('helpdesk.options.anyone')}
          hasChevron
          onPress={assigneeSheet.openSheet}
        />
        <SwitchRow
          label={t('helpdesk.options.sortByDeadline')}
          isOn={options.sort === 'deadline'}
          onChange={(isOn) => onChange({ ...options, sort: isOn ? 'deadline' : undefined })}
        />
      </Card>
      <AssigneeSheet
        {...assigneeSheet.controlProps}
        title={t('helpdesk.fields.assignee')}
        noneLabel={t('helpdesk.options.anyone')}
        selectedMemberId={options.assigneeId ?? null}
        onSelect={(member) => onChange({ ...options, assigneeId: member?.id })}
      />
    </>
  );
}
