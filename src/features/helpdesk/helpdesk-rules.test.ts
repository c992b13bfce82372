import { t } from 'i18next';
import { buildPage } from '@test/factories/page.factory';
import { buildTicket, buildTicketComment, buildTicketDeadline } from '@test/factories/ticket.factory';
import '@test/test-session';
import { getDeadlineStatus, getNextDeadlineStatus } from './deadline-status';
import { listReachedStatuses } from './detail/reached-statuses';
import { buildThreadItems, findFirstUnreadId } from './thread/thread-items';

const NOW = new Date('2027-01-12T09:00:00Z');

function getTime(offsetMinutes) {
  return new Date(NOW.getTime() + offsetMinutes * 60_000).toISOString();
}

describe('deadline labels', () => {
  it.each([
    [-14, -20, '14 min overdue', 'danger'],
    [200, -5, '3 h left', 'warning'],
    [3000, 2000, '2 days left', 'neutral'],
  ])('due in %i minutes with the warning in %i is "%s" in %s', (dueMinutes, warningMinutes, label, tone) => {
    const ticket = buildTicket({ dueAt: getTime(dueMinutes), warningAt: getTime(warningMinutes) });

    expect(getNextDeadlineStatus(t, ticket, NOW)).toMatchObject({ label, tone });
  });

  it.each([
    [{ dueAt: getTime(0), completedAt: getTime(0), elapsedMinutes: 18 }, 'in_progress', 'Met in 18 min'],
    [{ dueAt: getTime(0), completedAt: getTime(1), elapsedMinutes: 61 }, 'in_progress', 'Late · took 1 h'],
    [{ dueAt: getTime(0), completedAt: getTime(1), elapsedMinutes: 3000 }, 'resolved', 'Late · took 50 h'],
    [{}, 'waiting', 'Timer paused'],
    [{ dueAt: getTime(-5) }, 'closed', 'Timer stopped'],
  ])('%j in the status %s is "%s"', (deadline, status, expected) => {
    expect(getDeadlineStatus(t, buildTicketDeadline(deadline), status, NOW).label).toBe(expected);
  });
});

describe('listReachedStatuses', () => {
  function listStatusesAfter(history) {
    const activities = history.map((status) => ({ type: 'status_changed', data: { status } }));
    return listReachedStatuses(history.at(-1), activities);
  }

  it.each([
    { history: ['closed'], expected: ['new', 'closed'] },
    { history: ['in_progress', 'resolved', 'closed'], expected: ['new', 'in_progress', 'resolved', 'closed'] },
    { history: ['resolved', 'in_progress'], expected: ['new', 'in_progress'] },
  ])('returns $expected after $history', ({ history, expected }) => {
    expect(listStatusesAfter(history)).toEqual(expected);
  });
});

describe('thread items', () => {
  const comments = [
    buildTicketComment({ id: 'second', sequence: 2, createdAt: getTime(4) }),
    buildTicketComment({ id: 'first', sequence: 1, createdAt: getTime(2) }),
  ];
  const notePage = buildPage([buildTicketComment({ id: 'note', visibility: 'internal', createdAt: getTime(3) })]);
  const activityPage = buildPage([{ id: 'activity', occurredAt: getTime(1) }]);

  function buildItems(commentPage, entries = []) {
    return buildThreadItems({ commentPages: [commentPage, notePage], activityPage, entries });
  }

  it('merges the sources by time, with unsent comments last', () => {
    const items = buildItems(buildPage(comments), [{ id: 'second' }, { id: 'unsent', createdAt: getTime(0) }]);

    expect(items.map(({ id }) => id)).toEqual(['activity', 'first', 'note', 'second', 'unsent']);
  });

  it('leaves out what is older than a source that has a further page', () => {
    expect(buildItems(buildPage(comments, 'cursor')).map(({ id }) => id)).toEqual(['first', 'note', 'second']);
  });

  it('finds the first unread comment by the sequence of its own visibility', () => {
    const readState = { lastReadPublicSequence: 1, lastReadInternalSequence: 0 };

    expect(findFirstUnreadId(buildItems(buildPage(comments)), 'member', readState)).toBe('note');
  });
});
