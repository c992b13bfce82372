import { t } from 'i18next';
import { initializeI18n } from '@/infrastructure/i18n/i18n';
import { getReplyStatus } from './reply-target';
import { replyTargetTranslations } from './translations';

const target = {
  targetMinutes: 15,
  windowStart: '2027-01-01T00:00Z',
  openPeriods: [
    { start: '2027-01-08T00:00Z', end: '2027-01-09T00:00Z' },
    { start: '2027-01-11T09:00Z', end: '2027-01-11T17:00Z' },
    { start: '2027-01-12T09:00Z', end: '2027-01-12T17:00Z' },
  ],
};

beforeAll(() => initializeI18n({ replyTarget: replyTargetTranslations }));

describe('getReplyStatus', () => {
  it.each([
    ['within the target', '2027-01-12T09:38Z', '2027-01-12T09:41Z', 'Reply in 12 min'],
    ['in the last seconds', '2027-01-12T09:00Z', '2027-01-12T09:14:59Z', 'Reply in 1 min'],
    ['at the target', '2027-01-12T09:00Z', '2027-01-12T09:15Z', 'Overdue'],
    ['after the target', '2027-01-12T09:02Z', '2027-01-12T09:41Z', '24 min overdue'],
    ['while closed', '2027-01-11T16:55Z', '2027-01-12T03:00Z', 'Reply in 10 min'],
    ['across a night', '2027-01-11T16:30Z', '2027-01-12T09:20Z', '35 min overdue'],
    ['after 24 open hours', '2027-01-08T00:00Z', '2027-01-11T11:30Z', '26 h overdue'],
    ['from before the window', '2026-12-01T09:00Z', '2027-01-12T09:00Z', 'Overdue'],
    ["when the phone's clock is behind", '2027-01-12T09:41Z', '2027-01-12T09:40Z', 'Reply in 15 min'],
  ])('describes a wait %s', (_name, waitingSince, now, expectedLabel) => {
    expect(getReplyStatus(target, waitingSince, new Date(now), t).label).toBe(expectedLabel);
  });
});
