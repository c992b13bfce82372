import { CloseButton, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearch } from 'react-icons/io5';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      w={{ base: '100%', xs: 320 }}
      leftSection={<IoSearch size={18} />}
      rightSection={value && <CloseButton aria-label={t('common.clearSearch')} onClick={() => onChange('')} />}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}
