import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { deferQuery } from '../../src/infrastructure/context.ts';
import { commitWithResponse } from '../../src/infrastructure/database/transaction.ts';
import { recordDomainEvent } from '../../src/infrastructure/events/domain-event.ts';
import { selectCurrentCompany } from '../../src/modules/companies/companies.repository.ts';
import { createTestCompany, runAsSystem } from '../factories/company.factory.ts';

const failingQuery = sql`select 1 / 0`;

let company;

beforeEach(async () => {
  company = await createTestCompany();
  await runAsSystem(company, ({ database }) => buildRename('Original').execute(database));
});

function buildRename(name) {
  return sql`update companies set name = ${name} where id = ${company.id}`;
}

async function getStoredName() {
  return (await runAsSystem(company, selectCurrentCompany)).name;
}

describe('a deferred query', () => {
  it('is committed when no query follows it', async () => {
    await runAsSystem(company, async (context) =>
      deferQuery(context, buildRename('Renamed').compile(context.database)),
    );

    expect(await getStoredName()).toBe('Renamed');
  });

  it('runs before the next query', async () => {
    const { name } = await runAsSystem(company, (context) => {
      deferQuery(context, buildRename('Renamed').compile(context.database));
      return selectCurrentCompany(context);
    });

    expect(name).toBe('Renamed');
  });

  it('fails the transaction with its own error', async () => {
    const transaction = runAsSystem(company, async (context) =>
      deferQuery(context, failingQuery.compile(context.database)),
    );

    await expect(transaction).rejects.toThrow('division by zero');
  });

  it('rolls back the earlier writes when it fails', async () => {
    const transaction = runAsSystem(company, async (context) => {
      await buildRename('Renamed').execute(context.database);
      deferQuery(context, failingQuery.compile(context.database));
    });
    await Promise.allSettled([transaction]);

    expect(await getStoredName()).toBe('Original');
  });
});

describe('a transaction', () => {
  it('runs concurrent queries in the order of their calls', async () => {
    const [, { name }] = await runAsSystem(company, (context) =>
      Promise.all([buildRename('Renamed').execute(context.database), selectCurrentCompany(context)]),
    );

    expect(name).toBe('Renamed');
  });

  it('rolls back a write that was not yet sent when the operation threw', async () => {
    const transaction = runAsSystem(company, (context) =>
      Promise.all([Promise.reject(new Error('Refused.')), buildRename('Renamed').execute(context.database)]),
    );
    await Promise.allSettled([transaction]);

    expect(await getStoredName()).toBe('Original');
  });

  it('fails when the operation has caught a database error', async () => {
    const transaction = runAsSystem(company, ({ database }) => Promise.allSettled([failingQuery.execute(database)]));

    await expect(transaction).rejects.toThrow('A database error was caught outside a savepoint.');
  });

  it('refuses a query after its end', async () => {
    const { database } = await runAsSystem(company, async (context) => context);

    await expect(buildRename('Renamed').execute(database)).rejects.toThrow('The transaction has ended.');
  });
});

describe('commitWithResponse', () => {
  it('commits nothing when the query of the response fails', async () => {
    const transaction = runAsSystem(company, async (context) => {
      await buildRename('Renamed').execute(context.database);
      return commitWithResponse(context, failingQuery.execute(context.database));
    });
    await expect(transaction).rejects.toThrow('division by zero');

    expect(await getStoredName()).toBe('Original');
  });

  it('refuses a domain event that is recorded afterwards', async () => {
    const transaction = runAsSystem(company, async (context) => {
      await commitWithResponse(context, selectCurrentCompany(context));
      recordDomainEvent(context, { type: 'company.created', entityId: company.id, data: {} });
    });

    await expect(transaction).rejects.toThrow('The transaction has ended.');
  });
});
