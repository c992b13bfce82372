import { randomUUID } from 'node:crypto';

export async function createTestTag(company, overrides = {}) {
  const tag = { id: randomUUID(), name: 'VIP', tone: 'neutral', ...overrides };
  return (await company.agent.client.post('/tags', tag)).body;
}
