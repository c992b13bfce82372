import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error.ts';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const secretSchema = z.string().min(32);
const portSchema = z.coerce.number().int().min(0).max(65_535);
const rateLimitSchema = z.coerce.number().int().positive();

/** Parses a comma-separated list of ICE server URLs, such as `turn:relay.example.com:3478?transport=udp`. */
function createIceUrlsSchema(scheme: 'stun' | 'turn'): z.ZodType<string[]> {
  const urlSchema = z.string().regex(new RegExp(`^${scheme}s?:[^/\\s]+$`), `Expected ${scheme}:host:port`);
  return z
    .string()
    .transform((list) => list.split(',').map((url) => url.trim()))
    .pipe(z.array(urlSchema));
}

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  TOKEN_SECRET: secretSchema,
  ENCRYPTION_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().includes('@').optional(),
  ALLOW_SIGN_UP: z.stringbool().default(true),
  ALLOW_PRIVATE_ADDRESSES: z.stringbool().default(false),
  WHATSAPP_API_URL: httpUrlSchema.default('https://graph.facebook.com/v24.0'),
  STUN_URLS: createIceUrlsSchema('stun').optional(),
  TURN_URLS: createIceUrlsSchema('turn').optional(),
  TURN_SECRET: secretSchema.optional(),
  LANGUAGE_MODEL_URL: httpUrlSchema.optional(),
  LANGUAGE_MODEL_NAME: z.string().optional(),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  SPEECH_MODEL_URL: httpUrlSchema.optional(),
  SPEECH_MODEL_NAME: z.string().default('whisper-1'),
  SPEECH_MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(300).default(120),
  HOST: z.string().default('localhost'),
  PORT: portSchema.default(4000),
  METRICS_HOST: z.string().default('localhost'),
  METRICS_PORT: portSchema.optional(),
  RUN_JOBS: z.stringbool().default(true),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  STORAGE_DIRECTORY: z.string().default(path.join(SERVER_DIRECTORY, 'storage')),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  LOGIN_ATTEMPTS_PER_ACCOUNT: rateLimitSchema.default(10),
  LOGIN_ATTEMPTS_PER_ADDRESS: rateLimitSchema.default(1000),
  EMAIL_LINKS_PER_ACCOUNT: rateLimitSchema.default(5),
  EMAIL_LINKS_PER_ADDRESS: rateLimitSchema.default(200),
  INVITATIONS_PER_ACCOUNT: rateLimitSchema.default(500),
  COMPANIES_PER_ACCOUNT: rateLimitSchema.default(10),
  WEBCHAT_SESSIONS_PER_ADDRESS: rateLimitSchema.default(300),
  WEBCHAT_MESSAGES_PER_VISITOR: rateLimitSchema.default(60),
  WEBCHAT_MESSAGES_PER_ADDRESS: rateLimitSchema.default(1200),
  WEBCHAT_UPLOADS_PER_VISITOR: rateLimitSchema.default(30),
  WEBCHAT_UPLOADS_PER_CHANNEL: rateLimitSchema.default(300),
});

export type Config = z.infer<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Returns the process environment, with `server/.env` filling the variables that it lacks. */
export function loadEnvironment(): Environment {
  const environmentFilePath = path.join(SERVER_DIRECTORY, '.env');
  if (existsSync(environmentFilePath)) process.loadEnvFile(environmentFilePath);
  return process.env;
}

export function parseConfig(environment: Environment): Config {
  // An empty HOST would listen on every interface, and an empty PORT would be coerced to 0.
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) throw new StartupError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  if (result.data.TURN_URLS && !result.data.TURN_SECRET) throw new StartupError('TURN_URLS requires TURN_SECRET.');
  return result.data;
}
