import { type ReactElement, useState } from 'react';
import { isFuture } from 'date-fns/isFuture';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/forms/field-error';
import { SwitchRow } from '@/components/forms/switch-row';
import { Card } from '@/components/layout/card';
import { Column } from '@/components/layout/stack';
import { Banner } from '@/components/states/banner';
import { getFirstName } from '@/domains/members/first-name';
import { isTemplateRequiredAt } from '@/domains/whatsapp/reply-window';
import type { Conversation } from '@/infrastructure/api/generated';
import { type FollowUpTime, FollowUpTimeOptions, resolveFollowUpTime } from './follow-up-time-options';

export interface FollowUpValues {
  dueAt: string;
  isSnoozed: boolean;
  isConditional: boolean;
}

interface FollowUpFormProps {
  /** Absent when the follow-up is for several conversations. */
  conversation: Conversation | undefined;
  isInitiallySnoozed: boolean;
  onSubmit: (values: FollowUpValues) => void;
  onClear: () => void;
}

/** The content of the follow-up sheet. */
export function FollowUpForm({ conversation, isInitiallySnoozed, onSubmit, onClear }: FollowUpFormProps): ReactElement {
  const { t } = useTranslation();
  const followUpAt = conversation?.followUpAt;
  const pendingTime = followUpAt && isFuture(followUpAt) ? new Date(followUpAt) : undefined;
  const [selectedTime, setSelectedTime] = useState<FollowUpTime>(pendingTime ?? 'tomorrow');
  const [refusedTime, setRefusedTime] = useState<FollowUpTime>();
  const [isSnoozed, setIsSnoozed] = useState(isInitiallySnoozed);
  const [isConditional, setIsConditional] = useState(conversation?.isFollowUpConditional ?? false);
  const name = conversation ? getFirstName(conversation.contactName) : t('followUps.customer');
  const isTemplateRequired =
    conversation && isTemplateRequiredAt(conversation, resolveFollowUpTime(selectedTime, new Date()));

  function submitValues(): void {
    const dueAt = resolveFollowUpTime(selectedTime, new Date());
    if (isFuture(dueAt)) onSubmit({ dueAt: dueAt.toISOString(), isSnoozed, isConditional });
    else setRefusedTime(selectedTime);
  }

  return (
    <>
      <FollowUpTimeOptions selectedTime={selectedTime} onSelect={setSelectedTime} />
      {selectedTime === refusedTime && <FieldError message={t('dateTime.futureTimeRequired')} />}
      {isTemplateRequired && (
        <Banner icon="logo-whatsapp" tone="warning" message={t('whatsapp.window.followUpNote')} isRounded />
      )}
      <Card hasDividers>
        <SwitchRow
          label={t('followUps.snooze')}
          description={t('followUps.snoozeHint', { name })}
          isOn={isSnoozed}
          onChange={setIsSnoozed}
        />
        <SwitchRow
          label={t('followUps.conditional')}
          description={t('followUps.conditionalHint', { name })}
          isOn={isConditional}
          onChange={setIsConditional}
        />
      </Card>
      <Column gap="xs">
        <Button label={t('followUps.submit')} onPress={submitValues} />
        {Boolean(followUpAt) && (
          <Button variant="text" label={t(pendingTime ? 'followUps.cancel' : 'followUps.markDone')} onPress={onClear} />
        )}
      </Column>
    </>
  );
}
