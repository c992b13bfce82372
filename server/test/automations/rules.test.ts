import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildStep,
  createTestAutomation,
  listDryRunResults,
  listRunsAfter,
  listTestAutomations,
  postAutomation,
} from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContactField } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { createTestTicket } from '../factories/ticket.factory.ts';
import { listDomainEvents } from '../support/domain-events.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock } from '../support/test-server.ts';

let company;

beforeEach(async () => {
  company = await createTestCompany();
});

async function getCatalogue() {
  return (await company.manager.client.get('/automations/catalogue')).body;
}

describe('a new company', () => {
  it('starts with three automations that are off', async () => {
    await runDueJobs();

    expect(await listTestAutomations(company)).toMatchObject([
      { name: 'After-hours reply', enabled: false },
      { name: 'Share out new conversations', enabled: false },
      { name: 'Chase quiet leads', enabled: false },
    ]);
  });

  it('gets them in Spanish in a Spanish-speaking country', async () => {
    const mexicanCompany = await createTestCompany({ country: 'MX' });
    await runDueJobs();

    expect((await listTestAutomations(mexicanCompany))[0].name).toBe('Respuesta fuera de horario');
  });
});

describe('the catalogue', () => {
  it('offers a contact condition for conversations but not for tickets', async () => {
    const { conditions } = await getCatalogue();

    expect(conditions.find(({ type }) => type === 'contact.stage').subjectTypes).toEqual(['conversation', 'contact']);
  });

  it('has templates that are valid once their records are chosen', async () => {
    const { templates, actions } = await getCatalogue();
    function completeAction({ type, params }) {
      const sourceFields = actions.find((action) => action.type === type).fields.filter(({ source }) => source);
      return buildStep(type, {
        ...Object.fromEntries(sourceFields.map(({ name }) => [name, randomUUID()])),
        ...params,
      });
    }
    const completeCondition = (condition) =>
      condition.operator === 'is' ? { value: [randomUUID()], ...condition } : condition;

    for (const { rule } of templates) {
      const conditions = rule.en.conditions.map(completeCondition);
      await createTestAutomation(company, { ...rule.en, conditions, actions: rule.en.actions.map(completeAction) });
    }

    expect((await listTestAutomations(company)).length).toBeGreaterThanOrEqual(12);
  });
});

describe('saving a rule', () => {
  it.each([
    ['trigger.type', { trigger: buildStep('conversation.unknown') }],
    ['trigger.params.minutes', { trigger: buildStep('conversation.no_agent_reply', { minutes: 0 }) }],
    ['conditions.0.type', { conditions: [{ type: 'ticket.priority', operator: 'is', value: ['low'] }] }],
    ['conditions.0.operator', { conditions: [{ type: 'contact.stage', operator: 'contains', value: ['lead'] }] }],
    ['conditions.0.value.0', { conditions: [{ type: 'contact.stage', operator: 'is', value: ['vip'] }] }],
    ['conditions', { conditions: Array(21).fill({ type: 'contact.owner', operator: 'is_set' }) }],
    ['actions.0.type', { actions: [buildStep('ticket.unassign')] }],
    ['actions.0.params.tagId', { actions: [buildStep('conversation.add_tag')] }],
    ['actions.0.params.body', { actions: [buildStep('conversation.send_reply', { body: '{{request.title}}' })] }],
    ['actions.0.params.url', { actions: [buildStep('webhook.call', { url: 'not an address' })] }],
    ['actions', { actions: Array(11).fill(buildStep('conversation.unassign')) }],
  ])('refuses an invalid %s', async (path, overrides) => {
    const response = await postAutomation(company, overrides);

    expect(response.body).toMatchObject({ code: 'invalid_input', details: { issues: [{ path }] } });
  });

  it('creates one automation when the request is repeated', async () => {
    const id = randomUUID();

    await Promise.all([postAutomation(company, { id }), postAutomation(company, { id })]);

    expect(await listTestAutomations(company)).toHaveLength(1);
  });
});

