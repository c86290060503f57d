import { Parser } from 'htmlparser2';
import { cutAtWord } from '../text/cut';

const LONGEST_NAME = 160;
const SHAREABLE_LICENCE =
  /^(public domain|kamu malı|pd\b.*|cc0\b.*|cc[ -]by([ -]sa)?([ -]\d.*)?)$/i;
const NEEDS_AUTHOR = /^cc[ -]by/i;
const INLINE_TAGS = new Set(['a', 'b', 'i', 'em', 'strong', 'span', 'bdi', 'font', 'sub', 'sup']);

export interface PictureCredit {
  author: string | null;
  licence: string | null;
  licenceUrl: string | null;
  filePageUrl: string;
  /** Whether the licence lets a reader pass the picture on, and the credit that it asks for is known. */
  shareable: boolean;
}

/** What a file's page says of it. Author and licence are HTML. */
interface FileFacts {
  filePageUrl: string;
  onCommons: boolean;
  restricted: boolean;
  author?: string;
  licence?: string;
  licenceUrl?: string;
}

function visibleText(html = ''): string | null {
  const hidden: boolean[] = [];
  let text = '';

  const separate = (tag: string): void => {
    if (!INLINE_TAGS.has(tag)) text += ' ';
  };

  new Parser({
    onopentag(tag, { style = '' }) {
      hidden.push(
        hidden.at(-1) || tag === 'style' || tag === 'script' || /display:\s*none/.test(style),
      );
      separate(tag);
    },
    onclosetag(tag) {
      hidden.pop();
      separate(tag);
    },
    ontext(part) {
      if (!hidden.at(-1)) text += part;
    },
  }).end(html);

  return cutAtWord(text.replace(/\s+/g, ' ').trim(), LONGEST_NAME) || null;
}

export function creditOf(facts: FileFacts): PictureCredit {
  const author = visibleText(facts.author);
  const licence = visibleText(facts.licence);
  const allowed =
    licence !== null &&
    SHAREABLE_LICENCE.test(licence) &&
    (author !== null || !NEEDS_AUTHOR.test(licence));

  return {
    author,
    licence,
    licenceUrl: facts.licenceUrl ?? null,
    filePageUrl: facts.filePageUrl,
    shareable: allowed && facts.onCommons && !facts.restricted,
  };
}
