import { describe, expect, it } from 'vitest';
import { completeTestLessons, createCourseScenario, getTestEnrollment } from '../factories/course.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

const DUE_DATE = '2027-01-15';

async function listTypesAt(member, time) {
  clock.setTime(time);
  await runDueJobs();
  return (await listNotifications(member)).map(({ type }) => type).reverse();
}

describe('course notifications', () => {
  it('tells a member about an assignment', async () => {
    const { member, course } = await createCourseScenario();

    await runDueJobs();

    expect(await listNotifications(member)).toMatchObject([
      { type: 'course_assigned', entityId: course.id, subject: 'Handling returns' },
    ]);
  });

  it.each([
    ['2027-01-14T08:59:00.000Z', ['course_assigned']],
    ['2027-01-14T09:00:00.000Z', ['course_assigned', 'course_due_soon']],
  ])('at %s, on the day before the due date, has sent %j', async (time, expectedTypes) => {
    const { member } = await createCourseScenario({ dueDate: DUE_DATE });

    expect(await listTypesAt(member, time)).toEqual(expectedTypes);
  });

  it('reports the course as overdue after the reminder', async () => {
    const { member } = await createCourseScenario({ dueDate: DUE_DATE });
    await listTypesAt(member, '2027-01-14T09:00:00.000Z');

    const types = await listTypesAt(member, '2027-01-16T09:00:00.000Z');

    expect(types).toEqual(['course_assigned', 'course_due_soon', 'course_overdue']);
  });

  it("does not report a disabled member's course as overdue", async () => {
    const { company, course, member } = await createCourseScenario({ dueDate: DUE_DATE });
    const enrollment = await getTestEnrollment(member, course);
    await company.admin.client.patch(`/members/${member.id}`, { status: 'disabled' });

    clock.setTime('2027-01-16T09:00:00.000Z');
    await runDueJobs();

    expect(await listDomainEvents(enrollment.id)).toMatchObject([{ type: 'enrollment.created' }]);
  });

  it('sends nothing about a completed course', async () => {
    const { member, lessons } = await createCourseScenario({ dueDate: DUE_DATE });

    await completeTestLessons(member, lessons);

    expect(await listTypesAt(member, '2027-01-20T09:00:00.000Z')).toEqual([]);
  });

  it('follows a postponed due date', async () => {
    const { manager, member, course } = await createCourseScenario({ dueDate: DUE_DATE });
    const { id } = await getTestEnrollment(member, course);

    await manager.client.patch(`/enrollments/${id}`, { dueDate: '2027-01-21' });

    expect(await listTypesAt(member, '2027-01-20T09:00:00.000Z')).toEqual(['course_assigned', 'course_due_soon']);
  });

  it('lists the reminder for the phone to schedule', async () => {
    const { member } = await createCourseScenario({ dueDate: DUE_DATE });

    const response = await member.client.get('/reminders');

    expect(response.body.items).toMatchObject([{ type: 'course_due_soon', triggerAt: '2027-01-14T09:00:00.000Z' }]);
  });

  it('deletes the notifications of a deleted course', async () => {
    const { manager, member, course } = await createCourseScenario();
    await runDueJobs();

    await manager.client.delete(course.path);

    expect(await listNotifications(member)).toEqual([]);
  });
});
