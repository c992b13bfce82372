import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { IconButton } from '@/components/controls/icon-button';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Banner } from '@/components/states/banner';
import { AttachmentField } from '@/domains/attachments/components/attachment-field';
import { ComposerHint } from '@/domains/messaging/components/composer-hint';
import { CustomerRow } from '../detail/customer-row';
import { CategoryField } from './category-field';
import { PriorityField } from './priority-field';
import { SharedContentFields } from './shared-content-fields';
import { type TicketFormProps, useTicketForm } from './use-ticket-form.hook';

export function TicketForm(props: TicketFormProps): ReactElement {
  const { draftKey, categories } = props;
  const { customer, previousTicket, shareableFiles = [] } = props.source;
  const { t } = useTranslation();
  const { form, hasDraft, submitForm, confirmDiscard } = useTicketForm(props);
  const { control } = form;
  const categoryId = useWatch({ control, name: 'categoryId' });
  const descriptionHint = categories.find(({ id }) => id === categoryId)?.descriptionHint ?? '';

  const discardButton = (
    <IconButton icon="trash-outline" label={t('helpdesk.form.discard')} onPress={() => void confirmDiscard()} />
  );

  return (
    <Screen
      background="surface"
      header={<DetailHeader title={t('helpdesk.newTicket')} actions={hasDraft && discardButton} />}
      footer={<Button label={t('helpdesk.form.submit')} isLoading={form.formState.isSubmitting} onPress={submitForm} />}
    >
      <ScrollContent>
        {previousTicket && (
          <Banner
            icon="link"
            tone="violet"
            message={t('helpdesk.previousTicket', { number: previousTicket.number })}
            isRounded
          />
        )}
        {customer && (
          <Card hasDividers>
            <CustomerRow customer={customer} />
          </Card>
        )}
        <FormTextField
          control={control}
          name="title"
          label={t('helpdesk.form.title')}
          placeholder={t('helpdesk.form.titlePlaceholder')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('description')}
        />
        <CategoryField control={control} categories={categories} />
        <PriorityField control={control} />
        <FormTextField
          control={control}
          name="description"
          label={t('helpdesk.form.description')}
          placeholder={descriptionHint || t('helpdesk.form.descriptionPlaceholder')}
          multiline
        />
        {Boolean(customer?.conversationId) && <SharedContentFields control={control} files={shareableFiles} />}
        <AttachmentField draftKey={draftKey} />
        <ComposerHint
          icon="eye-outline"
          text={customer ? t('helpdesk.form.linkedAudience') : t('helpdesk.form.audience')}
        />
      </ScrollContent>
    </Screen>
  );
}
