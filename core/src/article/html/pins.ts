import { plainText } from '../text';
import type { Rule } from './scope';

export const PIN_COLOUR = '#dd0000';
/** More would cover the map, and take long to draw. Their names still follow it. */
const MOST_PINS = 100;

/** Its first picture is the map on which later elements are placed. */
export const overlay: Rule = (scope) => {
  const isFree = !scope.within || scope.within.kind === 'fold' || scope.within.kind === 'overlay';
  if (isFree) scope.within = { kind: 'overlay', picture: null };
};

/** `x` and `y` are shares of the map. The pin's words also stay in the text, with their links. */
export function pin(x: number, y: number): Rule {
  return (scope) => {
    const picture = scope.within?.kind === 'overlay' ? scope.within.picture : null;
    if (!picture || Math.min(x, y) < 0 || Math.max(x, y) > 1) return;

    scope.within = { kind: 'pin' };
    scope.rewrite((runs) => {
      const words = runs.filter((run) => run.kind === 'text' && run.text !== '\n');
      const mark = runs.find((run) => run.kind !== 'text');
      const colour = mark?.kind === 'key' ? mark.colours[0] : mark && PIN_COLOUR;

      const pins = (picture.pins ??= []);
      if (pins.length < MOST_PINS) {
        pins.push({ x, y, colour: colour ?? null, label: plainText(words).trim() });
      }
      return words;
    }, ' · ');
  };
}
