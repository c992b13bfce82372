import { describe, expect, it } from 'vitest';
import {
  addTestLesson,
  buildTextLesson,
  completeTestLessons,
  createCourseScenario,
  getTestEnrollment,
} from '../factories/course.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';

async function createProgressScenario(completedCount, lessonCount) {
  const scenario = await createCourseScenario({ lessons: Array(lessonCount).fill(buildTextLesson()) });
  await completeTestLessons(scenario.member, scenario.lessons.slice(0, completedCount));
  return { ...scenario, getEnrollment: () => getTestEnrollment(scenario.member, scenario.course) };
}

describe('progress', () => {
  it.each([
    [0, 4, 0, 'assigned'],
    [1, 3, 33, 'in_progress'],
    [2, 3, 67, 'in_progress'],
    [3, 4, 75, 'in_progress'],
    [4, 4, 100, 'completed'],
  ])('reports %i of %i lessons as %i percent, %s', async (completedCount, lessonCount, progressPct, status) => {
    const { getEnrollment } = await createProgressScenario(completedCount, lessonCount);

    expect(await getEnrollment()).toMatchObject({ progressPct, status });
  });

  it('counts a lesson that is completed twice once', async () => {
    const { member, lessons, getEnrollment } = await createProgressScenario(1, 2);

    await completeTestLessons(member, [lessons[0]]);

    expect((await getEnrollment()).progressPct).toBe(50);
  });

  it('keeps lessons that are completed concurrently', async () => {
    const { member, lessons, getEnrollment } = await createProgressScenario(0, 4);

    await Promise.all(lessons.map((lesson) => completeTestLessons(member, [lesson])));

    expect((await getEnrollment()).progressPct).toBe(100);
  });

  it('records the completion of a course once', async () => {
    const { member, lessons, getEnrollment } = await createProgressScenario(1, 1);

    await completeTestLessons(member, lessons);

    const events = await listDomainEvents((await getEnrollment()).id);
    expect(events.map(({ type }) => type)).toEqual(['enrollment.created', 'enrollment.completed']);
  });

  it('returns 404 when a member who is not enrolled completes a lesson', async () => {
    const { company, lessons } = await createProgressScenario(0, 1);

    const response = await company.agent.client.post(`${lessons[0].path}/complete`);

    expect(response.status).toBe(404);
  });
});

describe('progress after an edit', () => {
  it('keeps an edited lesson completed', async () => {
    const { manager, lessons, getEnrollment } = await createProgressScenario(1, 2);

    await manager.client.put(lessons[0].path, buildTextLesson('Rewritten'));

    expect((await getEnrollment()).completedLessonIds).toEqual([lessons[0].id]);
  });

  it('falls when a lesson is added', async () => {
    const { manager, course, getEnrollment } = await createProgressScenario(3, 4);

    await addTestLesson(manager, course);

    expect((await getEnrollment()).progressPct).toBe(60);
  });

  it('stops counting a completed lesson that is deleted', async () => {
    const { manager, lessons, getEnrollment } = await createProgressScenario(2, 3);

    await manager.client.delete(lessons[0].path);

    expect((await getEnrollment()).progressPct).toBe(50);
  });

  it('completes the course when the only unfinished lesson is deleted', async () => {
    const { manager, lessons, getEnrollment } = await createProgressScenario(1, 2);

    await manager.client.delete(lessons[1].path);

    expect((await getEnrollment()).status).toBe('completed');
  });

  it('keeps a completed course completed when a lesson is added', async () => {
    const { manager, course, getEnrollment } = await createProgressScenario(1, 1);

    await addTestLesson(manager, course);

    expect(await getEnrollment()).toMatchObject({ status: 'completed', progressPct: 100 });
  });
});
