import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import { getImport, startPreview } from '../../src/modules/contact-imports/contact-imports.service.ts';
import { saveImport } from '../../src/modules/contact-imports/import-creation.service.ts';
import { parseImportFile } from '../../src/modules/contact-imports/parsing/import-file.ts';
import { runAsMemberAt, type Seed } from './seed-context.ts';

const IMPORT_AGE_HOURS = 20;
const SAMPLE_CSV = `Name,Company,Mobile,E-mail,Tags
Helena Vogt,Linden Hotels,07700 900801,helena@linden.example,Hospitality
Rafael Soto,Soto Arquitectos,07700 900804,rafael@soto.example,Trade fair
Imogen Clarke,Fern & Slate,07700 900802,imogen@fern.example,Trade fair
Yara Haddad,Cedar Rooms,07700 900803,yara.cedar.example,Hospitality`;

/** Leaves an import at its preview, ready to be started. */
export async function seedContactImport(seed: Seed): Promise<void> {
  const { maya } = seed.members;
  const id = randomUUID();
  const table = await parseImportFile(Buffer.from(SAMPLE_CSV));
  await runAsMemberAt(seed, maya, subHours(seed.runtime.clock.now(), IMPORT_AGE_HOURS), async (context) => {
    await saveImport(context, { id, createdBy: maya.id, fileName: 'Trade fair leads.csv' }, table);
    await startPreview(context, id, (await getImport(context, id)).mapping);
  });
}
