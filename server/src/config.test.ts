import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { SETTINGS } from '../test/productionServer';
import { readConfig, readDatabaseUrl } from './config';

const example = parseEnv(readFileSync('.env.example', 'utf8'));

test('.env.example lists every setting at its default, and holds no usable secret', () => {
  const { PORT, ...required } = SETTINGS;

  expect(readConfig({ ...example, ...required })).toEqual(readConfig(required));
  expect(Object.keys(example).sort()).toEqual(Object.keys(readConfig(required)).sort());
  expect(() => readConfig({ ...required, AUTH_SECRET: example.AUTH_SECRET })).toThrow(
    'AUTH_SECRET',
  );
});

test.each([
  ['AUTH_SECRET', '4c1e9b7a0d35f862'],
  ['AUTH_SECRET', 'change-me-'.repeat(6)],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtps://user:first@second#third@mail.example.com'],
  ['SMTP_URL', 'smtps://user@example.com:12/34@mail.example.com'],
  ['MAIL_FROM', 'Nobody'],
  ['DATABASE_URL', 'mysql://user:hidden@example.com/feed'],
  ['DATABASE_URL', ':memory:'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TRUST_PROXY', '10.0.0.0/64'],
  ['CORS_ORIGINS', 'https://example.com/preview'],
  ['CODES_PER_IP_HOUR', '-5'],
])('%s=%s is refused by name, without quoting it', (name, value) => {
  const read = () => readConfig({ ...SETTINGS, [name]: value });

  expect(read).toThrow(new RegExp(`^${name} must`));
  expect(read).not.toThrow(value);
});

test('lists may be spaced as people write them', () => {
  const config = readConfig({ ...SETTINGS, TRUST_PROXY: ' 127.0.0.1, ::1 ,10.0.0.0/8,' });
  expect(config.TRUST_PROXY).toEqual(['127.0.0.1', '::1', '10.0.0.0/8']);
});

test('backup and restore need only the database', () => {
  expect(readDatabaseUrl({ DATABASE_URL: 'C:\\feed.sqlite' })).toBe('C:\\feed.sqlite');
});
