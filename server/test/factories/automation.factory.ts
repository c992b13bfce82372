import { randomUUID } from 'node:crypto';
import { insertTeam } from '../../src/modules/teams/teams.repository.ts';
import { runDueJobs } from '../support/jobs.ts';
import { clock, server } from '../support/test-server.ts';
import { runAsSystem } from './company.factory.ts';

export function buildStep(type, params = {}) {
  return { type, params };
}

/** The default rule adds a note when a customer writes. */
export function buildRule(overrides = {}) {
  return {
    name: 'Note new messages',
    templateKey: null,
    trigger: buildStep('conversation.message_received'),
    matchMode: 'all',
    conditions: [],
    actions: [buildStep('conversation.add_note', { body: 'A message arrived.' })],
    ...overrides,
  };
}

export function postAutomation({ manager }, overrides = {}) {
  return manager.client.post('/automations', { id: randomUUID(), ...buildRule(overrides) });
}

/** Creates an automation and turns it on. */
export async function createTestAutomation(company, overrides = {}) {
  const { body, ok } = await postAutomation(company, overrides);
  if (!ok) throw new Error(`POST /automations failed: ${body.message}`);
  const path = `/automations/${body.id}`;
  await company.manager.client.patch(path, { enabled: true });
  return { ...body, path };
}

export function createNotifyingAutomation(company, type, params = {}) {
  const { recordType } = server.runtime.automationRegistry.triggers.find((trigger) => trigger.type === type);
  const actions = [buildStep(`${recordType}.notify`, { recipients: ['managers'] })];
  return createTestAutomation(company, { trigger: buildStep(type, params), actions });
}

export async function listTestAutomations({ manager }) {
  return (await manager.client.get('/automations')).body.items;
}

/** Advances the clock, runs the due jobs, and returns the company's runs, newest first. */
export async function listRunsAfter({ manager }, duration = {}) {
  await runDueJobs();
  clock.advanceTime(duration);
  await runDueJobs();
  return (await manager.client.get('/automation-runs')).body.items;
}

export async function listDryRunResults({ manager }, overrides = {}, search = undefined) {
  const automation = { id: randomUUID(), ...buildRule(overrides) };
  return (await manager.client.post('/automations/dry-run', { automation, search })).body.results;
}

export async function createTestTeam(company, members) {
  const team = await runAsSystem(company, (context) => insertTeam(context, 'Sales'));
  for (const { id } of members) await company.admin.client.patch(`/members/${id}`, { teamIds: [team.id] });
  return team;
}
