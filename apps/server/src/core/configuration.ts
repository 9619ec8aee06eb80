import { createBytesSchema } from '@gatepost/api-schema';
import { decodeBase64Url, KEY_BYTES } from '@gatepost/protocol';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';

export class ConfigurationError extends Error {
  override name = 'ConfigurationError';
}

type Environment = Record<string, string | undefined>;

function createListSchema(
  isValidItem: (item: string) => boolean,
  message: string
): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine((items) => items.every(isValidItem), message);
}

function isProxyAddress(address: string): boolean {
  try {
    proxyAddress.compile(address);
    // The parser takes a hop count such as "1" for the address 0.0.0.1.
    return !/^\d+$/.test(address);
  } catch {
    return false;
  }
}

const webUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
  abort: true,
});
const countSchema = z.coerce
  .number('must be a positive integer')
  .int()
  .positive();

const databaseVariablesSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const variablesSchema = databaseVariablesSchema.extend({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, 'must be an e-mail address'),
  PUBLIC_URL: webUrlSchema
    .max(200)
    .transform((text) => new URL(text))
    .refine(
      (url) => url.href === `${url.origin}/`,
      'must have no path, because link association files are at the root'
    ),
  SIGNING_KEY: createBytesSchema(KEY_BYTES),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be an integer from 0 to 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUSTED_PROXIES: createListSchema(
    isProxyAddress,
    'must list IP addresses, CIDR ranges or "loopback"'
  ),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  REQUESTS_PER_CLIENT_PER_MINUTE: countSchema.default(3000),
  SIGN_IN_CODES_PER_CLIENT_PER_HOUR: countSchema.default(100),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  APP_STORE_URL: webUrlSchema.optional(),
  PLAY_STORE_URL: webUrlSchema.optional(),
  IOS_APP_IDS: createListSchema(
    (appId) => /^[A-Z0-9]{10}\.[\w.-]+$/.test(appId),
    'must list values of the form TEAMID.bundle.identifier'
  ),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be an application id')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    (fingerprint) => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i.test(fingerprint),
    'must list SHA-256 fingerprints of the form AB:CD:…'
  ),
});

export const VARIABLE_NAMES = Object.keys(variablesSchema.shape);

const configurationSchema = variablesSchema.transform((variables) => ({
  databaseUrl: variables.DATABASE_URL,
  smtpUrl: variables.SMTP_URL,
  mailFrom: variables.MAIL_FROM,
  /** An origin, without a trailing slash. */
  publicUrl: variables.PUBLIC_URL.origin,
  signingKey: decodeBase64Url(variables.SIGNING_KEY),
  host: variables.HOST,
  port: variables.PORT,
  trustedProxies: variables.TRUSTED_PROXIES,
  logLevel: variables.LOG_LEVEL,
  requestsPerClientPerMinute: variables.REQUESTS_PER_CLIENT_PER_MINUTE,
  signInCodesPerClientPerHour: variables.SIGN_IN_CODES_PER_CLIENT_PER_HOUR,
  operatorName: variables.OPERATOR_NAME ?? variables.PUBLIC_URL.hostname,
  operatorContact: variables.OPERATOR_CONTACT ?? variables.MAIL_FROM,
  appStoreUrl: variables.APP_STORE_URL,
  playStoreUrl: variables.PLAY_STORE_URL,
  iosAppIds: variables.IOS_APP_IDS,
  androidPackage: variables.ANDROID_PACKAGE,
  androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
}));

export type Configuration = z.output<typeof configurationSchema>;

/** The error names each missing or invalid variable, and no value. */
function parseEnvironment<T>(
  schema: z.ZodType<T>,
  environment: Environment
): T {
  const variables = Object.fromEntries(
    VARIABLE_NAMES.map((name) => [name, environment[name]?.trim() || undefined])
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name] === undefined
      ? `${name} is missing`
      : `${name} is invalid: ${message}`;
  });
  throw new ConfigurationError([...new Set(lines)].join('\n'));
}

export function readConfiguration(environment: Environment): Configuration {
  return parseEnvironment(configurationSchema, environment);
}

/** For operator commands, which need no other variable. */
export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseVariablesSchema, environment).DATABASE_URL;
}
