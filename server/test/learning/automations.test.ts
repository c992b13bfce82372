import { describe, expect, it } from 'vitest';
import { buildTemplateRule } from '../../src/modules/automations/definitions/template.ts';
import { buildStep, createTestAutomation, listDryRunResults, listRunsAfter } from '../factories/automation.factory.ts';
import { addTestMember, createTestCompany } from '../factories/company.factory.ts';
import {
  assignTestCourse,
  completeTestLessons,
  createCourseScenario,
  createTestCourse,
  getTestEnrollment,
} from '../factories/course.factory.ts';
import { acceptTestInvitation, createTestInvitation } from '../factories/invitation.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { listNotifications } from '../factories/notification.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';
import { server } from '../support/test-server.ts';

const COMPLETION_TRIGGER = buildStep('enrollment.completed');
const NOTIFYING_RULE = {
  trigger: COMPLETION_TRIGGER,
  actions: [buildStep('enrollment.notify', { recipients: ['managers'], message: '{{member.name}}: {{course.title}}' })],
};

function createAssigningAutomation(company, course, overrides = {}) {
  const actions = [buildStep('member.assign_course', { courseId: course.id, dueInDays: '7' })];
  return createTestAutomation(company, { trigger: COMPLETION_TRIGGER, actions, ...overrides });
}

describe('learning automations', () => {
  it('enrolls a new member with the onboarding template', async () => {
    const company = await createTestCompany();
    const course = await createTestCourse(company.manager);
    const template = server.runtime.automationRegistry.templates.find(({ key }) => key === 'onboard_new_members');
    const rule = buildTemplateRule(template, 'en');
    rule.actions[0].params.courseId = course.id;
    await createTestAutomation(company, rule);

    const { body } = await acceptTestInvitation(await createTestInvitation(company));
    await runDueJobs();

    const response = await company.manager.client.get(`${course.path}/enrollments`);
    expect(response.body.items).toMatchObject([{ memberId: body.memberId, dueDate: '2027-01-26' }]);
  });

  it('assigns the next course when one is completed', async () => {
    const { company, manager, member, course, lessons } = await createCourseScenario();
    const nextCourse = await createTestCourse(manager);
    const conditions = [{ type: 'enrollment.course', operator: 'is', value: [course.id] }];
    await createAssigningAutomation(company, nextCourse, { conditions });

    await completeTestLessons(member, lessons);
    await runDueJobs();

    expect(await getTestEnrollment(member, nextCourse)).toMatchObject({ status: 'assigned', dueDate: '2027-01-19' });
  });

  it('keeps the due date of a member who already has the course', async () => {
    const { company, manager, member, lessons } = await createCourseScenario();
    const nextCourse = await createTestCourse(manager);
    await assignTestCourse(company, nextCourse, { dueDate: '2027-03-01' });
    await createAssigningAutomation(company, nextCourse);

    await completeTestLessons(member, lessons);
    await runDueJobs();

    expect((await getTestEnrollment(member, nextCourse)).dueDate).toBe('2027-03-01');
  });

  it('does not fail on a course without lessons', async () => {
    const { company, manager, member, lessons } = await createCourseScenario();
    await createAssigningAutomation(company, await createTestCourse(manager, []));

    await completeTestLessons(member, lessons);

    expect(await listRunsAfter(company)).toMatchObject([{ status: 'skipped' }]);
  });

  it('fills in the member and the course in a message', async () => {
    const { company, manager, member, lessons } = await createCourseScenario();
    await createTestAutomation(company, NOTIFYING_RULE);

    await completeTestLessons(member, lessons);
    await runDueJobs();

    expect(await listNotifications(manager)).toMatchObject([{ preview: 'Jonas Meyer: Handling returns' }]);
  });

  it("finds an enrollment for a dry run by its member's name", async () => {
    const { company } = await createCourseScenario();

    const results = await listDryRunResults(company, NOTIFYING_RULE, 'jonas');

    expect(results).toMatchObject([{ subject: { title: 'Jonas Meyer' } }]);
  });
});

describe('member erasure', () => {
  it("deletes the member's enrollments", async () => {
    const { company, member } = await createCourseScenario();

    await eraseTestMember(company, member);

    const query = server.runtime.database.selectFrom('enrollments').select('id').where('memberId', '=', member.id);
    expect(await query.execute()).toEqual([]);
  });

  it('deletes what automations wrote about the member', async () => {
    const { company, course, lessons } = await createCourseScenario();
    const member = await addTestMember(company, { name: 'Wilhelmina Quarrie' });
    await createTestAutomation(company, NOTIFYING_RULE);
    await assignTestCourse(company, course, { memberIds: [member.id] });
    await completeTestLessons(member, lessons);
    await runDueJobs();

    await eraseTestMember(company, member);

    expect(await listTablesContaining(['Wilhelmina Quarrie'])).toEqual([]);
  });

  it('keeps the courses that the member wrote', async () => {
    const { company, manager, member, course } = await createCourseScenario();

    await eraseTestMember(company, manager);

    expect((await member.client.get(course.path)).status).toBe(200);
  });
});
