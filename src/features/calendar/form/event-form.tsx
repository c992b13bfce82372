import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { FormTextField } from '@/components/forms/form-text-field';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { AttendeesField } from './attendees-field';
import { ScheduleFields } from './schedule-fields';
import { type EventFormOptions, useEventForm } from './use-event-form.hook';

export function EventForm(options: EventFormOptions): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm } = useEventForm(options);

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t(options.eventId ? 'calendar.form.editTitle' : 'calendar.form.newTitle')} />}
      footer={<Button label={t('common.save')} isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="title"
          label={t('calendar.form.title')}
          placeholder={t('calendar.form.titlePlaceholder')}
          returnKeyType="done"
        />
        <ScheduleFields form={form} />
        <FormTextField
          control={form.control}
          name="location"
          label={t('calendar.form.location')}
          placeholder={t('calendar.form.locationPlaceholder')}
          icon="location-outline"
          returnKeyType="done"
        />
        <AttendeesField control={form.control} />
      </ScrollContent>
    </Screen>
  );
}
