import type { Language } from '@learning-feed/core/model/language';
import type { Assumption, Finding } from './finding';

interface Page {
  length?: number;
  extract?: string;
  flagged?: object;
}

interface Reply {
  warnings?: Record<string, { warnings: string }>;
  query?: { pages?: Page[] };
}

/** What the client would pass over in silence. `texts` has the Action API's replies so far. */
export function replyAssumptions(lang: Language, texts: readonly string[]): Assumption[] {
  const replies = (): Reply[] => texts.map((text) => JSON.parse(text) as Reply);
  const cardPages = (): Page[] =>
    replies()
      .flatMap(({ query }) => query?.pages ?? [])
      .filter((page) => page.length !== undefined);

  /** Wikipedia only warns of a parameter that it does not know, and answers without it. */
  async function understood(): Promise<Finding> {
    const unknown = replies()
      .flatMap(({ warnings = {} }) => Object.values(warnings))
      .flatMap(({ warnings }) => warnings.match(/Unrecognized.*/g) ?? []);
    return {
      holds: unknown.length === 0,
      seen: [...new Set(unknown)].join(' ') || `${texts.length} replies`,
    };
  }

  function inMostPages(has: (page: Page) => boolean) {
    return async (): Promise<Finding> => {
      const pages = cardPages();
      const found = pages.filter(has).length;
      return { holds: found > pages.length / 2, seen: `${found} of ${pages.length} pages` };
    };
  }

  return [
    ['Every parameter is understood', understood],
    ['Extracts come as HTML', inMostPages(({ extract = '' }) => /<p[ >]/.test(extract))],
    ...(lang === 'tr'
      ? [
          [
            'Pages tell whether they are reviewed',
            inMostPages(({ flagged }) => flagged !== undefined),
          ] satisfies Assumption,
        ]
      : []),
  ];
}
