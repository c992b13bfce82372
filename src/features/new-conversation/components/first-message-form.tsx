import { type ReactElement, useEffect, useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/button';
import { FieldError } from '@/components/forms/field-error';
import { Screen } from '@/components/layout/screen';
import { DetailHeader } from '@/components/layout/screen-header';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Banner } from '@/components/states/banner';
import { ConnectionBanner } from '@/components/states/connection-banner';
import { ListSkeleton } from '@/components/states/list-skeleton';
import { QueryView } from '@/components/states/query-view';
import { useDraftFiles } from '@/domains/attachments/draft-files.store';
import { uploadFiles } from '@/domains/attachments/uploads.service';
import { convertToEmailHeaders } from '@/domains/email/email-headers-form';
import { getErrorText } from '@/infrastructure/api/request-error';
import { playFailureHaptic } from '@/infrastructure/haptics';
import { emailValuesSchema } from '../email-form';
import {
  getDraftValues,
  getFirstMessageDraftKey,
  moveFirstMessageDraft,
  removeFirstMessageDraft,
  saveDraftValues,
} from '../first-message-draft';
import { useRecipient } from '../hooks/use-recipient.hook';
import { useStartConversation } from '../hooks/use-start-conversation.hook';
import { DestinationList } from './destination-list';
import { EmailFields } from './email-fields';
import { RecipientCard } from './recipient-card';
import { TemplatePrompt } from './template-prompt';
import { UnreachableContact } from './unreachable-contact';

interface FirstMessageFormProps {
  contactId: string;
  /** The address that the contact typed in web chat. */
  unverifiedEmail: string | undefined;
  /** Selects the destination with this phone or email. */
  initialAddress: string | undefined;
  onSelectContact: (contactId: string) => void;
}

export function FirstMessageForm({
  contactId,
  unverifiedEmail,
  initialAddress,
  onSelectContact,
}: FirstMessageFormProps): ReactElement {
  const { t } = useTranslation();
  const query = useRecipient(contactId, unverifiedEmail);
  const [selectedKey, setSelectedKey] = useState<string>();
  const destinations = query.data?.destinations ?? [];
  const destination =
    destinations.find(({ key, address }) => (selectedKey ? key === selectedKey : address === initialAddress)) ??
    destinations[0];

  const draftKey = getFirstMessageDraftKey(contactId);
  const files = useDraftFiles(draftKey);
  const form = useForm({ defaultValues: getDraftValues(draftKey), resolver: zodResolver(emailValuesSchema) });
  const { isSubmitting, errors } = form.formState;
  const sendFirstMessage = useStartConversation(contactId);

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraftValues(draftKey, values) }),
    [form, draftKey],
  );

  function changeContact(selectedId: string): void {
    moveFirstMessageDraft(draftKey, getFirstMessageDraftKey(selectedId), files);
    onSelectContact(selectedId);
  }

  const submitEmail = form.handleSubmit(async ({ body, ...headerValues }) => {
    if (!destination) return;
    try {
      const details = { email: convertToEmailHeaders(headerValues) };
      await sendFirstMessage(destination, { body, details, storageKeys: await uploadFiles(files) });
      removeFirstMessageDraft(draftKey, files);
      form.reset(getDraftValues(draftKey));
    } catch (error) {
      playFailureHaptic();
      form.setError('root', { message: getErrorText(error) });
    }
  });

  const emailFooter = destination?.channel.type === 'email' && (
    <>
      <FieldError message={errors.root?.message} />
      <Button label={t('newConversation.sendEmail')} isLoading={isSubmitting} onPress={() => void submitEmail()} />
    </>
  );

  return (
    <Screen background="surface" header={<DetailHeader title={t('newConversation.title')} />} footer={emailFooter}>
      <ConnectionBanner query={query} offlineMessage={t('newConversation.offline')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />} errorTitle={t('newConversation.loadError')}>
        {(recipient) => (
          <ScrollContent>
            <RecipientCard contact={recipient.contact} onSelectContact={changeContact} />
            {destination ? (
              <>
                <DestinationList destinations={destinations} selectedKey={destination.key} onSelect={setSelectedKey} />
                {destination.address === unverifiedEmail && (
                  <Banner isRounded tone="warning" icon="alert-circle" message={t('newConversation.unverified')} />
                )}
                {destination.channel.type === 'email' ? (
                  <EmailFields form={form} draftKey={draftKey} />
                ) : (
                  <TemplatePrompt
                    channelId={destination.channel.id}
                    onSubmit={(message) => sendFirstMessage(destination, message)}
                  />
                )}
              </>
            ) : (
              <UnreachableContact recipient={recipient} />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
