import { replyAssumptions } from './replyAssumptions';

test('an ignored parameter, a plain extract and a missing review state each fail', async () => {
  const reply = {
    warnings: { query: { warnings: 'Unrecognized value for parameter "prop": flagged' } },
    query: { pages: [{ length: 9000, extract: 'Plain text.' }] },
  };
  const checks = replyAssumptions('tr', [JSON.stringify(reply)]).map(([, check]) => check());

  expect(await Promise.all(checks)).toEqual([
    { holds: false, seen: 'Unrecognized value for parameter "prop": flagged' },
    { holds: false, seen: '0 of 1 pages' },
    { holds: false, seen: '0 of 1 pages' },
  ]);
});
