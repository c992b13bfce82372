import { Chip, Group, Input, PasswordInput, Radio, Stack, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '../../../components/option-card.tsx';
import { Section } from '../../../components/section.tsx';
import { StoredCredentials } from '../stored-credentials.tsx';
import { EMAIL_PROVIDERS, type EmailValues } from './email-values.ts';
import { MailServerFields } from './mail-server-fields.tsx';

const INBOUND_METHODS = ['imap', 'pipe'] as const;

interface ConnectionFieldsProps {
  form: UseFormReturnType<EmailValues>;
}

function ServerSections({ form }: ConnectionFieldsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('channels.email.receiving')}>
        <Radio.Group label={t('channels.email.inboundMethod')} {...form.getInputProps('inboundMethod')}>
          <Stack gap="xs">
            {INBOUND_METHODS.map((method) => (
              <OptionCard
                key={method}
                value={method}
                label={t(`channels.email.inboundMethods.${method}.label`)}
                description={t(`channels.email.inboundMethods.${method}.description`)}
              />
            ))}
          </Stack>
        </Radio.Group>
        {form.values.inboundMethod === 'imap' ? (
          <MailServerFields form={form} protocol="imap" />
        ) : (
          <TextInput
            label={t('channels.email.inboundSecret')}
            description={t('channels.credentials.generatedHint')}
            {...form.getInputProps('credentials.inboundSecret')}
          />
        )}
      </Section>
      <Section title={t('channels.email.sending')}>
        <MailServerFields form={form} protocol="smtp" />
      </Section>
    </>
  );
}

export function ConnectionFields({ form }: ConnectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { provider, settings, isReplacingCredentials } = form.values;

  if (!isReplacingCredentials) {
    return (
      <Section
        title={t('channels.credentials.title')}
        description={t('channels.email.currentServer', { host: settings.smtp.host })}
      >
        <StoredCredentials onReplace={() => form.setFieldValue('isReplacingCredentials', true)} />
      </Section>
    );
  }

  return (
    <>
      <Section title={t('channels.credentials.title')}>
        <Input.Wrapper
          labelElement="div"
          label={t('channels.email.provider')}
          description={t(`channels.email.providers.${provider}.hint`)}
        >
          <Chip.Group {...form.getInputProps('provider')}>
            <Group gap="xs" role="radiogroup" aria-label={t('channels.email.provider')}>
              {EMAIL_PROVIDERS.map((option) => (
                <Chip key={option} name="provider" value={option} size="md">
                  {t(`channels.email.providers.${option}.label`)}
                </Chip>
              ))}
            </Group>
          </Chip.Group>
        </Input.Wrapper>
        {provider === 'gmail' && (
          <PasswordInput
            autoComplete="new-password"
            label={t('channels.email.appPassword')}
            {...form.getInputProps('credentials.imapPassword')}
          />
        )}
      </Section>
      {provider !== 'gmail' && <ServerSections form={form} />}
    </>
  );
}
