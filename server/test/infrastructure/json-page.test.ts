import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createJsonPageBuilder, selectJsonPage } from '../../src/infrastructure/database/json-page.repository.ts';
import { timestampSchema } from '../../src/infrastructure/http/common.schemas.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';

const buildJsonPage = createJsonPageBuilder(z.object({ createdAt: timestampSchema.nullable() }));

async function selectItems(query) {
  const page = await runAsSystem(await createTestCompany(), async (context) => {
    await sql`set local time zone 'Asia/Kolkata'`.execute(context.database);
    return selectJsonPage(context, buildJsonPage(query, 30), ({ createdAt }) => [createdAt]);
  });
  return JSON.parse(page.bytes.toString()).items;
}

describe('a JSON page', () => {
  it("writes a timestamp in UTC, whatever the connection's time zone", async () => {
    const items = await selectItems(sql`(select timestamptz '2027-01-12 10:00:00.05+01' as created_at)`);

    expect(items).toEqual([{ createdAt: '2027-01-12T09:00:00.050Z' }]);
  });

  it('omits a column that the schema does not declare', async () => {
    const items = await selectItems(sql`(select null::timestamptz as created_at, 'secret' as token_hash)`);

    expect(items).toEqual([{ createdAt: null }]);
  });
});
