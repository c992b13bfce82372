import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/controls/segmented-control';
import { AppText } from '@/components/display/app-text';
import { Column } from '@/components/layout/stack';
import { slaPoliciesQuery } from '@/domains/tickets/tickets.service';
import { zTicketPriority } from '@/infrastructure/api/generated/zod.gen';
import { useQuery } from '@/infrastructure/cache/use-query.hook';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import type { TicketDraft } from './ticket-draft';
import { useStyles } from './ticket-form.styles';

export function PriorityField({ control }: { control: Control<TicketDraft> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: priority, onChange } = useController({ control, name: 'priority' }).field;
  const policy = useQuery(slaPoliciesQuery).data?.[priority];

  return (
    <Column style={styles.field}>
      <AppText variant="bodySmall" weight="semibold">
        {t('helpdesk.fields.priority')}
      </AppText>
      <SegmentedControl
        options={zTicketPriority.options.map((value) => ({ value, label: t(`tickets.priorities.${value}`) }))}
        selectedValue={priority}
        onSelect={onChange}
      />
      {policy && (
        <AppText variant="caption" color="textMuted">
          {t(`helpdesk.form.targets.${priority}`, {
            duration: formatHoursAndMinutes(policy.firstResponseTargetMinutes),
          })}
        </AppText>
      )}
    </Column>
  );
}
