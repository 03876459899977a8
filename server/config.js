import {createPrivateKey, X509Certificate} from 'node:crypto';
import fs from 'node:fs';
import * as z from 'zod';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopbackUrl = url =>
  LOOPBACK_HOSTNAMES.includes(new URL(url).hostname);

const getMailboxAddress = mailbox => mailbox.match(/<(.+)>$/)?.[1] ?? mailbox;

const createListSchema = itemSchema =>
  z
    .string()
    .transform(text => text.split(',').map(item => item.trim()))
    .pipe(z.array(itemSchema));

/** Parses a path to `parseContent(bytes)`. The message never quotes the file, which is secret. */
const createFileSchema = (description, parseContent) =>
  z.string().transform((filePath, context) => {
    try {
      return parseContent(fs.readFileSync(filePath));
    } catch {
      context.addIssue(`Expected the path of ${description}`);
      return z.NEVER;
    }
  });

const publicUrlSchema = z
  .url({protocol: /^https?$/})
  .transform(text => new URL(text))
  .refine(url => url.href === `${url.origin}/`, 'Expected an origin, no path')
  .refine(
    url => url.protocol === 'https:' || isLoopbackUrl(url),
    'Expected https, which the web client needs for its storage',
  )
  .transform(url => url.origin);

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z.string().refine(createPrivateKey),
});

const DATABASE_VARIABLES = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
};

const SERVER_VARIABLES = {
  ...DATABASE_VARIABLES,
  AUTH_SECRET: z.string().min(MIN_SECRET_LENGTH),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z
    .string()
    .refine(
      mailbox => z.regexes.html5Email.test(getMailboxAddress(mailbox)),
      'Expected "address" or "Name <address>"',
    ),
  SUPPORT_EMAIL: z.email().optional(),
  PUBLIC_URL: publicUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: createListSchema(
    z.union(
      [
        z.ipv4(),
        z.ipv6(),
        z.cidrv4(),
        z.cidrv6(),
        z.enum(['loopback', 'uniquelocal']),
      ],
      'Expected an IP address, a CIDR range, "loopback" or "uniquelocal"',
    ),
  ).default(['loopback']),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  EXPO_PUBLIC_SENTRY_DSN: z.url({protocol: /^https?$/}).optional(),
};

const APPLE_VARIABLES = {
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z.string().regex(/^\d+$/, 'Expected digits').transform(Number),
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: createFileSchema('a .p8 private key', bytes =>
    createPrivateKey(bytes).export({type: 'pkcs8', format: 'pem'}),
  ),
  APPLE_ROOT_CERTIFICATE_FILES: createListSchema(
    createFileSchema('a certificate', bytes => new X509Certificate(bytes).raw),
  ),
};

const GOOGLE_VARIABLES = {
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
    'a service account key in JSON',
    bytes => serviceAccountSchema.parse(JSON.parse(bytes)),
  ),
  GOOGLE_PUSH_ACCOUNT_EMAIL: z.email(),
};

/** Lists every invalid variable by name, without its value. */
export class ConfigError extends Error {
  name = 'ConfigError';
}

function parseVariables(shape, environment) {
  const {success, data, error} = z
    .object(shape)
    .safeParse(
      Object.fromEntries(
        Object.entries(environment).filter(([, value]) => value),
      ),
      {error: issue => (issue.input === undefined ? 'Required' : undefined)},
    );
  if (!success) {
    const lines = error.issues.map(
      ({path, message}) => `  ${path[0]}: ${message}`,
    );
    throw new ConfigError(
      ['Invalid configuration (see .env.example):', ...lines].join('\n'),
    );
  }
  return data;
}

const getDatabaseConfig = variables => ({
  databaseUrl: variables.DATABASE_URL,
  databasePoolSize: variables.DATABASE_POOL_SIZE,
});

export const readDatabaseConfig = environment =>
  getDatabaseConfig(parseVariables(DATABASE_VARIABLES, environment));

/** Validates `environment`. Setting one variable of a store makes all of that store's required. */
export function readConfig(environment) {
  const isConfigured = shape =>
    Object.keys(shape).some(name => environment[name]);
  const hasApple = isConfigured(APPLE_VARIABLES);
  const hasGoogle = isConfigured(GOOGLE_VARIABLES);
  const variables = parseVariables(
    {
      ...SERVER_VARIABLES,
      ...(hasApple && APPLE_VARIABLES),
      ...(hasGoogle && GOOGLE_VARIABLES),
    },
    environment,
  );
  const sentryDsn = variables.EXPO_PUBLIC_SENTRY_DSN;
  return {
    ...getDatabaseConfig(variables),
    authSecret: variables.AUTH_SECRET,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail:
      variables.SUPPORT_EMAIL ?? getMailboxAddress(variables.MAIL_FROM),
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    crashReportOrigin: sentryDsn && new URL(sentryDsn).origin,
    apple: hasApple && {
      bundleId: variables.APPLE_BUNDLE_ID,
      appId: variables.APPLE_APP_ID,
      issuerId: variables.APPLE_ISSUER_ID,
      keyId: variables.APPLE_KEY_ID,
      privateKey: variables.APPLE_PRIVATE_KEY_FILE,
      rootCertificates: variables.APPLE_ROOT_CERTIFICATE_FILES,
    },
    google: hasGoogle && {
      packageName: variables.GOOGLE_PACKAGE_NAME,
      serviceAccount: variables.GOOGLE_SERVICE_ACCOUNT_FILE,
      pushAccountEmail: variables.GOOGLE_PUSH_ACCOUNT_EMAIL,
      pushAudience: `${variables.PUBLIC_URL}/purchases/notifications/google`,
    },
  };
}
