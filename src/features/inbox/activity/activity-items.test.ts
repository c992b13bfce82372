import { insertActivityItems } from './activity-items';

function buildItem(type, time) {
  return { type, id: `${type} ${time}`, occurredAt: `2027-01-12T${time}:00.000Z` };
}

function listMergedIds(items, activityTimes, range = { hasOlderItems: false }) {
  const activities = activityTimes.map((time) => buildItem('activity', time));
  return insertActivityItems(items, activities, [], range).map(({ id }) => id);
}

describe('insertActivityItems', () => {
  it('orders activity between messages by time', () => {
    const ids = listMergedIds([buildItem('message', '10:00')], ['11:00', '09:00']);

    expect(ids).toEqual(['activity 11:00', 'message 10:00', 'activity 09:00']);
  });

  it('leaves out activity beyond the loaded messages', () => {
    const range = { hasOlderItems: true, hasNewerItems: true };

    expect(listMergedIds([buildItem('message', '10:00')], ['11:00', '09:00'], range)).toEqual(['message 10:00']);
  });

  it('keeps an unsent reply after newer activity', () => {
    const ids = listMergedIds([buildItem('unsent', '10:30'), buildItem('message', '10:00')], ['11:00']);

    expect(ids).toEqual(['unsent 10:30', 'activity 11:00', 'message 10:00']);
  });
});
