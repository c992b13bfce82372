import { randomUUID } from 'node:crypto';
import type { CannedResponseInput } from '../../src/modules/canned-responses/canned-responses.schemas.ts';
import { createCannedResponse } from '../../src/modules/canned-responses/canned-responses.service.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';

const SAMPLE_RESPONSES: CannedResponseInput[] = [
  {
    shortcut: 'delivery',
    body: 'Hi {{contact.firstName}}, we deliver Monday to Saturday, and the driver rings an hour before arriving.',
    isShared: true,
  },
  {
    shortcut: 'delay',
    body: 'Sorry, {{contact.firstName}}. Your order needs a little longer in the workshop. I’ll confirm the new date by tomorrow.',
    isShared: true,
  },
  {
    shortcut: 'care',
    body: 'Wipe oiled wood with a damp cloth, and give it a thin coat of hardwax oil twice a year.',
    isShared: true,
  },
  {
    shortcut: 'hello',
    body: 'Hello {{contact.firstName}}, this is {{agent.firstName}} from {{company.name}}. How can I help?',
    isShared: true,
  },
  {
    shortcut: 'samples',
    body: 'We’d be glad to post you oak, ash and walnut samples. Which address should they go to?',
    isShared: true,
  },
  { shortcut: 'thanks', body: 'Thank you, {{contact.firstName}}. All the best, {{agent.name}}', isShared: false },
];

export function seedCannedResponses(seed: Seed): Promise<void> {
  return runAsMemberAt(seed, seed.members.maya, seed.runtime.clock.now(), async (context) => {
    for (const sample of SAMPLE_RESPONSES) await createCannedResponse(context, { id: randomUUID(), ...sample });
  });
}
