import type { Attributes } from './element';
import { HIDDEN_CLASSES } from './hidden';
import { direction, legendSquare, stack } from './prose';
import { CLASS_RULES, TAG_RULES } from './rules';
import type { Rule } from './scope';

type Verdict = readonly Rule[] | 'hidden';

const NO_RULES: readonly Rule[] = [];
const STYLED_SPAN = [stack, legendSquare];

function classVerdict(classes: string): Verdict {
  const names = classes.split(/\s+/);
  if (names.some((name) => HIDDEN_CLASSES.has(name))) return 'hidden';

  return [...new Set(names.flatMap((name) => CLASS_RULES.get(name) ?? NO_RULES))];
}

/** Finds the rules of each element of one page. An element without any keeps its text. */
export class Rulebook {
  /** A page repeats a few hundred class attributes many thousands of times. */
  private readonly verdicts = new Map<string, Verdict>();

  rulesFor(name: string, attributes: Attributes): Verdict {
    const ofClass = attributes.class ? this.ofClass(attributes.class) : NO_RULES;
    if (ofClass === 'hidden') return 'hidden';

    const ofTag =
      name === 'span' && attributes.style ? STYLED_SPAN : (TAG_RULES.get(name) ?? NO_RULES);
    const rules = ofClass.length === 0 ? ofTag : ofClass.concat(ofTag);
    return attributes.dir ? [direction, ...rules] : rules;
  }

  private ofClass(classes: string): Verdict {
    let verdict = this.verdicts.get(classes);
    if (!verdict) {
      verdict = classVerdict(classes);
      this.verdicts.set(classes, verdict);
    }
    return verdict;
  }
}
