import type { VNode } from 'preact';

interface TextFieldProps {
  name: 'name' | 'email';
  label: string;
  value: string;
  error: string | undefined;
  hasAutofocus?: boolean;
  onChange: (value: string) => void;
}

export function TextField({ name, label, value, error, hasAutofocus, onChange }: TextFieldProps): VNode {
  const errorId = `${name}-error`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        id={name}
        type="text"
        inputMode={name === 'email' ? 'email' : 'text'}
        autocapitalize={name === 'email' ? 'none' : 'words'}
        autocomplete={name}
        autofocus={hasAutofocus}
        spellcheck={false}
        value={value}
        aria-invalid={error !== undefined}
        aria-describedby={error && errorId}
        onInput={(event) => onChange(event.currentTarget.value)}
      />
      {error && (
        <p id={errorId} class="error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}
