/** The head comes first, and is a few thousand characters. */
const HEAD_LENGTH = 20_000;
const TAG = /<meta\s[^>]*["']mw:pageId["'][^>]*>/;

/** The id that an article's HTML gives for its page, which stays the same when the page is moved. */
export function pageIdOf(html: string): number | null {
  const [tag = ''] = TAG.exec(html.slice(0, HEAD_LENGTH)) ?? [];
  return Number(/\scontent=["'](\d+)/.exec(tag)?.[1]) || null;
}
