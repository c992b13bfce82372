import type { ReactElement } from 'react';
import { Avatar } from '@/components/display/avatar';
import { Card } from '@/components/layout/card';
import { ListRow } from '@/components/lists/list-row';
import { useProfile } from '../session.store';

export function ProfileCard({ subtitle, onPress }: { subtitle: string; onPress?: () => void }): ReactElement {
  const { member } = useProfile();
  return (
    <Card hasDividers>
      <ListRow
        title={member.name}
        subtitle={subtitle}
        leading={<Avatar id={member.id} name={member.name} />}
        hasChevron={onPress !== undefined}
        onPress={onPress}
      />
    </Card>
  );
}
