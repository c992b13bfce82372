import { createHash } from 'node:crypto';
import { type Config, type Environment, loadEnvironment, parseConfig } from '../src/infrastructure/config.ts';

/** The settings that production must be given, with values for a developer's machine. */
export function getDevEnvironment(overrides: Environment = {}): Environment {
  const environment = { ...loadEnvironment(), ...overrides };
  return {
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/kontor_dev',
    PUBLIC_URL: `http://${environment.HOST ?? 'localhost'}:${environment.PORT ?? '4000'}`,
    TOKEN_SECRET: 'development-token-secret-not-for-production',
    ENCRYPTION_SECRET: 'development-encryption-secret-not-for-production',
    ALLOW_PRIVATE_ADDRESSES: 'true',
    WHATSAPP_API_URL: `http://${environment.HOST ?? 'localhost'}:${environment.PORT ?? '4000'}/dev/cloud-api`,
    LOG_LEVEL: 'warn',
    ...environment,
  };
}

/** The dev settings, changed so that the production entry point accepts them on a developer's machine. */
export function getProductionEnvironment(overrides: Environment = {}): Environment {
  return getDevEnvironment({
    PUBLIC_URL: 'https://kontor.example',
    TOKEN_SECRET: createHash('sha256').update('TOKEN_SECRET').digest('hex'),
    ENCRYPTION_SECRET: createHash('sha256').update('ENCRYPTION_SECRET').digest('hex'),
    ...overrides,
  });
}

export function loadDevConfig(overrides: Environment = {}): Config {
  return parseConfig(getDevEnvironment(overrides));
}
