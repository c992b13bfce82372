import { Group, Radio, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import classes from './option-card.module.css';

interface OptionCardProps {
  value: string;
  label: string;
  description: string;
}

/** An option of a `Radio.Group` that needs a sentence of explanation. */
export function OptionCard({ value, label, description }: OptionCardProps): ReactElement {
  return (
    <Radio.Card value={value} className={classes.card}>
      <Group gap="sm" wrap="nowrap">
        <Radio.Indicator className={classes.indicator} />
        <div>
          <Text size="sm" fw={600}>
            {label}
          </Text>
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        </div>
      </Group>
    </Radio.Card>
  );
}
