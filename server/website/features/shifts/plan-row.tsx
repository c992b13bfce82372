import { UnstyledButton } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { Person } from '../../components/person.tsx';
import type { Member, PlannedShift } from '../../generated/index.ts';
import { formatPlanDate, formatShiftTimes, formatTotalHours } from './plan-format.ts';
import classes from './plan-grid.module.css';
import type { ShiftDraft } from './use-shift-form.hook.ts';

interface PlanRowProps {
  member: Member;
  dates: string[];
  shifts: PlannedShift[];
  onOpenDraft: (draft: ShiftDraft) => void;
}

function getShiftPeriod({ startTime, endTime }: PlannedShift): 'morning' | 'afternoon' | 'night' {
  if (endTime <= startTime) return 'night';
  return startTime < '12:00' ? 'morning' : 'afternoon';
}

export function PlanRow({ member: { id, name }, dates, shifts, onOpenDraft }: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  // A new shift starts with the times of the member's last one.
  const { startTime, endTime } = shifts.at(-1) ?? {};

  function renderShift(shift: PlannedShift): ReactElement {
    return (
      <UnstyledButton
        key={shift.id}
        className={classes.shift}
        data-period={getShiftPeriod(shift)}
        onClick={() => onOpenDraft(shift)}
      >
        {formatShiftTimes(shift)}
      </UnstyledButton>
    );
  }

  return (
    <tr>
      <th scope="row">
        <Person id={id} name={name} detail={formatTotalHours(shifts)} size={32} />
      </th>
      {dates.map((date) => (
        <td key={date}>
          <div className={classes.cell}>
            {shifts.filter((shift) => shift.date === date).map(renderShift)}
            <UnstyledButton
              className={classes.add}
              aria-label={t('shifts.addFor', { name, date: formatPlanDate(date) })}
              onClick={() => onOpenDraft({ memberId: id, date, startTime, endTime })}
            >
              <IoAdd size={16} />
            </UnstyledButton>
          </div>
        </td>
      ))}
    </tr>
  );
}
