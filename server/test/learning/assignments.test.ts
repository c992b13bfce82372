import { describe, expect, it } from 'vitest';
import { createTestTeam } from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import {
  assignTestCourse,
  buildTextLesson,
  completeTestLessons,
  createAssignedCourse,
  createCourseScenario,
  createTestCourse,
  getTestEnrollment,
} from '../factories/course.factory.ts';
import { clock } from '../support/test-server.ts';

async function listEnrolledNames(manager, course) {
  return (await manager.client.get(`${course.path}/enrollments`)).body.items.map(({ memberName }) => memberName);
}

describe('assignment', () => {
  it('refuses a course without lessons', async () => {
    const company = await createTestCompany();

    const response = await assignTestCourse(company, await createTestCourse(company.manager, []));

    expect(response.body.code).toBe('course_empty');
  });

  it("enrolls a team's members once each", async () => {
    const company = await createTestCompany();
    const team = await createTestTeam(company, [company.agent, company.member]);
    const course = await createTestCourse(company.manager);

    await assignTestCourse(company, course, { teamIds: [team.id] });

    expect(await listEnrolledNames(company.manager, course)).toEqual(['Jonas Meyer', 'Priya Nair']);
  });

  it("continues a course's enrollments after the cursor", async () => {
    const company = await createTestCompany();
    const course = await createTestCourse(company.manager);
    await assignTestCourse(company, course, { memberIds: [company.agent.id, company.member.id] });
    const { nextCursor } = (await company.manager.client.get(`${course.path}/enrollments?limit=1`)).body;

    const response = await company.manager.client.get(`${course.path}/enrollments?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ memberName: 'Priya Nair' }], nextCursor: null });
  });

  it('skips a disabled member', async () => {
    const company = await createTestCompany();
    await company.admin.client.patch(`/members/${company.member.id}`, { status: 'disabled' });

    const response = await assignTestCourse(company, await createTestCourse(company.manager));

    expect(response.body.assignedCount).toBe(0);
  });

  it("returns 404 for another company's member", async () => {
    const { company, course } = await createCourseScenario();

    const response = await assignTestCourse(company, course, { memberIds: [(await createTestCompany()).member.id] });

    expect(response.status).toBe(404);
  });

  it('changes only the due date of a member who is assigned again', async () => {
    const scenario = await createCourseScenario({ lessons: [buildTextLesson(), buildTextLesson()] });
    const { company, member, course, lessons } = scenario;
    await completeTestLessons(member, [lessons[0]]);

    await assignTestCourse(company, course, { dueDate: '2027-02-01' });

    expect(await getTestEnrollment(member, course)).toMatchObject({ progressPct: 50, dueDate: '2027-02-01' });
  });

  it("is due at the end of the day in the company's time zone", async () => {
    const company = await createTestCompany({ timeZone: 'America/New_York' });

    const course = await createAssignedCourse(company, { dueDate: '2027-01-15' });

    expect((await getTestEnrollment(company.member, course)).dueAt).toBe('2027-01-16T04:59:59.999Z');
  });

  it.each(['2027-01-11', '9999-12-31'])('refuses the due date %s', async (dueDate) => {
    const { company, course } = await createCourseScenario();

    const response = await assignTestCourse(company, course, { dueDate });

    expect(response.body.code).toBe('due_date_invalid');
  });

  it('hides the course from a member whose enrollment is deleted', async () => {
    const { manager, member, course } = await createCourseScenario();

    await manager.client.delete(`/enrollments/${(await getTestEnrollment(member, course)).id}`);

    expect((await member.client.get(course.path)).status).toBe(404);
  });
});

describe('enrollment lists', () => {
  async function createListScenario() {
    const company = await createTestCompany();
    await createAssignedCourse(company, { title: 'Undated' });
    await createAssignedCourse(company, { title: 'Upcoming', dueDate: '2027-02-01' });
    const overdueCourse = await createAssignedCourse(company, { title: 'Overdue', dueDate: '2027-01-12' });
    const completedCourse = await createAssignedCourse(company, { title: 'Completed', dueDate: '2027-01-12' });
    await completeTestLessons(company.member, completedCourse.lessons);
    clock.advanceTime({ days: 1 });
    return { ...company, overdueCourse };
  }

  it.each([
    ['to_do', ['Overdue', 'Upcoming', 'Undated']],
    ['overdue', ['Overdue']],
    ['completed', ['Completed']],
  ])('lists %s as %j', async (filter, expectedTitles) => {
    const { member } = await createListScenario();

    const response = await member.client.get(`/me/enrollments?filter=${filter}`);

    expect(response.body.items.map(({ courseTitle }) => courseTitle)).toEqual(expectedTitles);
  });

  it('puts the unfinished courses on Home', async () => {
    const { member } = await createListScenario();

    const response = await member.client.get('/home');

    expect(response.body.courses.map(({ courseTitle }) => courseTitle)).toEqual(['Overdue', 'Upcoming', 'Undated']);
  });

  it('continues from a cursor', async () => {
    const { member } = await createListScenario();
    const { nextCursor } = (await member.client.get('/me/enrollments?limit=2')).body;

    const response = await member.client.get(`/me/enrollments?cursor=${nextCursor}`);

    expect(response.body.items).toMatchObject([{ courseTitle: 'Undated' }]);
  });

  it("counts a member's enrollments", async () => {
    const { member } = await createListScenario();

    const response = await member.client.get('/me/enrollments/counts');

    expect(response.body).toEqual({ toDo: 3, overdue: 1, completed: 1 });
  });

  it("counts a course's enrollments", async () => {
    const { manager, overdueCourse } = await createListScenario();

    const response = await manager.client.get(`${overdueCourse.path}/summary`);

    expect(response.body.enrollmentCounts).toEqual({ toDo: 1, overdue: 1, completed: 0 });
  });
});
