import { reaching } from '../../app/test/fakeServices';
import { endlessContent } from '../../dev/wikipedia/endless/endlessContent';
import { landscapeFile } from '../../dev/wikipedia/endless/landscapes';
import { sampleContent } from '../../dev/wikipedia/sample/sampleContent';
import { startStandIn } from '../../dev/wikipedia/standIn';
import { SECTION_REDIRECT } from './assumptions';
import { KEPT_OUT } from './guardAssumptions';
import { report } from './report';
import { SHARED_SUBJECT } from './searchAssumptions';

const MEDICINE = 'medicine-and-health';

test('it names the assumptions that a site breaks, and no others', async () => {
  const [endless, sample] = [endlessContent(), sampleContent()];
  const wiki = await startStandIn({
    content: {
      ...endless,
      pages: (lang) => [...endless.pages(lang), ...sample.pages(lang)],
      file: (name) => ({ ...landscapeFile(name), listed: name === 'Shock.jpg' }),
    },
  });
  wiki.behave({ fault: 'missing', match: /tr\/api\/rest_v1\/(feed|page\/mobile-html)/ });
  wiki.addPage('en', {
    title: 'Policy',
    lead: 'A policy is a rule.',
    redirects: [SECTION_REDIRECT],
    redirectSections: { [SECTION_REDIRECT]: 'Due weight' },
  });
  for (const [lang, title] of Object.entries(SHARED_SUBJECT))
    wiki.addPage(lang, { title, lead: `${title}: 5137 m.`, otherTitles: SHARED_SUBJECT });
  wiki.addPage('en', { title: KEPT_OUT.en[0], lead: 'An illness.', topics: ['biology', MEDICINE] });
  wiki.addPage('en', { title: KEPT_OUT.en[1], lead: 'A genre.', topics: ['visual-arts'] });
  wiki.addPage('tr', { title: KEPT_OUT.tr[0], lead: 'Hastalık.', topics: ['biology', MEDICINE] });
  const lines = [];

  const broken = await report(reaching(wiki).wikipedia, (line) => lines.push(line));
  await wiki.close();

  expect(lines.filter((line) => !line.startsWith('holds'))).toEqual([
    'FAILS  en  Searches leave out unsafe subjects (let through: Nude (art))',
    'FAILS  tr  mobile-html gives a readable article (only Parsoid HTML)',
    "FAILS  tr  Today's article, events and lines come (Error: HTTP 404)",
    'FAILS  tr  Events come by their own route (Error: HTTP 404)',
  ]);
  expect(broken).toBe(4);
  expect(wiki.requests.length).toBeLessThan(110);
});
