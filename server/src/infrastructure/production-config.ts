import { isLoopbackHost } from './address-guard.ts';
import { type Config, type Environment, parseConfig } from './config.ts';
import { StartupError } from './startup-error.ts';

const SECRET_NAMES = ['TOKEN_SECRET', 'ENCRYPTION_SECRET', 'TURN_SECRET'] as const;
const CHARACTER_CLASSES = [/[a-z]/, /[A-Z]/, /\d/];
const MIN_CHARACTER_CLASS_COUNT = 2;
const MIN_DISTINCT_CHARACTER_COUNT = 8;
/** Nodemailer options that turn off encryption or the certificate check when they are not true. */
const SMTP_TLS_OPTION_NAMES = ['requireTLS', 'tls.rejectUnauthorized'];

/** Detects phrases and repeated patterns. Random hexadecimal and Base64 strings pass. */
function isWeakSecret(secret: string): boolean {
  const characterClassCount = CHARACTER_CLASSES.filter((pattern) => pattern.test(secret)).length;
  const isRepetition = /^(.+)\1+$/.test(secret);
  return (
    characterClassCount < MIN_CHARACTER_CLASS_COUNT ||
    new Set(secret).size < MIN_DISTINCT_CHARACTER_COUNT ||
    isRepetition
  );
}

function isInsecureSmtpUrl(smtpUrl: string): boolean {
  const { hostname, searchParams } = new URL(smtpUrl);
  const optionValues = SMTP_TLS_OPTION_NAMES.flatMap((name) => searchParams.getAll(name));
  return optionValues.some((value) => value !== 'true') && !isLoopbackHost(hostname);
}

function listViolations(config: Config): string[] {
  const violations = SECRET_NAMES.filter((name) => config[name] !== undefined && isWeakSecret(config[name])).map(
    (name) => `${name} is weak. Generate one with "openssl rand -hex 32".`,
  );
  if (!config.PUBLIC_URL.startsWith('https://')) violations.push('PUBLIC_URL must start with "https://".');
  if (new URL(config.PUBLIC_URL).pathname !== '/') violations.push('PUBLIC_URL must not have a path.');
  if (config.SMTP_URL && isInsecureSmtpUrl(config.SMTP_URL)) {
    violations.push(`SMTP_URL may turn off ${SMTP_TLS_OPTION_NAMES.join(' or ')} only for a loopback host.`);
  }
  return violations;
}

/** Like `parseConfig`, but also requires strong secrets and encrypted connections. */
export function parseProductionConfig(environment: Environment): Config {
  const config = parseConfig(environment);
  const violations = listViolations(config);
  if (violations.length > 0) throw new StartupError(['Invalid configuration:', ...violations].join('\n✖ '));
  return config;
}
