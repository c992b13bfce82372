import { NumberInput, PasswordInput, Select, SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { zMailServer } from '../../../generated/zod.gen.ts';
import { DEFAULT_PORTS, type EmailValues, type MailProtocol } from './email-values.ts';

const securitySchema = zMailServer.shape.security;

interface MailServerFieldsProps {
  form: UseFormReturnType<EmailValues>;
  protocol: MailProtocol;
}

export function MailServerFields({ form, protocol }: MailServerFieldsProps): ReactElement {
  const { t } = useTranslation();
  const server = form.values.settings[protocol];

  function selectSecurity(value: string | null): void {
    const security = securitySchema.parse(value);
    const hasDefaultPort = server.port === DEFAULT_PORTS[protocol][server.security];
    const port = hasDefaultPort ? DEFAULT_PORTS[protocol][security] : server.port;
    form.setFieldValue(`settings.${protocol}`, { ...server, security, port });
  }

  return (
    <>
      <TextInput
        inputMode="url"
        autoCapitalize="none"
        label={t(`channels.email.hosts.${protocol}`)}
        placeholder={`${protocol}.example.com`}
        {...form.getInputProps(`settings.${protocol}.host`)}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <Select
          label={t('channels.email.security')}
          data={securitySchema.options.map((value) => ({ value, label: t(`channels.email.securityOptions.${value}`) }))}
          value={server.security}
          onChange={selectSecurity}
        />
        <NumberInput
          hideControls
          allowDecimal={false}
          allowNegative={false}
          label={t('channels.email.port')}
          {...form.getInputProps(`settings.${protocol}.port`)}
        />
        <TextInput
          autoComplete="off"
          autoCapitalize="none"
          label={t('channels.email.username')}
          {...form.getInputProps(`settings.${protocol}.username`)}
        />
        <PasswordInput
          autoComplete="new-password"
          label={t('channels.email.password')}
          {...form.getInputProps(`credentials.${protocol}Password`)}
        />
      </SimpleGrid>
    </>
  );
}
