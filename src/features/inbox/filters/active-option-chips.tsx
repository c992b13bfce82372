import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/chip';
import { ChipRow } from '@/components/controls/chip-row';
import { listActiveOptionNames, type ListOptionsProps } from './list-options';
import { useOptionLabels } from './use-option-labels.hook';

/** Keeps the sheet's filters visible, so that a narrowed list is never taken for the whole inbox. */
export function ActiveOptionChips({ options, onChange }: ListOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const labels = useOptionLabels(options);
  const activeNames = listActiveOptionNames(options);
  if (activeNames.length === 0) return null;

  return (
    <ChipRow>
      {activeNames.map((name) => (
        <Chip
          key={name}
          icon="close-circle"
          iconColor="primary"
          label={labels[name]}
          accessibilityLabel={t('triage.filters.remove', { label: labels[name] })}
          isOutlined
          onPress={() => onChange({ ...options, [name]: undefined })}
        />
      ))}
    </ChipRow>
  );
}
