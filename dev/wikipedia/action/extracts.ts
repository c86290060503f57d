import { paragraphsHtml } from '../html/marked';
import { ApiError, integer, limit, warn, type ApiCall } from './apiCall';
import type { Entry } from './pageSet';

const MODULE = 'extracts';

function shortener(call: ApiCall): (lead: string) => string {
  const { params } = call;
  if (params.has('exchars') && params.has('exsentences')) {
    const info = 'The parameters "exchars" and "exsentences" can not be used together.';
    throw new ApiError('invalidparammix', info);
  }
  if (params.has('exchars')) {
    const length = limit(call, 'exchars', { module: MODULE, fallback: 1, most: 1200 });
    const toEndOfWord = new RegExp(`^.{${length}}[\\p{L}\\p{N}]*`, 'su');
    return (lead) => {
      const kept = toEndOfWord.exec(lead)?.[0] ?? lead;
      return kept === lead ? lead : `${kept}...`;
    };
  }
  if (params.has('exsentences')) {
    // The real module also takes any full stop for the end of a sentence.
    const count = limit(call, 'exsentences', { module: MODULE, fallback: 1, most: 10 });
    return (lead) => lead.split(/(?<=[.!?])\s/, count).join(' ');
  }
  return (lead) => lead;
}

/** Markup counts towards the length. A cut paragraph is closed, and the ellipsis follows it. */
function shortenedHtml(html: string, shorten: (lead: string) => string): string {
  const kept = shorten(html);
  return kept === html ? html : `${kept.replace(/(<\/p>)?(<\/?p?|&\w*)?(\.{3})?$/, '')}</p>...`;
}

export function addExtracts(call: ApiCall, entries: Entry[]): void {
  const articles = entries.flatMap(({ json, page }) => (page ? { json, page } : []));
  const shorten = shortener(call);
  const start = integer(call, 'excontinue', 0);

  let count = limit(call, 'exlimit', { module: MODULE, fallback: 20, most: 20 });
  if (!call.params.has('exintro') && count > 1 && articles.length > 1) {
    warn(
      call,
      MODULE,
      '"exlimit" was too large for a whole article extracts request, lowered to 1.',
    );
    count = 1;
  }

  for (const { json, page } of articles.slice(start, start + count)) {
    json.extract = call.params.has('explaintext')
      ? shorten(page.lead)
      : shortenedHtml(paragraphsHtml(page.lead), shorten);
  }
  if (start + count < articles.length) {
    call.continuation = { excontinue: start + count, continue: '||' };
  }
}
