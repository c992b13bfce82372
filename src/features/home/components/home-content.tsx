import type { ReactElement } from 'react';
import type { Home } from '@/infrastructure/api/generated';
import { PrioritySection } from './priority-section';
import { UnreadTiles } from './unread-tiles';

export function HomeContent({ home, now }: { home: Home; now: Date }): ReactElement {
  return (
    <>
      <UnreadTiles counts={home.unreadCounts} />
      <PrioritySection items={home.priorityItems} now={now} />
    </>
  );
}
