import { join } from 'node:path';
import { recordedFolder } from '../wikipedia/test/recordedFolder';
import { readOptions } from './options';

const typedIn = recordedFolder({ 'mine/leads/en.jsonl': '' });
const read = (line: string, env = {}) =>
  readOptions(line.split(' ').filter(Boolean), { INIT_CWD: typedIn, ...env });

test('the bare command asks for live Wikipedia, and listens on loopback', () => {
  expect(read('')).toEqual({
    source: { kind: 'live', site: 'https://{lang}.wikipedia.org' },
    host: '127.0.0.1',
    port: 5173,
    phone: false,
  });
});

test('a folder is found from where the command was typed', () => {
  expect(read('--content mine/ --port=8000')).toMatchObject({
    source: { path: join(typedIn, 'mine') },
    port: 8000,
  });
});

test('a pasted address is tidied', () => {
  expect(read('', { WIKIPEDIA_URL: ' http://127.0.0.1:9/{lang}/ ' })).toMatchObject({
    source: { site: 'http://127.0.0.1:9/{lang}' },
  });
});

test('help is given even beside a bad value', () => {
  expect(read('--port x --help')).toBe('help');
});

test.each([
  ['--smaple', {}, /Unknown option '--smaple'.*Usage/s],
  ['--content', {}, /--content.*missing/],
  ['--content nowhere', {}, /no folder at .*nowhere/],
  ['--content mine/leads/en.jsonl', {}, /no folder at/],
  ['--sample --content mine', {}, /not both/],
  ['--port 80.5', {}, /whole number/],
  ['--port 65534', {}, /from 1 to 65533/],
  ['--host 0.0.0.0', {}, /one IP address/],
  ['', { WIKIPEDIA_URL: 'http://127.0.0.1:9' }, /with \{lang\}/],
  ['', { npm_config_sample: 'true' }, /Put "--" before/],
])('"%s" with %j is refused with its cause', (line, env, message) => {
  expect(() => read(line, env)).toThrow(message);
});
