import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { convertToMinuteOfDay, convertToTime } from '@/components/date-time/minute-of-day';
import { TimePicker } from '@/components/date-time/time-picker';
import { FieldError } from '@/components/forms/field-error';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stack';
import type { WeeklyInterval } from '@/infrastructure/api/generated';
import { endsNextDay, getLengthMinutes, MIN_INTERVAL_MINUTES } from '../weekly-intervals';

interface IntervalFormProps {
  initialInterval: WeeklyInterval;
  onSubmit: (interval: WeeklyInterval, isForAllOpenDays: boolean) => void;
  onRemove?: () => void;
}

export function IntervalForm({ initialInterval, onSubmit, onRemove }: IntervalFormProps): ReactElement {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initialInterval);
  const [isForAllOpenDays, setIsForAllOpenDays] = useState(false);
  const isTooShort = getLengthMinutes(draft) < MIN_INTERVAL_MINUTES;

  return (
    <>
      <Section title={t('businessHours.opens')}>
        <TimePicker
          value={convertToTime(draft.startMinute)}
          onChange={(time) => setDraft({ ...draft, startMinute: convertToMinuteOfDay(time) })}
        />
      </Section>
      <Section title={endsNextDay(draft) ? t('businessHours.closesNextDay') : t('businessHours.closes')}>
        <TimePicker
          value={convertToTime(draft.endMinute)}
          onChange={(time) => setDraft({ ...draft, endMinute: convertToMinuteOfDay(time) })}
        />
      </Section>
      {isTooShort && <FieldError message={t('businessHours.intervalTooShort', { minutes: MIN_INTERVAL_MINUTES })} />}
      <Card hasDividers>
        <SwitchRow label={t('businessHours.copyToOpenDays')} isOn={isForAllOpenDays} onChange={setIsForAllOpenDays} />
      </Card>
      <Row>
        {onRemove && <Button variant="destructive" label={t('businessHours.remove')} isFlexible onPress={onRemove} />}
        <Button
          label={t('common.done')}
          isFlexible
          isDisabled={isTooShort}
          onPress={() => onSubmit(draft, isForAllOpenDays)}
        />
      </Row>
    </>
  );
}
