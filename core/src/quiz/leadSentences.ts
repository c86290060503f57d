import type { Card } from '../model/card';
import { withoutAsides } from '../text/asides';
import { endsWithStop, sentencesOf } from '../text/sentences';

/** The whole sentences of a card's lead, without the asides that hold other spellings and dates. */
export function leadSentences({ lead, lang, title }: Card): string[] {
  return lead
    .split('\n')
    .flatMap((paragraph) => sentencesOf(withoutAsides(paragraph, title), lang))
    .filter(endsWithStop);
}
