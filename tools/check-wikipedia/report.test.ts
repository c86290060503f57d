import { reaching } from '../../app/test/fakeServices';
import { endlessContent } from '../../dev/wikipedia/endless/endlessContent';
import { startStandIn } from '../../dev/wikipedia/standIn';
import { SECTION_REDIRECT } from './assumptions';
import { report } from './report';
import { SHARED_SUBJECT } from './searchAssumptions';

test('it names the assumptions that a site breaks, and no others', async () => {
  const wiki = await startStandIn({ content: endlessContent() });
  wiki.behave({ fault: 'missing', match: /tr\/api\/rest_v1\/(feed|page\/mobile-html)/ });
  wiki.addPage('en', {
    title: 'Policy',
    lead: 'A policy is a rule.',
    redirects: [SECTION_REDIRECT],
    redirectSections: { [SECTION_REDIRECT]: 'Due weight' },
  });
  for (const [lang, title] of Object.entries(SHARED_SUBJECT))
    wiki.addPage(lang, { title, lead: `${title}: 5137 m.`, otherTitles: SHARED_SUBJECT });
  const lines = [];

  const broken = await report(reaching(wiki).wikipedia, (line) => lines.push(line));
  await wiki.close();

  expect(lines.filter((line) => !line.startsWith('holds'))).toEqual([
    'FAILS  tr  mobile-html gives a readable article (only Parsoid HTML)',
    "FAILS  tr  Today's article, events and lines come (Error: HTTP 404)",
    'FAILS  tr  Events come by their own route (Error: HTTP 404)',
  ]);
  expect(broken).toBe(3);
  expect(wiki.requests.length).toBeLessThan(90);
});
