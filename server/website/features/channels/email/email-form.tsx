import { SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { type FormErrors, useForm } from '@mantine/form';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/profile-context.ts';
import { ChannelFormLayout } from '../channel-form-layout.tsx';
import { validateChannelInput } from '../channel-rules.ts';
import type { ChannelFormProps } from '../channels.service.ts';
import { CopyableText } from '../copyable-text.tsx';
import { SettingsSection } from '../settings-section.tsx';
import { SetupGuide } from '../setup-guide.tsx';
import { ConnectionFields } from './connection-fields.tsx';
import { buildEmailInput, buildEmailValues, type EmailValues, listMissingPasswords } from './email-values.ts';

function buildPipeCommand(channelId: string): string {
  const headers = '-H "Content-Type: message/rfc822" -H "Authorization: Bearer $SECRET"';
  return `curl --fail --data-binary @- ${headers} ${window.location.origin}/channels/${channelId}/inbound-email`;
}

export function EmailForm(props: ChannelFormProps<'email'>): ReactElement {
  const { channelId, channel } = props;
  const { t } = useTranslation();
  const { company } = useProfile();
  const [initialValues] = useState(() =>
    buildEmailValues(channel, { name: t('channels.email.title'), senderName: company.name }),
  );

  function validateValues(values: EmailValues): FormErrors {
    const input = buildEmailInput(values);
    const errors = validateChannelInput(input);
    for (const fieldPath of listMissingPasswords(input)) errors[fieldPath] = t('common.required');
    return errors;
  }

  const form = useForm({ initialValues, validate: validateValues });
  const { provider, inboundMethod } = form.values;

  const sidebar = (
    <>
      <SetupGuide topic={provider} />
      {provider !== 'gmail' && inboundMethod === 'pipe' && (
        <SetupGuide topic="pipe">
          <CopyableText text={buildPipeCommand(channelId)} copyLabel={t('channels.email.copyCommand')} />
        </SetupGuide>
      )}
    </>
  );

  return (
    <ChannelFormLayout {...props} form={form} buildInput={buildEmailInput} sidebar={sidebar}>
      <SettingsSection nameInputProps={form.getInputProps('name')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            type="email"
            autoComplete="off"
            label={t('channels.email.address')}
            {...form.getInputProps('settings.address')}
          />
          <TextInput label={t('channels.email.senderName')} {...form.getInputProps('settings.senderName')} />
        </SimpleGrid>
        <Textarea
          autosize
          minRows={2}
          maxRows={8}
          label={t('channels.email.signature')}
          {...form.getInputProps('settings.signature')}
        />
      </SettingsSection>
      <ConnectionFields form={form} />
    </ChannelFormLayout>
  );
}
