import type { Sentence, Subject } from '../../factRules';
import { PERSONAL } from './references';
import { damage } from './unfit';

/** Nouns that, after a bare "the", mean one that an earlier sentence named. */
const ONE_IN_PARTICULAR =
  /\b[Tt]he (?:(?<=[IO]n the )(?:first|second|last) )?(film|book|novel|album|song|series|show|play|role|band|group|team|club|company|party|war|battle|conflict|campaign|treaty|project|program(?:me)?|mission|expedition|theory|movement|event|award|prize|title|tournament|competition|office|post|position|city|town|island|river|site|building|temple|ship|dynasty|empire|kingdom|period|era|process|method|system|disease|species|genus|family|school|university|match|area|region|pandemic|experiment|invasion|revolt|siege|attack|coup|discovery|technique|couple|pair|brothers|sisters|colony|province|rebellion|crisis|incident|poem|painting|opera|single|character|study|report)\b(?! (?:of|that|which|in which|[A-Z"“]))/g;

const DEMONSTRATIVE = /\b(?:this|these)\b(?! day)(?: ([a-z]+))?/gi;

/** On a person's card, a "there" that follows no place's name. */
const THERE = /^(?:(?! (?:in|to|at) [A-Z]).)* there\b(?! (?:is|are|was|were|has|have|had) )/;

function namesUnknown(sentence: string, subject: Subject): boolean {
  return [...sentence.matchAll(ONE_IN_PARTICULAR)].some(
    ({ 1: noun = '', index }) =>
      !subject.isKnown(noun) && !sentence.slice(0, index).toLowerCase().includes(noun),
  );
}

/** "He wrote it…" on a person's card, or "It was his last…" where no one has been named. */
function hasLoosePronoun(sentence: string, subject: Subject): boolean {
  if (subject.isPerson) return /^(?:[^ ,]+ ){1,3}(?:its?|they|them) /.test(sentence);

  const at = sentence.search(PERSONAL);
  return at >= 0 && !/ [A-Z]/.test(sentence.slice(0, at)) && !/ by |'s /.test(subject.hook);
}

/** "This organ…" is the heart itself on its card, and any other "this" is not on the card. */
function hasLooseDemonstrative(sentence: string, subject: Subject, previous: Sentence): boolean {
  return [...sentence.matchAll(DEMONSTRATIVE)].some(
    ({ 1: noun, index }) =>
      noun === undefined ||
      !(
        sentence.slice(0, index).includes(noun) ||
        (previous.role === 'topic' && subject.isKind(noun))
      ),
  );
}

export function pointsElsewhere(sentence: string, subject: Subject, previous: Sentence): boolean {
  return (
    damage.test(sentence) ||
    (subject.isPerson && THERE.test(sentence)) ||
    namesUnknown(sentence, subject) ||
    hasLoosePronoun(sentence, subject) ||
    hasLooseDemonstrative(sentence, subject, previous)
  );
}
