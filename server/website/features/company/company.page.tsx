import { Button, Group, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profile-context.ts';
import { CompanyFields } from '../../components/company-fields.tsx';
import { ErrorAlert } from '../../components/error-alert.tsx';
import { createFieldValidator } from '../../components/field-validator.ts';
import { Page } from '../../components/page.tsx';
import { Section } from '../../components/section.tsx';
import { showSuccessToast } from '../../components/toasts.ts';
import { UnsavedChangesGuard } from '../../components/unsaved-changes.tsx';
import { type CompanySettings, updateCompany } from '../../generated/index.ts';
import { zCompanySettings, zCountry } from '../../generated/zod.gen.ts';
import { formatDate } from '../../i18n/formatters.ts';

export function CompanyPage(): ReactElement {
  const { t } = useTranslation();
  const { name, country, timeZone, createdAt } = useProfile().company;
  const form = useForm<CompanySettings>({
    initialValues: { name, country: zCountry.parse(country), timeZone },
    validate: { name: createFieldValidator(zCompanySettings.shape.name, t('common.nameInvalid')) },
  });
  const mutation = useMutation({
    mutationFn: (body: CompanySettings) => updateCompany({ body }),
    onSuccess: (_response, savedSettings) => {
      form.resetDirty(savedSettings);
      showSuccessToast(t('common.saved'));
    },
  });

  return (
    <Page
      title={t('company.title')}
      description={t('company.description', { name, date: formatDate(createdAt, { dateStyle: 'long', timeZone }) })}
    >
      <Stack maw={600}>
        <form noValidate onSubmit={form.onSubmit((settings) => mutation.mutate(settings))}>
          <Section title={t('company.details.title')} description={t('company.details.description')}>
            <CompanyFields timeZone={form.values.timeZone} getInputProps={form.getInputProps} />
            <ErrorAlert error={mutation.error} />
            <Group justify="flex-end">
              <Button type="submit" loading={mutation.isPending}>
                {t('common.save')}
              </Button>
            </Group>
          </Section>
        </form>
        <Section title={t('company.appSettings.title')}>
          <Text c="dimmed">{t('company.appSettings.description')}</Text>
        </Section>
      </Stack>
      {form.isDirty() && <UnsavedChangesGuard />}
    </Page>
  );
}
