import type { EnrollmentRow } from './enrollments.repository.ts';

export function calculatePercentage(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.round((count * 100) / totalCount);
}

/** Returns the enrollment with the progress that follows from its lessons. A completed one stays completed. */
export function applyProgress(
  enrollment: EnrollmentRow,
  { completedLessonIds, lessonCount, now }: { completedLessonIds: string[]; lessonCount: number; now: Date },
): EnrollmentRow {
  if (enrollment.status === 'completed') return { ...enrollment, completedLessonIds };

  const progressPct = calculatePercentage(completedLessonIds.length, lessonCount);
  const progress = { ...enrollment, completedLessonIds, progressPct };
  if (progressPct === 100) return { ...progress, status: 'completed', completedAt: now };
  return { ...progress, status: completedLessonIds.length > 0 ? 'in_progress' : 'assigned' };
}
