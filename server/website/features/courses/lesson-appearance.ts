import type { TFunction } from 'i18next';
import type { IconType } from 'react-icons';
import { IoHelpCircle, IoPlay, IoReader } from 'react-icons/io5';
import type { LessonSummary, LessonType } from '../../generated/index.ts';
import type { Tone } from '../../theme/tokens.ts';

const SECONDS_PER_MINUTE = 60;

export const LESSON_APPEARANCE: Record<LessonType, { Icon: IconType; tone: Tone }> = {
  text: { Icon: IoReader, tone: 'primary' },
  video: { Icon: IoPlay, tone: 'violet' },
  quiz: { Icon: IoHelpCircle, tone: 'teal' },
};

export function formatLessonDetails(t: TFunction, { type, passMark, durationSec }: LessonSummary): string {
  const details: string[] = [t(`courses.lessons.types.${type}`)];
  if (passMark) details.push(t('courses.lessons.passMark', { passMark }));
  if (durationSec) details.push(t('courses.lessons.minutes', { count: Math.ceil(durationSec / SECONDS_PER_MINUTE) }));
  return details.join(' · ');
}
