import { randomUUID } from 'node:crypto';

/** One point per value, ending on 12 January 2027. */
export function buildPoints(values) {
  return values.map((value, index) => ({
    date: `2027-01-${String(13 - values.length + index).padStart(2, '0')}`,
    value,
  }));
}

export function buildMetric(overrides = {}) {
  return {
    key: 'first_reply_time',
    value: 8,
    previousValue: 11,
    points: buildPoints([12, 10, 13, null, 7, 8, 5]),
    dimensions: ['member', 'channel'],
    ...overrides,
  };
}

export function buildMetricGroup(overrides = {}) {
  return { id: randomUUID(), name: 'Daniel Kim', channel: null, value: 9, recordCount: 41, ...overrides };
}

export function buildMetricRecord(overrides = {}) {
  return {
    id: randomUUID(),
    targetId: randomUUID(),
    title: 'Tom Becker',
    contact: { id: randomUUID(), channel: 'webchat' },
    member: { id: randomUUID(), name: 'Priya Nair' },
    occurredAt: '2027-01-12T10:00:00.000Z',
    date: '2027-01-12',
    value: 4,
    ...overrides,
  };
}
