import { layoutText, tidy, tokenText } from '../../formula/plainForm';
import { BLOCK_LIMITS } from '../limits';
import { decoded, nameSet, SKIP, type Attributes, type ElementReader } from './element';
import type { Scope } from './scope';

type OnRead = (mathml: string, text: string) => void;

const TOKENS = nameSet('mi mn mo ms mtext');
/** These hold source code, such as the formula's TeX. */
const SOURCES = nameSet('annotation annotation-xml merror script style');

/** What shapes a formula. Its TeX, links, styles and colours, which suit one theme, are left out. */
const KEPT_ATTRIBUTES = nameSet(
  'class data-mjx-texclass data-mjx-variant data-mjx-alternate',
  'display displaystyle scriptlevel mathvariant mathsize',
  'form fence separator stretchy symmetric largeop movablelimits minsize maxsize lspace rspace',
  'accent accentunder linethickness bevelled notation open close separators',
  'width height depth voffset align columnalign columnspacing columnlines rowalign rowspacing',
  'rowlines frame',
);

/** By number, since MathJax would have to load a table even for "&apos;". */
const escaped = (text: string): string =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);

/** Rewrites one MathML element in two forms: as clean MathML, and as a line of text. */
class MathReader implements ElementReader {
  private readonly name: string;
  private readonly attributes: Attributes;
  private readonly onRead: OnRead;
  private readonly parts: string[] = [];
  private children = '';
  private characters = '';

  constructor(name: string, attributes: Attributes, onRead: OnRead) {
    this.name = name;
    this.attributes = attributes;
    this.onRead = onRead;
  }

  open(name: string, attributes: Attributes): ElementReader {
    if (SOURCES.has(name)) return SKIP;
    if (TOKENS.has(this.name)) return this;

    return new MathReader(name, attributes, (mathml, text) => {
      this.children += mathml;
      this.parts.push(text);
    });
  }

  text(text: string): void {
    if (TOKENS.has(this.name)) this.characters += text;
  }

  close(): void {
    const { name, attributes, characters } = this;

    if (this.children.length > BLOCK_LIMITS.formulaLength) {
      // It will not be drawn, and working so much text over at every level would hold the thread.
      this.onRead(
        this.children,
        this.parts.reduce((text, part) => text + part),
      );
    } else if (TOKENS.has(name)) {
      this.onRead(this.around(escaped(characters)), tokenText(name, characters, attributes));
    } else {
      this.onRead(this.around(this.children), layoutText(name, this.parts, attributes));
    }
  }

  private around(content: string): string {
    if (this.name === 'semantics') return content;

    let tag = this.name;
    for (const key in this.attributes) {
      if (KEPT_ATTRIBUTES.has(key)) tag += ` ${key}="${escaped(decoded(this.attributes[key]))}"`;
    }
    return `<${tag}>${content}</${this.name}>`;
  }
}

export function readFormula(scope: Scope, attributes: Attributes): ElementReader {
  const { flow } = scope;
  const standsApart = attributes.display === 'block';

  return new MathReader('math', attributes, (mathml, rawText) => {
    const { formulaLength, textLength } = BLOCK_LIMITS;
    if (mathml.length > formulaLength || rawText.length > textLength) return scope.text(rawText);

    const text = tidy(rawText);
    if (text === '') return;

    if (standsApart) flow.endBlock();
    flow.add({ kind: 'formula', text, mathml }, scope);
    if (standsApart) flow.endBlock();
  });
}
