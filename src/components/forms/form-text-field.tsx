import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

export interface FormTextFieldProps<TValues extends FieldValues> extends TextFieldProps {
  control: Control<TValues>;
  name: FieldPathByValue<TValues, string>;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<TValues extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<TValues>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...fieldProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
