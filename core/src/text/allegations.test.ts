import { cardFromLead } from '../../test/extracts';
import { isFit } from './fit';

it.each([
  ['en', 'Ann Lee (born 1950) is a Welsh poet and convicted fraudster.', false],
  ['en', 'Ann Lee is a Welsh poet who was accused of spying.', false],
  ['en', 'Ann Lee (1900–1970) was a Welsh poet who was accused of spying.', true],
  ['en', 'Ann Lee (born 1950) is a Welsh writer of crime fiction.', true],
  ['en', 'Fraud is a crime of deception.', true],
  ['tr', 'Ann Lee (d. 1950), dolandırıcılıktan hüküm giyen Galli şairdir.', false],
  ['tr', 'Ann Lee (d. 1900, ö. 1970), casuslukla suçlanan Galli şairdir.', true],
])('keeps a living person defined by a charge out of the feed: %s %j', (lang, lead, fit) => {
  const card = cardFromLead(1, lead.startsWith('Ann') ? 'Ann Lee' : 'Fraud', lead, { lang });
  expect(isFit({ card, bytes: null, disambiguation: false })).toBe(fit);
});
