import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { matchesCondition } from '../../src/modules/automations/engine/operators.ts';
import {
  buildStep,
  createTestAutomation,
  createTestTeam,
  listDryRunResults,
  listRunsAfter,
} from '../factories/automation.factory.ts';
import { createTestCompany } from '../factories/company.factory.ts';
import { createTestContact, createTestContactField } from '../factories/contact.factory.ts';
import { createTestConversation } from '../factories/conversation.factory.ts';
import { createTestEmailChannel, createTestEmailConversation } from '../factories/email.factory.ts';
import { uploadTestFile } from '../factories/file.factory.ts';
import { createTestTag } from '../factories/tag.factory.ts';
import { createTestTicket } from '../factories/ticket.factory.ts';

describe('operators', () => {
  it.each([
    ['is', ['email', 'webchat'], 'webchat', true],
    ['is', ['email'], null, false],
    ['is_not', ['email'], null, true],
    ['has_any', ['a', 'b'], ['b'], true],
    ['has_all', ['a', 'b'], ['b'], false],
    ['has_none', ['a'], ['b'], true],
    ['contains', 'devolucion', 'Una DEVOLUCIÓN, por favor', true],
    ['contains', 'refund, réturn', 'I want to return it', true],
    ['contains', 'refund, ,', 'Hello', false],
    ['contains', 'a.c', 'abc', false],
    ['not_contains', 'refund', null, true],
    ['equals', 'Smith, Inc', 'smith, inc', true],
    ['equals', 3, 3, true],
    ['not_equals', 'example.com', ['example.com', 'other.example'], false],
    ['starts_with', 're:', 'RE: Order', true],
    ['at_least', 9, 10, true],
    ['at_most', 2, null, false],
    ['before', '2027-01-12', '2026-12-31', true],
    ['after', '2027-01-12', '2027-01-12', false],
    ['is_set', undefined, 0, true],
    ['is_not_set', undefined, [], true],
  ])('%s %j on %j gives %s', (operator, value, actualValue, expected) => {
    expect(matchesCondition({ type: 'any', operator, value }, actualValue)).toBe(expected);
  });
});

async function listActualValues(company, conditions, ruleOverrides = {}) {
  const [{ report }] = await listDryRunResults(company, { conditions, ...ruleOverrides });
  return report.conditions.map(({ actualValue }) => actualValue);
}

function buildPresenceConditions(...types) {
  return types.map((type) => ({ type, operator: 'is_set' }));
}

