import { describe, expect, it } from 'vitest';
import { replaceDatabaseName } from '../../dev/database-admin.ts';
import { getDevEnvironment } from '../../dev/dev-config.ts';
import { parseConfig } from '../../src/infrastructure/config.ts';
import { assertDatabaseReachable } from '../../src/infrastructure/database/connection.ts';
import { server } from '../support/test-server.ts';

describe('startup', () => {
  it.each(['DATABASE_URL', 'PUBLIC_URL', 'TOKEN_SECRET'])('names %s when it is missing', (variableName) => {
    expect(() => parseConfig({ ...getDevEnvironment(), [variableName]: undefined })).toThrow(variableName);
  });

  it('names DATABASE_URL when the database cannot be opened', async () => {
    const databaseUrl = replaceDatabaseName(server.runtime.config.DATABASE_URL, 'kontor_missing');

    await expect(assertDatabaseReachable(databaseUrl)).rejects.toThrow('set DATABASE_URL');
  });
});
