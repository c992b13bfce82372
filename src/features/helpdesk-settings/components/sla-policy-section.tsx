import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/display/icon-tile';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { ListRow } from '@/components/lists/list-row';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import { PRIORITY_APPEARANCE } from '@/domains/tickets/ticket-appearance';
import type { SlaPolicy, TicketPriority } from '@/infrastructure/api/generated';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { listTargetChoices, type TargetName } from '../sla-policies.service';

const TARGET_ICONS = { firstResponseTargetMinutes: 'chatbubble', resolutionTargetMinutes: 'checkmark-done' } as const;

interface SlaPolicySectionProps {
  priority: TicketPriority;
  policy: SlaPolicy;
  onChange: (policy: SlaPolicy) => void;
}

function TargetRow({ priority, policy, onChange, name }: SlaPolicySectionProps & { name: TargetName }): ReactElement {
  const { t } = useTranslation();
  const { openSheet, controlProps } = useSheet();
  const title = t(`helpdeskSettings.targets.${name}`);

  return (
    <>
      <ListRow
        title={title}
        value={formatHoursAndMinutes(policy[name])}
        leading={<IconTile icon={TARGET_ICONS[name]} tone={PRIORITY_APPEARANCE[priority].tone} size={30} />}
        hasChevron
        onPress={openSheet}
      />
      <OptionSheet
        {...controlProps}
        title={`${t(`tickets.priorities.${priority}`)} · ${title}`}
        options={listTargetChoices(policy, name).map((minutes) => ({
          value: String(minutes),
          label: formatHoursAndMinutes(minutes),
        }))}
        selectedValue={String(policy[name])}
        onSelect={(minutes) => onChange({ ...policy, [name]: Number(minutes) })}
      />
    </>
  );
}

export function SlaPolicySection(props: SlaPolicySectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t(`tickets.priorities.${props.priority}`)}>
      <Card hasDividers>
        <TargetRow {...props} name="firstResponseTargetMinutes" />
        <TargetRow {...props} name="resolutionTargetMinutes" />
      </Card>
    </Section>
  );
}
