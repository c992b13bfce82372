import { randomUUID } from 'node:crypto';
import type { Tag } from '../../src/modules/tags/tags.schemas.ts';
import { createTag } from '../../src/modules/tags/tags.service.ts';
import { runAsSystemAt, type Seed } from './seed-context.ts';

const TONES_BY_TAG_NAME: Partial<Record<string, Tag['tone']>> = {
  Quote: 'teal',
  Repair: 'violet',
  Delivery: 'success',
};

/** Returns the sample company's tag with this name, and creates it on first use. */
export function seedTag(seed: Seed, name: string): Promise<Tag> {
  return runAsSystemAt(seed, seed.company.id, seed.runtime.clock.now(), (context) =>
    createTag(context, { id: randomUUID(), name, tone: TONES_BY_TAG_NAME[name] ?? 'neutral' }),
  );
}
