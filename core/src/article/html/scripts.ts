import { isSingleTerm, type Script } from '../../formula/scripts';
import { plain } from '../flatten';
import type { RichText } from '../model';
import { plainForm } from '../plainForm';
import { plainText } from '../text';
import type { Rule, Scope } from './scope';

const DIGITS = /^\d+$/;
const TERM_END = /[\p{L}\p{N}]/u;
/** What a fraction's template writes around its parts, for screen readers and to keep it whole. */
const FRACTION_SIGNS = /^\u2060|[\s\u200b\u2060+/⁄]{1,8}$/g;

function inScript(runs: RichText, script: Script | undefined): RichText {
  if (!script) return runs;
  return runs.map((run) =>
    run.kind === 'text' ? { ...run, style: { ...run.style, script } } : run,
  );
}

function asTerm(runs: RichText): RichText {
  return isSingleTerm(plainForm(runs)) ? runs : [plain('('), ...runs, plain(')')];
}

/** Text has one level above it and one below, so a script within a script takes its plain form. */
export function script(level: Script): Rule {
  return (scope) => {
    const around = scope.style;
    scope.style = { ...around, script: level };
    if (!around.script) return;

    scope.rewrite((runs) =>
      runs.some((run) => run.kind !== 'text' || run.style.link !== around.link)
        ? runs
        : [{ kind: 'text', text: plainForm(runs), style: around }],
    );
  };
}

/** The bar of a root says how far the root reaches, and brackets say that more plainly. */
export const overline: Rule = (scope) => {
  if (scope.flow.lastRun?.text.endsWith('√')) scope.rewrite(asTerm);
  else scope.style = { ...scope.style, bar: true };
};

/** One of the texts that a fraction or a stack sets over each other. */
export const part: Rule = (scope) => {
  const { within } = scope;
  if (within?.kind !== 'fraction' && within?.kind !== 'tiers') return;

  scope.within = null;
  scope.rewrite((runs) => {
    within.parts.push(runs);
    return [];
  });
};

const stacked = (above: RichText, below: RichText): RichText => [
  ...inScript(below, 'sub'),
  ...inScript(above, 'sup'),
];

/** Two scripts with a line break between them, as an ion's charge over its count. */
export function stack(alone: Script | undefined): Rule {
  return (scope) => {
    if (scope.within?.kind === 'fraction') return;

    // With a style of its own, its text does not join the run of the break.
    scope.style = { ...scope.style };
    scope.rewrite((runs) => {
      const cut = runs.findIndex((run) => run.text === '\n');
      if (cut >= 0) return stacked(runs.slice(0, cut), runs.slice(cut + 1));

      const isTagged = runs.some((run) => run.kind === 'text' && run.style.script);
      return isTagged ? runs : inScript(runs, alone);
    });
  };
}

/** Two scripts in an element each. */
export const tiers: Rule = (scope) => {
  const parts: RichText[] = [];
  scope.within = { kind: 'tiers', parts };
  scope.rewrite((runs) => [...runs, ...stacked(parts[0] ?? [], parts.slice(1).flat())]);
};

function fractionOf(whole: string, above: RichText, below: RichText, scope: Scope): RichText {
  const isSmall = !scope.style.script && [above, below].every((r) => DIGITS.test(plainForm(r)));
  if (isSmall) {
    return [plain(whole), ...inScript(above, 'sup'), plain('⁄'), ...inScript(below, 'sub')];
  }
  return [plain(whole.replace(/\d$/, '$& ')), ...asTerm(above), plain('/'), ...asTerm(below)];
}

/** "1¹⁄₂" where both parts are plain numbers, and otherwise on the line: "3¹²/2¹⁹", "(a + b)/2". */
export const fraction: Rule = (scope) => {
  const { flow } = scope;
  const level = scope.style.script;
  const parts: RichText[] = [];

  scope.within = { kind: 'fraction', parts };
  if (!level) {
    if (TERM_END.test(flow.lastRun?.text.slice(-1) ?? '')) flow.separateTerms();
    scope.onClose(() => flow.separateTerms());
  }

  scope.rewrite((runs) => {
    const [above, ...below] = parts;
    if (!above || below.length === 0) return [...parts.flat(), ...runs];

    const whole = plainText(runs).replace(FRACTION_SIGNS, '');
    return inScript(fractionOf(whole, above, below.flat(), scope), level);
  });
};

/** A reading that the page sets over its characters follows them in brackets. */
export const rubyText: Rule = (scope) => {
  scope.style = { ...scope.style, small: true };
  scope.rewrite((runs) => (runs.length > 0 ? [plain('('), ...runs, plain(')')] : runs));
};
