import { secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import type { LessonSummary } from '@/infrastructure/api/generated';
import { formatDuration } from '@/infrastructure/i18n/durations';

/** "Video · 6 min" or "Quiz · pass mark 80%" */
export function formatLessonDetails(t: TFunction, { type, passMark, durationSec }: LessonSummary): string {
  const typeLabel = t(`learning.lesson.types.${type}`);
  if (passMark !== null) return `${typeLabel} · ${t('learning.lesson.passMark', { passMark })}`;
  return durationSec ? `${typeLabel} · ${formatDuration(Math.ceil(durationSec / secondsInMinute))}` : typeLabel;
}
