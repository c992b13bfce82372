import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildStep, createTestAutomation } from '../factories/automation.factory.ts';
import { createTestGroup, listTestChatMessages } from '../factories/chat.factory.ts';
import { addTestMember } from '../factories/company.factory.ts';
import { assignTestCourse, completeTestLessons, createCourseScenario } from '../factories/course.factory.ts';
import { eraseTestMember } from '../factories/member-erasure.factory.ts';
import { createTestTicket, listTestCategories } from '../factories/ticket.factory.ts';
import { runDueJobs } from '../support/jobs.ts';
import { listTablesContaining } from '../support/table-search.ts';

let scenario, company, member, group;

beforeEach(async () => {
  scenario = await createCourseScenario();
  company = scenario.company;
  member = await addTestMember(company, { name: `Rosa ${randomUUID()}` });
  group = await createTestGroup(company.manager, [company.agent, company.admin]);
  await assignTestCourse(company, scenario.course, { memberIds: [member.id] });
});

function createPostingAutomation(triggerType, body) {
  const actions = [buildStep('chat.post', { threadId: group.id, body })];
  return createTestAutomation(company, { trigger: buildStep(triggerType), actions });
}

async function completeCourse(learner) {
  await completeTestLessons(learner, scenario.lessons);
  await runDueJobs();
}

describe('erasing what automations copied from a member', () => {
  it('removes their name from a request about their course', async () => {
    const [category] = await listTestCategories(company.manager);
    const params = { title: 'Certificate', details: 'For {{member.name}}', categoryId: category.id, priority: 'low' };
    const actions = [buildStep('ticket.create', params)];
    await createTestAutomation(company, { trigger: buildStep('enrollment.completed'), actions });
    await completeCourse(member);
    const tablesBefore = await listTablesContaining([member.name]);

    await eraseTestMember(company, member);

    expect(tablesBefore).toContain('tickets');
    expect(await listTablesContaining([member.name])).toEqual([]);
  });

  it('removes their name from a group message about their course', async () => {
    await createPostingAutomation('enrollment.completed', 'Well done, {{member.name}}');
    await completeCourse(member);
    const tablesBefore = await listTablesContaining([member.name]);

    await eraseTestMember(company, member);

    expect(tablesBefore).toContain('chat_messages');
    expect(await listTablesContaining([member.name])).toEqual([]);
  });

  it("removes their request's title from a group message", async () => {
    await createPostingAutomation('ticket.created', 'New request: {{request.title}}');
    const title = randomUUID();
    await createTestTicket(member, { title });
    await runDueJobs();
    const tablesBefore = await listTablesContaining([title]);

    await eraseTestMember(company, member);

    expect(tablesBefore).toContain('chat_messages');
    expect(await listTablesContaining([title])).toEqual([]);
  });

  it('keeps a group message about a colleague', async () => {
    await createPostingAutomation('enrollment.completed', 'Well done, {{member.name}}');
    await completeCourse(scenario.member);

    await eraseTestMember(company, member);

    expect((await listTestChatMessages(company.manager, group))[0].body).toBe('Well done, Jonas Meyer');
  });
});
