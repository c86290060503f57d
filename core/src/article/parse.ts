import { decodeHTML } from 'entities/decode';
import { Parser } from 'htmlparser2';
import { Draft, type ArticleName } from './html/draft';
import type { ElementReader } from './html/element';
import { Rulebook } from './html/rulebook';
import { Scope } from './html/scope';
import { ARTICLE_LIMITS } from './limits';
import type { Article } from './model';
import { STEP_MS } from './step';

export type ParseLimit = 'too-large' | 'too-deep';

export type ParseState =
  { status: 'parsing' | 'done'; article: Article } | { status: 'refused'; reason: ParseLimit };

interface ArticleParser {
  /** Parses on for `ms` of the given clock. Call it again while it is `parsing`. */
  step(now: () => number, ms?: number): ParseState;
}

/** The clock is read after every chunk of this many characters. */
const CHUNK_LENGTH = 1_024;
const LONGEST_ENTITY = '&CounterClockwiseContourIntegral;'.length;

/** Text is decoded piece by piece, so a chunk must not end inside an entity. */
function chunkAt(html: string, start: number): string {
  const chunk = html.slice(start, start + CHUNK_LENGTH);
  const entity = chunk.indexOf('&', CHUNK_LENGTH - LONGEST_ENTITY);
  return entity < 0 ? chunk : chunk.slice(0, entity);
}

/** Hands each piece of HTML to the reader of the element that it is in. */
function streamTo(root: ElementReader, onTooDeep: () => void): Parser {
  const ancestors: ElementReader[] = [];
  let reader = root;

  return new Parser(
    {
      onopentag(name, attributes) {
        if (ancestors.push(reader) > ARTICLE_LIMITS.depth) onTooDeep();
        reader = reader.open(name, attributes);
      },
      ontext(text) {
        reader.text(text.includes('&') ? decodeHTML(text) : text);
      },
      onclosetag() {
        const parent = ancestors.pop() ?? root;
        if (reader !== parent) reader.close();
        reader = parent;
      },
      onend() {
        root.close();
      },
    },
    // Most of a page is attributes that nobody reads. With no entities to look for in them, the
    // tokenizer jumps to each closing quote, which pays for all the work that the readers do.
    // Nor is each piece copied out of the page, which the parser holds whole anyway.
    { decodeEntities: false, detachStrings: false },
  );
}

export function createArticleParser(html: string, page: ArticleName): ArticleParser {
  let refusal: ParseLimit | null = html.length > ARTICLE_LIMITS.length ? 'too-large' : null;
  let position = 0;

  const draft = new Draft(page);
  const stream = streamTo(Scope.root(draft, new Rulebook()), () => {
    refusal = 'too-deep';
  });

  function readChunk(): void {
    const chunk = chunkAt(html, position);
    position += chunk.length;

    if (position < html.length) stream.write(chunk);
    else stream.end(chunk);
  }

  return {
    step(now, ms = STEP_MS) {
      const start = now();
      while (!refusal && position < html.length) {
        readChunk();
        if (Math.abs(now() - start) >= ms) break;
      }

      if (refusal) return { status: 'refused', reason: refusal };
      return { status: position < html.length ? 'parsing' : 'done', article: draft.snapshot() };
    },
  };
}

/** Parses in one go, for where no screen waits. */
export function parseArticle(html: string, page: ArticleName): ParseState {
  return createArticleParser(html, page).step(() => 0);
}
