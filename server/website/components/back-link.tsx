import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';

/** Goes above the page of a record, and leads to its list. */
export function BackLink({ to, label }: { to: string; label: string }): ReactElement {
  return (
    <Group mb="xs">
      <Button component={Link} to={to} variant="transparent" size="sm" px={0} leftSection={<IoChevronBack />}>
        {label}
      </Button>
    </Group>
  );
}
