import { Radio, type RadioGroupProps, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionCard } from '../../components/option-card.tsx';
import { zMemberRole } from '../../generated/zod.gen.ts';

export function RoleField(props: Omit<RadioGroupProps, 'children'>): ReactElement {
  const { t } = useTranslation();

  return (
    <Radio.Group label={t('members.role')} {...props}>
      <Stack gap="xs">
        {zMemberRole.options.map((role) => (
          <OptionCard
            key={role}
            value={role}
            label={t(`common.roles.${role}`)}
            description={t(`members.roleDescriptions.${role}`)}
          />
        ))}
      </Stack>
    </Radio.Group>
  );
}