describe('actual values', () => {
  let company, team, tag;

  beforeAll(async () => {
    company = await createTestCompany();
    team = await createTestTeam(company, [company.agent]);
    tag = await createTestTag(company);
  });

  it("reads a conversation's state", async () => {
    const { path, visitor } = await createTestConversation(company);
    const storageKeys = [await uploadTestFile(visitor)];
    await visitor.client.post('/webchat/messages', { id: randomUUID(), body: 'The plan', storageKeys });
    await company.agent.client.patch(path, { assigneeId: company.agent.id, addTagIds: [tag.id], status: 'closed' });
    await visitor.client.post('/webchat/rating', { id: randomUUID(), score: 2 });

    const actualValues = await listActualValues(company, [
      { type: 'conversation.channel', operator: 'is', value: ['email'] },
      { type: 'conversation.status', operator: 'is', value: ['open'] },
      { type: 'conversation.assignee_team', operator: 'is', value: [team.id] },
      { type: 'conversation.has_attachment', operator: 'is', value: 'false' },
      ...buildPresenceConditions('conversation.assignee', 'conversation.tags', 'conversation.rating'),
    ]);

    expect(actualValues).toEqual(['webchat', 'closed', [team.id], 'true', company.agent.id, [tag.id], 2]);
  });

  it("reads an email's subject and domain", async () => {
    await createTestEmailConversation(company, await createTestEmailChannel(company));
    const conditions = buildPresenceConditions('conversation.email_subject', 'contact.email_domain');

    expect(await listActualValues(company, conditions)).toEqual(['Order 4821', ['okafor.example']]);
  });

  it("reads a contact's fields", async () => {
    const field = await createTestContactField(company, { type: 'number' });
    const values = { org: 'Studio Nord', ownerId: company.agent.id, customFields: { [field.id]: 30 } };
    const { path } = await createTestContact(company, values);
    await company.agent.client.patch(`${path}/tags`, { addTagIds: [tag.id] });
    const conditions = [
      { type: 'contact.stage', operator: 'is', value: ['customer'] },
      ...buildPresenceConditions(
        'contact.tags',
        'contact.owner',
        'contact.company',
        `contact.custom_field:${field.id}`,
      ),
    ];
    const rule = { trigger: buildStep('contact.created'), actions: [buildStep('contact.add_note', { body: 'New' })] };

    expect(await listActualValues(company, conditions, rule)).toEqual([
      'lead',
      [tag.id],
      company.agent.id,
      'Studio Nord',
      30,
    ]);
  });

  it("reads a ticket's fields", async () => {
    await createTestTicket(company.agent, { title: 'Printer', description: 'No ink' });
    const conditions = [
      { type: 'ticket.priority', operator: 'is', value: ['low'] },
      { type: 'ticket.status', operator: 'is', value: ['closed'] },
      { type: 'ticket.raiser_team', operator: 'is', value: [team.id] },
      ...buildPresenceConditions('ticket.text', 'ticket.assignee'),
    ];
    const rule = { trigger: buildStep('ticket.created'), actions: [buildStep('ticket.unassign')] };

    expect(await listActualValues(company, conditions, rule)).toEqual([
      'normal',
      'new',
      [team.id],
      'Printer\nNo ink',
      null,
    ]);
  });

  it("reads the weekday and the business hours in the company's time zone", async () => {
    const hawaiianCompany = await createTestCompany({ timeZone: 'Pacific/Honolulu' });
    const intervals = [{ weekday: 2, startMinute: 0, endMinute: 1000 }];
    const hours = { isAlwaysOpen: false, intervals, holidays: [], replyTargetMinutes: 60 };
    await hawaiianCompany.manager.client.put('/business-hours', hours);
    await createTestConversation(hawaiianCompany);

    const actualValues = await listActualValues(hawaiianCompany, [
      { type: 'company.weekday', operator: 'is', value: ['2'] },
      { type: 'company.business_hours', operator: 'is', value: 'true' },
    ]);

    expect(actualValues).toEqual(['1', 'false']);
  });
});

describe('matching', () => {
  const mentionsRefund = { type: 'conversation.message_text', operator: 'contains', value: 'refund' };

  it.each([
    ['all', 0],
    ['any', 1],
  ])('with the mode %s, one matching condition of two gives %i runs', async (matchMode, expectedRunCount) => {
    const company = await createTestCompany();
    const conditions = [mentionsRefund, { type: 'conversation.channel', operator: 'is', value: ['email'] }];
    await createTestAutomation(company, { matchMode, conditions });

    await createTestConversation(company, { body: 'A refund, please' });

    expect(await listRunsAfter(company)).toHaveLength(expectedRunCount);
  });

  it("checks the event's own message when a newer one has arrived", async () => {
    const company = await createTestCompany();
    await createTestAutomation(company, { conditions: [mentionsRefund] });
    const { visitor } = await createTestConversation(company, { body: 'A refund, please' });

    await visitor.sendMessage('Thanks');

    expect(await listRunsAfter(company)).toMatchObject([
      { report: { conditions: [{ value: 'refund', actualValue: 'A refund, please', isMatch: true }] } },
    ]);
  });

  it('stores a long text without splitting an emoji', async () => {
    const company = await createTestCompany();
    await createTestAutomation(company, { conditions: [mentionsRefund] });

    await createTestConversation(company, { body: `${'😀'.repeat(150)} refund` });

    const [{ report }] = await listRunsAfter(company);
    expect(report.conditions[0].actualValue).toBe(`${'😀'.repeat(99)}…`);
  });
});
