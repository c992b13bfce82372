import { randomUUID } from 'node:crypto';

export function buildTag(overrides = {}) {
  return { id: randomUUID(), name: 'VIP', tone: 'neutral', ...overrides };
}
