import { readChart } from './charts';
import { decoded, SKIP, type Attributes, type ElementReader } from './element';
import { readFormula } from './formulas';
import { HIDDEN_CLASSES, isHidden } from './hidden';
import { MEANINGFUL_STYLE, rulesOfStyle } from './inlineStyles';
import { direction } from './prose';
import { CLASS_RULES, TAG_RULES } from './rules';
import { Scope, type Opener, type Rule } from './scope';
import { part } from './scripts';

type Verdict = readonly Rule[] | 'hidden';

const NO_RULES: readonly Rule[] = [];

/** Parsoid numbers every element ("mwAQ"), and only the dropped back links lead to a mark. */
const isLinkTarget = (id: string): boolean => !id.startsWith('mw') && !id.startsWith('cite_ref');

function classVerdict(classes: string): Verdict {
  const names = classes.split(/\s+/);
  if (names.some((name) => HIDDEN_CLASSES.has(name))) return 'hidden';

  return [...new Set(names.flatMap((name) => CLASS_RULES.get(name) ?? NO_RULES))];
}

/** Finds the rules of each element of one page. An element without any keeps its text. */
export class Rulebook implements Opener {
  /** A page repeats a few hundred class and style attributes many thousands of times. */
  private readonly verdicts = new Map<string, Verdict>();
  private readonly styles = new Map<string, readonly Rule[]>();

  open(parent: Scope, name: string, attributes: Attributes): ElementReader {
    const rules = this.rulesFor(name, attributes);
    const around = parent.within?.kind;
    if (rules === 'hidden' || isHidden(name, attributes, around === 'fold')) return SKIP;
    if (name === 'math') return readFormula(parent, attributes);
    if (name === 'svg') return readChart(parent, attributes);

    const scope = rules.length === 0 && around !== 'tiers' ? parent : new Scope(parent);
    if (around === 'tiers' && name === 'span') part(scope, attributes, name);
    for (const rule of rules) rule(scope, attributes, name);

    const { id } = attributes;
    if (id && isLinkTarget(id)) parent.draft.addAnchor(decoded(id));
    return scope;
  }

  private rulesFor(name: string, attributes: Attributes): Verdict {
    const ofClass = attributes.class ? this.ofClass(attributes.class) : NO_RULES;
    if (ofClass === 'hidden') return 'hidden';

    const ofTag = TAG_RULES.get(name) ?? NO_RULES;
    const named = ofClass.length === 0 ? ofTag : ofClass.concat(ofTag);
    const { style, dir } = attributes;
    const rules =
      style && MEANINGFUL_STYLE.test(style) ? named.concat(this.ofStyle(name, style)) : named;
    return dir ? [direction, ...rules] : rules;
  }

  private ofStyle(name: string, style: string): readonly Rule[] {
    const key = `${name} ${style}`;
    let rules = this.styles.get(key);
    if (!rules) {
      rules = rulesOfStyle(name, style);
      this.styles.set(key, rules);
    }
    return rules;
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
