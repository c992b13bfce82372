import { Avatar, Box, Group, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, use } from 'react';
import { getInitials } from '../../widget/initials.ts';
import { membersQuery } from '../api/directory.queries.ts';
import { ProfileContext } from '../api/profile-context.ts';
import type { Tone } from '../theme/tokens.ts';

// The app derives the same tone from the same id.
const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'violet', 'teal'];

interface PersonProps {
  id: string;
  name: string;
  size?: number;
}

export function PersonAvatar({ id, name, size = 40 }: PersonProps): ReactElement {
  const tone = AVATAR_TONES[parseInt(id.slice(-4), 16) % AVATAR_TONES.length];
  const { data: photoUrl } = useQuery({
    ...membersQuery,
    enabled: use(ProfileContext) !== null,
    refetchOnMount: false,
    select: (members) => members.find((member) => member.id === id)?.avatarUrl,
  });
  return (
    <Avatar aria-hidden src={photoUrl} alt="" color={tone} size={size}>
      {getInitials(name)}
    </Avatar>
  );
}

export function Person({ detail, ...person }: PersonProps & { detail?: string }): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <PersonAvatar {...person} />
      <Box display="grid">
        <Text size="sm" fw={600} truncate>
          {person.name}
        </Text>
        {detail && (
          <Text size="sm" c="dimmed" truncate>
            {detail}
          </Text>
        )}
      </Box>
    </Group>
  );
}
