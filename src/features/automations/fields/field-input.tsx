import type { ComponentType, ReactElement } from 'react';
import type { AutomationField } from '@/infrastructure/api/generated';
import { ChoiceInput } from './choice-input';
import type { FieldProps } from './field-props';
import { NumberInput, TextValueInput, WebhookUrlInput } from './text-inputs';
import { DateInput, DurationInput, TimeInput } from './time-inputs';
import { WhatsappTemplateInput } from './whatsapp-template-input';

const INPUTS_BY_KIND: Record<AutomationField['kind'], ComponentType<FieldProps>> = {
  choice: ChoiceInput,
  text: TextValueInput,
  number: NumberInput,
  date: DateInput,
  time: TimeInput,
  duration: DurationInput,
  delay: DurationInput,
  webhook_url: WebhookUrlInput,
  whatsapp_template: WhatsappTemplateInput,
};

export function FieldInput(props: FieldProps): ReactElement {
  const Input = INPUTS_BY_KIND[props.field.kind];
  return <Input {...props} />;
}
