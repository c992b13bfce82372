import { PasswordInput, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Section } from '../../../components/section.tsx';
import type { WhatsappChannelInput } from '../../../generated/index.ts';
import { ChannelFormLayout } from '../channel-form-layout.tsx';
import { validateChannelInput } from '../channel-rules.ts';
import { type ChannelFormProps, isConnectedOrBroken } from '../channels.service.ts';
import { CopyableText } from '../copyable-text.tsx';
import { SettingsSection } from '../settings-section.tsx';
import { SetupGuide } from '../setup-guide.tsx';
import { StoredCredentials } from '../stored-credentials.tsx';

type WhatsappValues = Required<Omit<WhatsappChannelInput, 'type'>> & { isReplacingCredentials: boolean };

function buildWhatsappInput({
  name,
  settings,
  credentials,
  isReplacingCredentials,
}: WhatsappValues): WhatsappChannelInput {
  const { accessToken, appSecret, verifyToken } = credentials;
  return {
    type: 'whatsapp',
    name: name.trim(),
    settings: { phoneNumberId: settings.phoneNumberId.trim(), businessAccountId: settings.businessAccountId.trim() },
    credentials: isReplacingCredentials
      ? { accessToken: accessToken.trim(), appSecret: appSecret.trim(), verifyToken: verifyToken.trim() }
      : undefined,
  };
}

export function WhatsappForm(props: ChannelFormProps<'whatsapp'>): ReactElement {
  const { channelId, channel } = props;
  const { t } = useTranslation();
  const [verifyToken] = useState(() => createUuid());
  const form = useForm<WhatsappValues>({
    initialValues: {
      name: channel?.name ?? t('channels.whatsapp.title'),
      settings: channel?.settings ?? { phoneNumberId: '', businessAccountId: '' },
      credentials: { accessToken: '', appSecret: '', verifyToken },
      isReplacingCredentials: !isConnectedOrBroken(channel),
    },
    validate: (values) => validateChannelInput(buildWhatsappInput(values)),
  });

  const sidebar = (
    <>
      <SetupGuide topic="whatsapp" />
      <SetupGuide topic="webhook">
        <CopyableText
          text={`${window.location.origin}/channels/${channelId}/whatsapp-webhook`}
          copyLabel={t('channels.whatsapp.copyWebhookUrl')}
        />
      </SetupGuide>
    </>
  );

  return (
    <ChannelFormLayout {...props} form={form} buildInput={buildWhatsappInput} sidebar={sidebar}>
      <SettingsSection nameInputProps={form.getInputProps('name')}>
        <SimpleGrid cols={{ base: 1, xs: 2 }}>
          <TextInput
            inputMode="numeric"
            label={t('channels.whatsapp.phoneNumberId')}
            {...form.getInputProps('settings.phoneNumberId')}
          />
          <TextInput
            inputMode="numeric"
            label={t('channels.whatsapp.businessAccountId')}
            {...form.getInputProps('settings.businessAccountId')}
          />
        </SimpleGrid>
      </SettingsSection>
      <Section title={t('channels.credentials.title')}>
        {form.values.isReplacingCredentials ? (
          <>
            <PasswordInput
              autoComplete="new-password"
              label={t('channels.whatsapp.accessToken')}
              {...form.getInputProps('credentials.accessToken')}
            />
            <PasswordInput
              autoComplete="new-password"
              label={t('channels.whatsapp.appSecret')}
              {...form.getInputProps('credentials.appSecret')}
            />
            <TextInput
              label={t('channels.whatsapp.verifyToken')}
              description={t('channels.credentials.generatedHint')}
              {...form.getInputProps('credentials.verifyToken')}
            />
          </>
        ) : (
          <StoredCredentials onReplace={() => form.setFieldValue('isReplacingCredentials', true)} />
        )}
      </Section>
    </ChannelFormLayout>
  );
}
