import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useDiscardGuard } from '@/components/forms/use-discard-guard.hook';
import { showErrorToast, showToast } from '@/components/overlays/toast.store';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import { saveEventChanges, saveNewEvent } from '../calendar.service';
import { convertToEventInput, eventFormSchema, type EventFormValues } from './event-form-values';

export interface EventFormOptions {
  /** Without it, the form creates an event. */
  eventId?: string;
  /** The id of the event that the form creates. Defaults to a random one. */
  draftId?: string;
  initialValues: EventFormValues;
}

function getIssueText(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big') {
    const maximum = Number(issue.maximum);
    return t(issue.origin === 'array' ? 'calendar.form.tooManyAttendees' : 'calendar.form.tooLong', { maximum });
  }
  return t(issue.code === 'too_small' ? 'calendar.form.missingTitle' : 'calendar.form.endBeforeStart');
}

export function useEventForm({ eventId, draftId, initialValues }: EventFormOptions): {
  form: UseFormReturn<EventFormValues>;
  submitForm: () => void;
} {
  const navigation = useAppNavigation();
  const [newEventId] = useState(() => draftId ?? randomUUID());
  const form = useForm<EventFormValues>({
    defaultValues: initialValues,
    resolver: zodResolver(eventFormSchema, { error: getIssueText }),
  });
  const { allowExit } = useDiscardGuard(form.formState.isDirty);

  async function saveEvent(values: EventFormValues): Promise<void> {
    const input = convertToEventInput(values);
    try {
      await (eventId ? saveEventChanges(eventId, input) : saveNewEvent(newEventId, input));
      showToast({ message: t('calendar.form.saved') });
      allowExit();
      navigation.goBack();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return { form, submitForm: () => void form.handleSubmit(saveEvent)() };
}
