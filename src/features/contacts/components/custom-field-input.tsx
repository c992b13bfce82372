import type { ReactElement } from 'react';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type Control, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { DateTimeSheet } from '@/components/date-time/date-time-sheet';
import { TextField } from '@/components/forms/text-field';
import { OptionSheet } from '@/components/overlays/option-sheet';
import { useSheet } from '@/components/overlays/use-sheet.hook';
import type { ContactField } from '@/infrastructure/api/generated';
import { useFormatters } from '@/infrastructure/i18n/use-formatters.hook';
import type { ContactFormValues } from '../contact-form-values';
import { PickerField } from './picker-field';

const MAX_TEXT_LENGTH = 500;

// iOS's numeric keypad has no minus sign.
const NUMBER_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface PickerInputProps {
  field: ContactField;
  value: string;
  onChange: (value: string) => void;
}

interface CustomFieldInputProps {
  control: Control<ContactFormValues>;
  field: ContactField;
}

function PickerInput({ field: { name, type, choices }, value, onChange }: PickerInputProps): ReactElement {
  const { formatFullDate } = useFormatters();
  const sheet = useSheet();
  const date = type === 'date' && value !== '' ? parseISO(value) : undefined;

  return (
    <>
      <PickerField
        label={name}
        icon={type === 'date' ? 'calendar-outline' : 'chevron-down'}
        text={date ? formatFullDate(date) : value}
        onPress={sheet.openSheet}
        onClear={() => onChange('')}
      />
      {type === 'date' ? (
        <DateTimeSheet
          {...sheet.controlProps}
          mode="date"
          title={name}
          initialValue={date ?? new Date()}
          onSelect={(day) => onChange(formatISO(day, { representation: 'date' }))}
        />
      ) : (
        <OptionSheet
          {...sheet.controlProps}
          title={name}
          options={choices.map((choice) => ({ value: choice, label: choice }))}
          selectedValue={value}
          onSelect={onChange}
        />
      )}
    </>
  );
}

export function CustomFieldInput({ control, field }: CustomFieldInputProps): ReactElement {
  const {
    field: { ref, value = '', onChange },
    fieldState,
  } = useController({ control, name: `customFields.${field.id}` });
  if (field.type === 'date' || field.type === 'choice')
    return <PickerInput field={field} value={value} onChange={onChange} />;
  return (
    <TextField
      ref={ref}
      label={field.name}
      value={value}
      onChangeText={onChange}
      keyboardType={field.type === 'number' ? NUMBER_KEYBOARD_TYPE : 'default'}
      maxLength={MAX_TEXT_LENGTH}
      errorMessage={fieldState.error?.message}
    />
  );
}
