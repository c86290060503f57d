import { afterTest } from '../../test/forTest';
import { startInbox } from '../../test/inbox';
import { smtpMailer } from './mailer';

const LOGIN = { username: 'sign-in+feed@example.com', password: 'p@ss:/?#[]%41 &+ş' };
/** 127.0.0.1, under a name that the mailer takes for another machine's. */
const ELSEWHERE = '[::ffff:127.0.0.1]';

/** The inbox has smtp-server's own certificate, which nobody trusts. */
async function deliver(scheme: string, host: string, { query = '', offersTls = true } = {}) {
  const logins: object[] = [];
  const inbox = await startInbox(undefined, {
    secure: scheme === 'smtps',
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    allowInsecureAuth: true,
    logger: false,
    onAuth({ username, password }, { secure }, accept) {
      logins.push({ username, password, secure });
      accept(null, { user: username });
    },
  });
  afterTest(inbox.close);

  const login = Object.values(LOGIN).map(encodeURIComponent).join(':');
  const url = `${scheme}://${login}@${host}:${new URL(inbox.url).port}${query}`;
  const failure = await smtpMailer(url, 'sign-in@example.com')
    .sendCode('reader@example.com', '031742', 'en')
    .catch(String);
  return { failure, logins, code: inbox.codeFor('reader@example.com') };
}

const DELIVERED = { logins: [{ ...LOGIN, secure: true }], code: '031742' };
const refused = (why: RegExp) => ({ logins: [], failure: expect.stringMatching(why) });

describe.each(['smtps', 'smtp'])('over %s', (scheme) => {
  test('a password of any signs arrives whole and encrypted', async () => {
    const query = '?tls.rejectUnauthorized=false';
    expect(await deliver(scheme, ELSEWHERE, { query })).toEqual(DELIVERED);
  });

  test('an untrusted certificate gets neither password nor code', async () => {
    expect(await deliver(scheme, ELSEWHERE)).toEqual(refused(/certificate/));
  });
});

test('another machine that offers no TLS gets neither password nor code', async () => {
  expect(await deliver('smtp', ELSEWHERE, { offersTls: false })).toEqual(refused(/STARTTLS/));
});

test('a relay on this machine may have a certificate of its own making', async () => {
  expect(await deliver('smtp', '127.0.0.1')).toEqual(DELIVERED);
});
