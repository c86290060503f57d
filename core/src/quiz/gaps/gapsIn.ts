import { lexiconOf } from '../lexicon';
import { namesIn, type Name } from '../subjects/names';
import { amountGaps } from './amounts';
import { framedNameGaps } from './framed';
import { isInList, isQuoted, type Gap, type Setting } from './gap';
import { headedNameGaps } from './headed';
import { keyWordGaps } from './keyWords';
import { listedNameGaps, termGaps } from './listed';
import { personGaps } from './people';
import { placeGaps } from './places';
import { yearGaps } from './years';

function nameGaps(setting: Setting, name: Name): Gap[] {
  const { sentence, card } = setting;
  const [gap] = [placeGaps, listedNameGaps, headedNameGaps, personGaps, framedNameGaps].flatMap(
    (find) => find(setting, name),
  );
  if (!gap || isQuoted(sentence, name)) return [];

  // In "Boston, Massachusetts", each place tells the other. A country leaves its cities open.
  const followsPlace = /\p{Lu}\S*, (?:\p{Ll}{1,3} )?$/u.test(sentence.slice(1, name.start));
  const [, next = ''] = /^, (\p{Lu}\p{L}+)/u.exec(sentence.slice(name.end)) ?? [];
  const isPlaced = gap.kind === 'place' && next !== '' && !lexiconOf(card.lang).countryOf.has(next);

  return followsPlace || isPlaced || isInList(setting, name) ? [] : [gap];
}

/** Who, where, when, how many and what: all that a sentence could be asked for. */
export function gapsIn(setting: Setting): Gap[] {
  return [
    ...namesIn(setting.sentence, setting.card.lang).flatMap((name) => nameGaps(setting, name)),
    ...yearGaps(setting),
    ...amountGaps(setting),
    ...termGaps(setting),
    ...keyWordGaps(setting),
  ];
}
