import type { Context } from '../../src/infrastructure/context.ts';
import type { Attachment } from '../../src/modules/files/files.schemas.ts';
import { storeFile } from '../../src/modules/files/uploads.service.ts';
import { attachMessageFiles } from '../../src/modules/messages/message-attachments.service.ts';
import { createHingePhoto, createLobbyPlan } from './sample-files.ts';
import { runAsSystemAt, type Seed } from './seed-context.ts';

async function attachToMessage(context: Context, messageBody: string, { storageKey }: Attachment): Promise<void> {
  const { id } = await context.database
    .selectFrom('customerMessages')
    .select('id')
    .where('companyId', '=', context.companyId)
    .where('body', '=', messageBody)
    .executeTakeFirstOrThrow(() => new Error(`No seeded message has the body "${messageBody}".`));
  const attachments = JSON.stringify(await attachMessageFiles(context, { id, storageKeys: [storageKey] }, null));
  await context.database.updateTable('customerMessages').set({ attachments }).where('id', '=', id).execute();
}

export function seedAttachments(seed: Seed): Promise<void> {
  return runAsSystemAt(seed, seed.company.id, seed.runtime.clock.now(), async (context) => {
    const plan = await storeFile(context, { name: 'Lobby plan.pdf', mime: 'application/pdf' }, createLobbyPlan());
    const photo = await storeFile(context, { name: 'Left hinge.jpg', mime: 'image/jpeg' }, await createHingePhoto());
    await attachToMessage(context, 'Our fitters can take the tables on Friday morning.', plan);
    await attachToMessage(context, 'The left hinge is loose', photo);
  });
}
