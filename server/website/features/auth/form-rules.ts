import { t } from 'i18next';
import { createFieldValidator } from '../../components/field-validator.ts';
import type { CompanySettings } from '../../generated/index.ts';
import { zCompanySettings, zCountry, zNewCompany, zNewPassword } from '../../generated/zod.gen.ts';

export type NewCompanyValues = CompanySettings & { adminName: string };

export function validateNewPassword(password: string): string | null {
  return zNewPassword.safeParse(password).success ? null : t('auth.passwordTooShort');
}

/** Suggests the browser's country and time zone. */
export function buildNewCompanyValues(): NewCompanyValues {
  const { region } = new Intl.Locale(navigator.language).maximize();
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { adminName: '', name: '', country: zCountry.safeParse(region).data ?? 'US', timeZone };
}

export function createNewCompanyRules(): Record<'adminName' | 'name', (value: string) => string | null> {
  return {
    adminName: createFieldValidator(zNewCompany.shape.adminName, t('common.nameInvalid')),
    name: createFieldValidator(zCompanySettings.shape.name, t('common.nameInvalid')),
  };
}
