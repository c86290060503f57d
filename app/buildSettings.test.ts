import { readBuildSettings } from './buildSettings.cjs';
import { version } from './package.json';

const CONTACT = 'feed@example.org';

test('the User-Agent names the app and the contact, and accounts are optional', () => {
  expect(readBuildSettings({ CONTACT })).toEqual({
    userAgent: `LearningFeed/${version} (feed@example.org)`,
    accountServer: null,
  });
});

test('pasted addresses are tidied, and the header is plain ASCII', () => {
  const pasted = {
    CONTACT: ' https://example.org/iletişim ',
    ACCOUNT_SERVER: 'HTTPS://Example.org/feed/',
  };

  expect(readBuildSettings(pasted)).toEqual({
    userAgent: `LearningFeed/${version} (https://example.org/ileti%C5%9Fim)`,
    accountServer: 'https://example.org/feed',
  });
});

test.each([
  [{}, 'CONTACT'],
  [{ CONTACT: 'the maintainer' }, 'CONTACT'],
  [{ CONTACT: `${CONTACT}\nCookie: a` }, 'CONTACT'],
  [{ CONTACT: 'https://user:password@example.org' }, 'CONTACT'],
  [{ CONTACT, ACCOUNT_SERVER: 'http://example.org' }, 'ACCOUNT_SERVER'],
  [{ CONTACT, ACCOUNT_SERVER: 'example.org' }, 'ACCOUNT_SERVER'],
  [{ CONTACT, ACCOUNT_SERVER: 'https://example.org/?a=b' }, 'ACCOUNT_SERVER'],
])('%j is refused, with what to set', (settings, name) => {
  expect(() => readBuildSettings(settings)).toThrow(`Set ${name} in app/.env`);
});
