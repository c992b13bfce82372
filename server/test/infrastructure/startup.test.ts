import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { replaceDatabaseName } from '../../dev/database-admin.ts';
import { getProductionEnvironment } from '../../dev/dev-config.ts';
import { assertDatabaseReachable } from '../../src/infrastructure/database/connection.ts';
import { assertDatabaseMigrated } from '../../src/infrastructure/database/migrator.ts';
import { parseProductionConfig } from '../../src/infrastructure/production-config.ts';
import { server } from '../support/test-server.ts';

function parseWithOverrides(overrides) {
  return parseProductionConfig({ ...getProductionEnvironment(), ...overrides });
}

describe('the production configuration', () => {
  it.each(['DATABASE_URL', 'PUBLIC_URL', 'TOKEN_SECRET', 'ENCRYPTION_SECRET'])('names a missing %s', (name) => {
    expect(() => parseWithOverrides({ [name]: undefined })).toThrow(name);
  });

  it.each([
    ['TOKEN_SECRET', 'short', '3f9a1c7e5b2d8046'],
    ['TOKEN_SECRET', 'a phrase', 'change-me-before-going-to-production'],
    ['ENCRYPTION_SECRET', 'a repetition', '0123456789abcdef'.repeat(2)],
    ['TURN_SECRET', 'made of few characters', `${'a'.repeat(40)}1`],
  ])('names %s when it is %s', (name, _description, secret) => {
    expect(() => parseWithOverrides({ [name]: secret })).toThrow(name);
  });

  it.each(['hex', 'base64'] as const)('accepts a random secret in %s', (encoding) => {
    const secret = randomBytes(32).toString(encoding);

    expect(parseWithOverrides({ TOKEN_SECRET: secret }).TOKEN_SECRET).toBe(secret);
  });

  it('refuses an http PUBLIC_URL', () => {
    expect(() => parseWithOverrides({ PUBLIC_URL: 'http://localhost:4000' })).toThrow('PUBLIC_URL must start with');
  });

  it('refuses a PUBLIC_URL with a path', () => {
    expect(() => parseWithOverrides({ PUBLIC_URL: 'https://example.com/kontor' })).toThrow('PUBLIC_URL must not have');
  });

  it.each(['requireTLS=false', 'requireTLS=0', 'tls.rejectUnauthorized=false'])(
    'refuses a remote SMTP_URL with %s',
    (query) => {
      expect(() => parseWithOverrides({ SMTP_URL: `smtp://mail.example:587?${query}` })).toThrow('SMTP_URL');
    },
  );

  it.each(['localhost', '127.0.0.1', '[::1]'])('accepts an SMTP_URL without TLS at %s', (host) => {
    const smtpUrl = `smtp://${host}:25?requireTLS=false`;

    expect(parseWithOverrides({ SMTP_URL: smtpUrl }).SMTP_URL).toBe(smtpUrl);
  });

  it('treats an empty variable as unset', () => {
    expect(parseWithOverrides({ HOST: '', PORT: '' })).toMatchObject({ HOST: 'localhost', PORT: 4000 });
  });
});

describe('the database check at startup', () => {
  it('names DATABASE_URL when the database cannot be opened', async () => {
    const databaseUrl = replaceDatabaseName(server.runtime.config.DATABASE_URL, 'kontor_missing');

    await expect(assertDatabaseReachable(databaseUrl)).rejects.toThrow('set DATABASE_URL');
  });

  it('accepts a migrated database', async () => {
    const { config, logger } = server.runtime;

    await expect(assertDatabaseMigrated(config.DATABASE_URL, logger)).resolves.toBeUndefined();
  });

  it('names a pending migration', async () => {
    const { config, database, logger } = server.runtime;
    const renameMigration = (oldName, newName) =>
      sql`update kysely_migration set name = ${newName} where name = ${oldName}`.execute(database);
    await renameMigration('0010-tags.sql', 'renamed');
    onTestFinished(async () => void (await renameMigration('renamed', '0010-tags.sql')));

    await expect(assertDatabaseMigrated(config.DATABASE_URL, logger)).rejects.toThrow(
      'The database lacks migration 0010-tags.sql. Run "npm run migrate".',
    );
  });
});
