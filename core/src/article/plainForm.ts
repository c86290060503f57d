import { barred, inPlainScript, struck, type Script } from '../formula/scripts';
import type { RichText, Run } from './model';

const ORDINAL = /^\d(st|nd|rd|th)$/;
/** "[citation needed]", a page number after a footnote mark, or a lone sign such as "®". */
const REMARK = /^\s*([[:]|[^\p{L}\p{N}+−–-]*$)/u;

function scriptOf(run: Run | undefined): Script | undefined {
  return run?.kind === 'text' && run.style.link?.kind !== 'reference'
    ? run.style.script
    : undefined;
}

function withLines(run: Run): string {
  if (run.kind === 'omission') return `[${run.what}: on the original page]`;
  if (run.kind !== 'text') return run.text;

  const text = run.style.bar ? barred(run.text) : run.text;
  return run.style.strike ? struck(text) : text;
}

function scripted(text: string, script: Script, before: string, next = ''): string {
  // A remark may follow an exponent at once: "m2[citation needed]".
  const bracket = text.indexOf('[');
  if (bracket > 0) return scripted(text.slice(0, bracket), script, before) + text.slice(bracket);

  const isOrdinal = script === 'sup' && ORDINAL.test(before.slice(-1) + text);
  return isOrdinal || REMARK.test(text) ? text : inPlainScript(text, script, next);
}

/** A text that means the same without its styles: "SO₄²⁻", "e^(iπ)", "0.16̅". */
export function plainForm(runs: RichText): string {
  let done = '';
  let phrase = '';

  runs.forEach((run, index) => {
    const script = scriptOf(run);
    phrase += withLines(run);
    if (script && script === scriptOf(runs[index + 1])) return;

    done += script ? scripted(phrase, script, done, runs[index + 1]?.text) : phrase;
    phrase = '';
  });
  return done;
}
