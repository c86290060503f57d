import type { TextKind, TextStyle } from '../model';
import { nameSet } from './element';
import type { Rule } from './scope';

const PHRASE_TAGS = nameSet('span bdi bdo a b i em q cite code sup');
const OFF_ITS_OWN_LINE = /display\s*:\s*inline|position\s*:\s*absolute|^top:/;

export const block: Rule = (scope) => scope.standApart();

export function blockOf(kind: TextKind): Rule {
  return (scope) => {
    scope.standApart();
    scope.kind = kind;
  };
}

export function styled(style: TextStyle): Rule {
  return (scope) => {
    scope.style = { ...scope.style, ...style };
  };
}

/** Templates also use `div` for parts of a line, and for the labels strewn over a diagram. */
export const division: Rule = (scope, { style }) => {
  if (style === undefined || !OFF_ITS_OWN_LINE.test(style)) return scope.standApart();

  scope.text(' ');
  scope.onClose(() => scope.text(' '));
};

export const heading: Rule = (scope, _attributes, name) => {
  scope.standApart();
  scope.kind = Math.max(2, Number(name[1]));
};

export const quotation: Rule = (scope) => {
  scope.standApart();
  scope.place = { ...scope.place, quoted: true };
};

export const inlineQuotation: Rule = (scope) => {
  scope.text('“');
  scope.onClose(() => scope.text('”'));
};

export const references: Rule = (scope) => {
  scope.place = { ...scope.place, reference: true, smallPrint: true };
};

export const citation: Rule = (scope) => {
  if (!scope.place.reference) scope.place = { ...scope.place, reference: true };
};

export const lineBreak: Rule = (scope) => {
  if (scope.kind === 'code') scope.text('\n');
  else scope.flow.separate('\n');
};

export const fold: Rule = (scope) => {
  scope.within = { kind: 'fold' };
};

export const direction: Rule = (scope, { dir }, name) => {
  if (dir !== 'ltr' && dir !== 'rtl') return;

  const against = dir !== scope.place.direction;
  if (PHRASE_TAGS.has(name)) scope.style = { ...scope.style, direction: against ? dir : undefined };
  else if (against) scope.place = { ...scope.place, direction: dir };
};
