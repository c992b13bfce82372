import { type ReactElement, useState, useTransition } from 'react';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { TimePicker } from '@/components/date-time/time-picker';
import { AppText } from '@/components/display/app-text';
import { IconTile } from '@/components/display/icon-tile';
import { FieldError } from '@/components/forms/field-error';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import type { AttendanceSession } from '@/infrastructure/api/generated';
import { getErrorText } from '@/infrastructure/api/request-error';
import { formatHoursAndMinutes } from '@/infrastructure/i18n/durations';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import { useHasRole } from '../../session/session.store';
import { submitCorrection } from '../corrections.service';
import { useCompanyTimeFormatter } from '../hooks/use-company-time-formatter.hook';
import { getDefaultCheckOutTime, resolveCheckOutTime } from '../session-minutes';

interface EndTimeFormProps {
  session: AttendanceSession;
  onDone: () => void;
}

export function EndTimeForm({ session, onDone }: EndTimeFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatTime } = useFormatters();
  const formatCompanyTime = useCompanyTimeFormatter();
  const isApprovalNeeded = !useHasRole('admin');
  const { id: sessionId, memberId, checkInAt } = session;
  const [id] = useState(randomUUID);
  const [clockTime, setClockTime] = useState(() => getDefaultCheckOutTime(checkInAt));
  const [errorText, setErrorText] = useState<string>();
  const [isSubmitting, startSubmission] = useTransition();
  const checkOutAt = resolveCheckOutTime(new Date(checkInAt), clockTime).toISOString();

  async function submitEndTime(): Promise<void> {
    try {
      await submitCorrection({ id, memberId, sessionId, checkInAt, checkOutAt, reason: t('shiftCard.endTime.reason') });
      onDone();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <>
      {isApprovalNeeded && <AppText color="textMuted">{t('shiftCard.endTime.message')}</AppText>}
      <TimePicker value={clockTime} onChange={setClockTime} />
      <Card hasDividers>
        <ListRow
          leading={<IconTile icon="time" size={36} />}
          title={`${formatTime(checkInAt)}–${formatTime(checkOutAt)}`}
          subtitle={[formatWeekdayDate(checkInAt), formatCompanyTime(checkInAt, checkOutAt)].filter(Boolean).join('\n')}
          value={formatHoursAndMinutes(differenceInMinutes(checkOutAt, checkInAt))}
        />
      </Card>
      <FieldError message={errorText} />
      <Button
        label={isApprovalNeeded ? t('shiftCard.sendForApproval') : t('common.save')}
        isLoading={isSubmitting}
        onPress={() => startSubmission(submitEndTime)}
      />
    </>
  );
}