describe('problems', () => {
  async function listProblemTexts() {
    const [{ problems }] = await listTestAutomations(company);
    return problems.map(({ explanation }) => explanation.text.en);
  }

  it('reports a disabled member', async () => {
    await createTestAutomation(company, {
      actions: [buildStep('conversation.assign', { memberId: company.agent.id })],
    });

    await company.admin.client.patch(`/members/${company.agent.id}`, { status: 'disabled' });

    expect(await listProblemTexts()).toEqual(['{{member}}’s account is disabled']);
  });

  it('reports a deleted tag', async () => {
    const tag = await createTestTag(company);
    await createTestAutomation(company, {
      conditions: [{ type: 'contact.tags', operator: 'has_any', value: [tag.id] }],
    });

    await company.manager.client.delete(`/tags/${tag.id}`);

    expect(await listProblemTexts()).toEqual(['Its tag was deleted']);
  });

  it('reports a deleted custom field', async () => {
    const { id } = await createTestContactField(company);
    await createTestAutomation(company, { conditions: [{ type: `contact.custom_field:${id}`, operator: 'is_set' }] });

    await company.manager.client.delete(`/contact-fields/${id}`);

    expect(await listProblemTexts()).toEqual(['A field it checks was deleted']);
  });

  it('reports an after-hours rule in a company that is always open', async () => {
    const conditions = [{ type: 'company.business_hours', operator: 'is', value: 'false' }];

    await createTestAutomation(company, { conditions });

    expect(await listProblemTexts()).toEqual(['Your business hours say you never close']);
  });
});

describe('a dry run', () => {
  const conditions = [{ type: 'conversation.message_text', operator: 'contains', value: 'refund' }];

  it('tells the matching records from the others', async () => {
    await createTestConversation(company, { name: 'Ana', body: 'A refund, please' });
    await createTestConversation(company, { name: 'Ben', body: 'Hello' });

    expect(await listDryRunResults(company, { conditions })).toMatchObject([
      { subject: { title: 'Ben' }, isMatch: false, report: { conditions: [{ actualValue: 'Hello' }], actions: [] } },
      { subject: { title: 'Ana' }, isMatch: true, report: { actions: [{ status: 'done' }] } },
    ]);
  });

  it('lets an action see what the one before it would do', async () => {
    await createTestConversation(company);
    const actions = [
      buildStep('conversation.assign', { memberId: company.agent.id }),
      buildStep('conversation.notify', { recipients: ['assignee'] }),
    ];

    const [{ report }] = await listDryRunResults(company, { actions });

    expect(report.actions).toMatchObject([{ status: 'done' }, { status: 'done' }]);
  });

  it('changes nothing', async () => {
    const conversation = await createTestConversation(company);

    await listDryRunResults(company, { actions: [buildStep('conversation.send_reply', { body: 'Hello' })] });

    expect((await conversation.visitor.client.get('/webchat/messages')).body.items).toHaveLength(1);
    expect(await listDomainEvents(conversation.id)).toHaveLength(2);
    expect(await listRunsAfter(company)).toEqual([]);
  });

  it('tests only the records whose duration has elapsed', async () => {
    await createTestConversation(company, { name: 'Ana' });
    clock.advanceTime({ minutes: 30 });
    await createTestConversation(company, { name: 'Ben' });
    const trigger = buildStep('conversation.no_agent_reply', { minutes: 30 });

    expect(await listDryRunResults(company, { trigger })).toMatchObject([{ subject: { title: 'Ana' } }]);
  });

  it('says when a chosen conversation will fit the trigger', async () => {
    await createTestConversation(company, { name: 'Ben Whitaker' });
    const trigger = buildStep('conversation.no_agent_reply', { minutes: 30 });

    expect(await listDryRunResults(company, { trigger }, 'whit')).toMatchObject([
      { isMatch: false, triggeredAt: '2027-01-12T09:30:00.000Z', report: { isTriggered: false } },
    ]);
  });

  it('says that the trigger never happened to a chosen ticket', async () => {
    await createTestTicket(company.member);
    const rule = { trigger: buildStep('ticket.commented'), actions: [buildStep('ticket.unassign')] };

    expect(await listDryRunResults(company, rule, '#1')).toMatchObject([{ isMatch: false, triggeredAt: null }]);
  });

  it('tests the tickets whose title contains the search, newest first', async () => {
    for (const title of ['Printer jam', 'Broken chair', 'Printer toner']) {
      clock.advanceTime({ minutes: 1 });
      await createTestTicket(company.member, { title });
    }
    const rule = { trigger: buildStep('ticket.commented'), actions: [buildStep('ticket.unassign')] };

    const results = await listDryRunResults(company, rule, 'printer');

    expect(results.map(({ subject }) => subject.title)).toEqual(['Printer toner', 'Printer jam']);
  });
});
