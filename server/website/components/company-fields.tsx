import { type ComboboxItem, Select, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { zCountry } from '../generated/zod.gen.ts';

function listCountryOptions(language: string): ComboboxItem[] {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  return zCountry.options
    .map((code) => ({ value: code, label: countryNames.of(code) ?? code }))
    .sort((first, second) => first.label.localeCompare(second.label, language));
}

// The selected name can be an alias that this browser does not list.
function listTimeZoneOptions(selectedTimeZone: string): ComboboxItem[] {
  const timeZones = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', selectedTimeZone]);
  return [...timeZones].sort().map((timeZone) => ({ value: timeZone, label: timeZone.replaceAll('_', ' ') }));
}

interface CompanyFieldsProps {
  timeZone: string;
  /** Of a form whose values include `CompanySettings`. */
  getInputProps: UseFormReturnType<unknown>['getInputProps'];
}

export function CompanyFields({ timeZone, getInputProps }: CompanyFieldsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const countryOptions = useMemo(() => listCountryOptions(i18n.language), [i18n.language]);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const selectProps = {
    searchable: true,
    selectFirstOptionOnChange: true,
    nothingFoundMessage: t('common.noResults.title'),
  };

  return (
    <>
      <TextInput autoComplete="organization" label={t('common.company.name')} {...getInputProps('name')} />
      <Select
        {...selectProps}
        data={countryOptions}
        label={t('common.company.country')}
        description={t('common.company.countryHint')}
        {...getInputProps('country')}
      />
      <Select
        {...selectProps}
        data={timeZoneOptions}
        label={t('common.company.timeZone')}
        description={t('common.company.timeZoneHint')}
        {...getInputProps('timeZone')}
      />
    </>
  );
}
