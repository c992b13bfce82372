import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { listBundleViolations } from './bundle-violations';

const EXPORT_DIRECTORY = 'dist';

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson(relativePath: string): unknown {
  const filePath = path.join(EXPORT_DIRECTORY, relativePath);
  if (!existsSync(filePath)) throw new Error(`${filePath} is missing. Run "npx expo export --source-maps" first.`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const sizeBytes = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));
  console.log(`${platform}: ${(sizeBytes / 1_000_000).toFixed(2)} MB from ${sources.length} modules`);

  for (const violation of listBundleViolations({ sizeBytes, sources })) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
