import type { FormErrors } from '@mantine/form';
import { t } from 'i18next';
import type { ChannelInput } from '../../generated/index.ts';
import { zEmailChannelInput, zWebchatChannelInput, zWhatsappChannelInput } from '../../generated/zod.gen.ts';
import { en } from './translations/en.ts';

const INPUT_SCHEMAS = { webchat: zWebchatChannelInput, email: zEmailChannelInput, whatsapp: zWhatsappChannelInput };

function hasErrorText(fieldName: string): fieldName is keyof typeof en.fieldErrors {
  return fieldName in en.fieldErrors;
}

/** Applies the server's schema. A form's fields have the paths of the input, so each issue belongs to one of them. */
export function validateChannelInput(input: ChannelInput): FormErrors {
  const errors: FormErrors = {};
  for (const issue of INPUT_SCHEMAS[input.type].safeParse(input).error?.issues ?? []) {
    const fieldPath = issue.path.filter((segment) => typeof segment === 'string');
    const fieldName = fieldPath.at(-1) ?? '';
    errors[fieldPath.join('.')] = t(`channels.fieldErrors.${hasErrorText(fieldName) ? fieldName : 'other'}`);
  }
  return errors;
}
