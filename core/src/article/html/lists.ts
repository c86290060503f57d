import { BLOCK_LIMITS } from '../limits';
import type { List, Numbering } from './containers';
import { decoded, type Attributes } from './element';
import type { Rule, Scope } from './scope';

const BULLETS = '•◦▪';
const LIST_STYLE = /list-style(?:-type)?\s*:\s*([a-z-]+)/;
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

// Lists that outrun the letters or the short numerals go on in digits.
const letter: Numbering = (number) => 'abcdefghijklmnopqrstuvwxyz'[number - 1] ?? String(number);
const roman: Numbering = (number) =>
  number > 0 && number < 40 ? 'x'.repeat(number / 10) + ROMAN_UNITS[number % 10] : String(number);

function numberingOf(type: string | undefined): Numbering {
  switch (type) {
    case 'a':
    case 'lower-alpha':
      return letter;
    case 'A':
    case 'upper-alpha':
      return (number) => letter(number).toUpperCase();
    case 'i':
    case 'lower-roman':
      return roman;
    case 'I':
    case 'upper-roman':
      return (number) => roman(number).toUpperCase();
    default:
      return String;
  }
}

function integerOr(fallback: number, value = ''): number {
  const number = Number.parseInt(value, 10);
  return Number.isSafeInteger(number) ? number : fallback;
}

function nextMarker({ list, place, draft }: Scope, { id, value }: Attributes): string | null {
  if (!list.numbering) {
    const bullet = BULLETS.charAt(Math.max(place.depth - 1, 0) % BULLETS.length);
    return list.layout === 'marked' ? bullet : null;
  }

  const number = integerOr(list.next, value);
  list.next = number + 1;

  // Style sheets number the notes, by letter or by group. The marks in the text spell that out.
  const mark = place.reference ? draft.marks.get(decoded(id)) : undefined;
  const label = mark?.startsWith('[') && mark.endsWith(']') ? mark.slice(1, -1) : null;
  return `${label ?? list.numbering(number)}.`;
}

function indent(scope: Scope): void {
  scope.standApart();
  scope.place = { ...scope.place, depth: Math.min(scope.place.depth + 1, BLOCK_LIMITS.depth) };
}

/** In an inline list, entries share a line and the rule is not needed. */
function entry(rule: Rule): Rule {
  return (scope, attributes, name) => {
    if (scope.list.layout === 'inline') scope.flow.separate(' · ');
    else rule(scope, attributes, name);
  };
}

export function listLayout(layout: List['layout']): Rule {
  return (scope) => {
    scope.list = { ...scope.list, layout };
  };
}

export const list: Rule = (scope, { style, type, start }, name) => {
  if (scope.list.layout === 'inline') return scope.onClose(() => scope.text(' '));

  const listStyle = style?.match(LIST_STYLE)?.[1] ?? type;
  const unmarked = listStyle === 'none';

  indent(scope);
  scope.list = {
    layout: unmarked ? 'unmarked' : scope.list.layout,
    numbering: name === 'ol' && !unmarked ? numberingOf(listStyle) : null,
    next: integerOr(1, start),
  };
};

export const item = entry((scope, attributes) => {
  const { flow, draft } = scope;

  scope.onClose(() => {
    // An empty item passes nothing on: a mark must never open the source after its own.
    if (flow.marker !== null) draft.takeAnchors();
    flow.marker = null;
  });
  scope.standApart();
  scope.kind = 'item';
  flow.marker = nextMarker(scope, attributes);
});

export const term = entry((scope) => {
  scope.standApart();
  scope.kind = 'term';
});

export const definition = entry((scope) => {
  indent(scope);
  scope.kind = 'item';
});
