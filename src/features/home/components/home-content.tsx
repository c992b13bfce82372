import type { ReactElement } from 'react';
import { ShiftCard } from '@/domains/attendance/components/shift-card';
import { useHandoverOffer } from '@/domains/handover/use-handover-offer.hook';
import { useAppNavigation } from '@/domains/routes/use-app-navigation.hook';
import type { Home } from '@/infrastructure/api/generated';
import { updateCachedAttendance } from '../home.service';
import { NextEventSection } from './next-event-section';
import { CoursesSection } from './courses-section';
import { PrioritySection } from './priority-section';
import { UnreadTiles } from './unread-tiles';

export function HomeContent({ home, now }: { home: Home; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const offerHandover = useHandoverOffer();

  return (
    <>
      <ShiftCard
        today={home.attendance}
        onChange={updateCachedAttendance}
        onCheckedOut={offerHandover}
        onPress={() => navigation.navigate('Attendance')}
      />
      <UnreadTiles counts={home.unreadCounts} />
      <PrioritySection items={home.priorityItems} now={now} />
      <NextEventSection event={home.nextEvent} now={now} />
      <CoursesSection enrollments={home.courses} />
    </>
  );
}
