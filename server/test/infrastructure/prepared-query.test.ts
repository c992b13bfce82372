import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { PreparedQuery } from '../../src/infrastructure/database/prepared-query.ts';
import { server } from '../support/test-server.ts';

function createMemberContext(companyId, role = 'member') {
  return { ...server.runtime, companyId, actor: { type: 'member', id: 'member-1', name: 'Ada', role } };
}

async function executeTwice(query, firstArguments, secondArguments) {
  await query.execute(...firstArguments);
  return query.executeTakeFirst(...secondArguments);
}

describe('a prepared query', () => {
  it('is built once for calls with different values', async () => {
    const buildQuery = vi.fn((_context, { name }) => sql`select ${name} as name`);
    const context = createMemberContext('company-1');

    await executeTwice(new PreparedQuery(buildQuery), [context, { name: 'Ada' }], [context, { name: 'Ben' }]);

    expect(buildQuery).toHaveBeenCalledTimes(1);
  });

  it("uses each call's input", async () => {
    const query = new PreparedQuery((_context, { name }) => sql`select ${name} as name`);
    const context = createMemberContext('company-1');

    const row = await executeTwice(query, [context, { name: 'Ada' }], [context, { name: 'Ben' }]);

    expect(row).toEqual({ name: 'Ben' });
  });

  it("uses each call's company", async () => {
    const query = new PreparedQuery(({ companyId }) => sql`select ${companyId} as company_id`);

    const row = await executeTwice(
      query,
      [createMemberContext('company-1'), {}],
      [createMemberContext('company-2'), {}],
    );

    expect(row).toEqual({ companyId: 'company-2' });
  });

  it("does not reuse a manager's variant for a member", async () => {
    const query = new PreparedQuery(({ actor }) => sql`select ${sql.lit(actor.role)} as role`);
    const managerContext = createMemberContext('company-1', 'manager');

    const row = await executeTwice(query, [managerContext, {}], [createMemberContext('company-1'), {}]);

    expect(row).toEqual({ role: 'member' });
  });

  it('has no placeholder for an undefined value', async () => {
    const query = new PreparedQuery((_context, { name }) => sql`select ${name ?? 'absent'} as name`);
    const context = createMemberContext('company-1');

    const row = await executeTwice(query, [context, { name: 'Ada' }], [context, { name: undefined }]);

    expect(row).toEqual({ name: 'absent' });
  });

  it('is built again for other options', async () => {
    const query = new PreparedQuery((_context, _input, limit) => sql`select ${sql.lit(limit)} as page_size`);
    const context = createMemberContext('company-1');

    const row = await executeTwice(query, [context, {}, 30], [context, {}, 100]);

    expect(row).toEqual({ pageSize: 100 });
  });
});
