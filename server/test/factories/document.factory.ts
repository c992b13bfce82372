import { randomUUID } from 'node:crypto';
import { insertTeam } from '../../src/modules/teams/teams.repository.ts';
import { setMemberTeams } from '../../src/modules/teams/teams.service.ts';
import { runAsSystem } from './company.factory.ts';
import { uploadTestFile } from './file.factory.ts';

export async function postTestDocument(
  manager,
  { fileName = 'Price list.pdf', content = undefined, ...overrides } = {},
) {
  const storageKey = await uploadTestFile(manager, { name: fileName, content });
  const body = { id: randomUUID(), directoryId: null, storageKey, visibleToTeamIds: [], ...overrides };
  return manager.client.post('/documents', body);
}

export async function createTestDocument(manager, overrides = {}) {
  return (await postTestDocument(manager, overrides)).body;
}

/** Creates a document for a new team, whose only member is `company.agent`. */
export async function createRestrictedDocument(company, overrides = {}) {
  const team = await runAsSystem(company, (context) => insertTeam(context, randomUUID()));
  await runAsSystem(company, (context) => setMemberTeams(context, company.agent.id, [team.id]));
  return createTestDocument(company.admin, { fileName: 'Salaries.pdf', visibleToTeamIds: [team.id], ...overrides });
}

export function postTestDirectory(manager, name = 'Sales', parent = undefined) {
  return manager.client.post('/document-directories', { id: randomUUID(), name, parentId: parent?.id ?? null });
}

export async function createTestDirectory(manager, name = undefined, parent = undefined) {
  return (await postTestDirectory(manager, name, parent)).body;
}

export async function listNames(member, path) {
  return (await member.client.get(path)).body.items.map(({ name }) => name);
}
