import { isIP } from 'node:net';
import { array, number, object, string, type InferType } from 'yup';
import { isPostgresUrl } from './db/openDatabase';

export const DEFAULT_CODES_PER_IP_HOUR = 100;

const SECRET_RULE =
  'AUTH_SECRET must be at least 32 random characters. Make one with: openssl rand -hex 32';
const SMTP_RULE =
  'SMTP_URL must be an address such as smtps://user:password@mail.example.com, with the user and password percent-encoded';
const FROM_RULE = 'MAIL_FROM must be a sender such as "Learning Feed <sign-in@example.com>"';
const PORT_RULE = 'PORT must be a whole number from 0 to 65535';
const CODES_RULE = 'CODES_PER_IP_HOUR must be a whole number above 0';
const DATABASE_RULE = 'DATABASE_URL must be a postgres:// address or the path of an SQLite file';
const PROXY_RULE = 'TRUST_PROXY must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8';
const ORIGIN_RULE = 'CORS_ORIGINS must list origins without a path, such as https://example.com';

function isStrong(secret: string): boolean {
  const repeatsItself = /(.{8}).*\1/.test(secret);
  return secret.length >= 32 && !repeatsItself;
}

function isSmtpUrl(url: string): boolean {
  if (!/^smtps?:\/\//.test(url) || !URL.canParse(url)) return false;

  // A bare / ? or # in a password ends the host early, and mail would go to some other machine.
  const { hostname, pathname, search, hash } = new URL(url);
  return hostname !== '' && !`${pathname}${search}${hash}`.includes('@');
}

// Anything else with a scheme is a slip, and `:memory:` would lose every account at a restart.
const isDatabaseUrl = (url: string): boolean => isPostgresUrl(url) || !/^([\w+]{2,})?:/.test(url);

function isRange(range: string): boolean {
  const [, address = '', bits = 1] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  return isIP(address) !== 0 && Number(bits) <= (isIP(address) === 4 ? 32 : 128);
}

const isOrigin = (url: string): boolean => URL.canParse(url) && new URL(url).origin === url;

const list = array(string().defined())
  .transform((_, text: string) => text.split(/[\s,]+/).filter(Boolean))
  .default([]);

const configSchema = object({
  AUTH_SECRET: string().default('').test('strong', SECRET_RULE, isStrong),
  SMTP_URL: string().default('').test('smtp', SMTP_RULE, isSmtpUrl),
  MAIL_FROM: string().default('').matches(/\S@\S/, FROM_RULE),
  DATABASE_URL: string()
    .default('data/learning-feed.sqlite')
    .test('database', DATABASE_RULE, isDatabaseUrl),
  HOST: string().default('127.0.0.1'),
  PORT: number()
    .typeError(PORT_RULE)
    .integer(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(3000),
  TRUST_PROXY: list.test('ranges', PROXY_RULE, (ranges) => ranges.every(isRange)),
  CORS_ORIGINS: list.test('origins', ORIGIN_RULE, (origins) => origins.every(isOrigin)),
  CODES_PER_IP_HOUR: number()
    .typeError(CODES_RULE)
    .integer(CODES_RULE)
    .positive(CODES_RULE)
    .default(DEFAULT_CODES_PER_IP_HOUR),
});

type Environment = Record<string, string | undefined>;

/** A setting left blank, as in `.env.example`, is not set. */
function filledIn(environment: Environment): Environment {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Throws a `ValidationError` that names every wrong setting and quotes none. */
export function readConfig(environment: Environment): InferType<typeof configSchema> {
  return configSchema.validateSync(filledIn(environment), {
    abortEarly: false,
    stripUnknown: true,
  });
}

/** Backup and restore need no other setting. */
export function readDatabaseUrl(environment: Environment): string {
  return configSchema.pick(['DATABASE_URL']).validateSync(filledIn(environment)).DATABASE_URL;
}
