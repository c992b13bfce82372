import { randomUUID } from 'node:crypto';

export function buildEnrollment(overrides = {}) {
  return {
    id: randomUUID(),
    courseId: randomUUID(),
    courseTitle: 'Handling returns',
    lessonCount: 4,
    memberId: randomUUID(),
    memberName: 'Jonas Meyer',
    status: 'assigned',
    completedLessonIds: [],
    progressPct: 0,
    dueDate: null,
    dueAt: null,
    completedAt: null,
    ...overrides,
  };
}

export function buildLessonSummary(overrides = {}) {
  return { id: randomUUID(), type: 'text', title: 'Our promise', passMark: null, durationSec: 60, ...overrides };
}

export function buildCourse(overrides = {}) {
  const id = randomUUID();
  return {
    id,
    title: 'Handling returns',
    description: '',
    lessons: [buildLessonSummary(), buildLessonSummary({ title: 'Refunds' })],
    enrollment: buildEnrollment({ courseId: id, lessonCount: 2 }),
    ...overrides,
  };
}

export function buildCourseSummary(overrides = {}) {
  const enrollmentCounts = { toDo: 1, overdue: 0, completed: 3 };
  return {
    id: randomUUID(),
    title: 'Handling returns',
    description: '',
    lessonCount: 4,
    enrollmentCounts,
    ...overrides,
  };
}
