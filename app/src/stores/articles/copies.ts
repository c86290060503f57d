import { articleIdSchema, cardSchema, type Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import * as v from 'valibot';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { Storage } from '../../storage/storage';
import type { NoticeStore } from '../notices/noticeStore';

/** What is kept of opened articles, in characters of HTML: about 50 MB. Saved ones are kept besides. */
export const CACHE_LIMITS = { length: 50_000_000, articles: 200 } as const;

const copySchema = v.object({ card: cardSchema, length: v.number(), storedAt: v.number() });
const cachedSchema = v.array(v.object({ id: articleIdSchema, length: v.number() }));

type Copy = v.InferOutput<typeof copySchema>;

/** The articles on this device, each with its lead picture. */
export interface Copies {
  get(id: string): Copy | undefined;
  named(lang: Language, title: string): Copy | undefined;
  /** Null when there is no copy, or its file is lost. */
  html(id: string): Promise<string | null>;
  /** False when it could not be stored. The reader has then been told. */
  keep(card: Card, html: string): Promise<boolean>;
  pictureUri(id: string): Promise<string | null>;
  keepPicture(id: string, url: string): Promise<void>;
  /** Makes these the newest in the cache, and drops what no longer fits in it. */
  touch(ids: readonly string[]): void;
}

const htmlFile = (id: string): string => `${id.replace(':', '-')}.html`;
const pictureFile = (id: string): string => `${id.replace(':', '-')}.picture`;
const titleKey = (lang: Language, title: string): string => `${lang}:${title}`;

interface Needs {
  services: Services;
  storage: Storage;
  replica: Replica;
  notices: NoticeStore;
  lifetime: AbortSignal;
}

export function createCopies(
  { services: { files, clock }, storage, replica, notices, lifetime }: Needs,
  onChange: () => void,
): Copies {
  const copies = storage.table('articles', { owner: 'account', version: 1, schema: copySchema });
  const titles = storage.table('titles', { owner: 'account', version: 1, schema: articleIdSchema });
  const cached = storage.record('cachedArticles', {
    owner: 'account',
    version: 1,
    schema: cachedSchema,
  });

  const reportFailure = (): void => notices.getState().show({ text: (t) => t.reader.copyFailed });

  function drop(id: string): void {
    const card = copies.read(id)?.card;
    if (card) titles.remove(titleKey(card.lang, card.title));
    copies.remove(id);

    Promise.all([files.remove(htmlFile(id)), files.remove(pictureFile(id))]).catch(reportFailure);
  }

  function touch(ids: readonly string[]): void {
    const touched = ids.flatMap((id) => {
      const copy = copies.read(id);
      return copy ? { id, length: copy.length } : [];
    });
    if (touched.length === 0) return;

    const others = (cached.read() ?? []).filter(({ id }) => !ids.includes(id));
    const kept: typeof touched = [];
    let length = 0;

    for (const entry of [...touched, ...others]) {
      if (replica.get('saved', entry.id)?.deleted === false) continue;

      length += entry.length;
      if (length <= CACHE_LIMITS.length && kept.length < CACHE_LIMITS.articles) kept.push(entry);
      else drop(entry.id);
    }
    cached.write(kept);
    onChange();
  }

  async function store(card: Card, html: string): Promise<boolean> {
    if (lifetime.aborted) return false;
    try {
      await files.write(htmlFile(card.id), html);
    } catch {
      reportFailure();
      return false;
    }

    const isRenewal = copies.read(card.id) !== undefined;
    const copy = { card, length: html.length, storedAt: clock.now() };
    const listed =
      copies.write(card.id, copy) && titles.write(titleKey(card.lang, card.title), card.id);

    // Nothing would ever remove a file that no row names.
    if (listed) touch([card.id]);
    else if (!isRenewal) drop(card.id);
    return listed;
  }

  storage.onWipe(() => {
    files.clear().catch(reportFailure);
    onChange();
  });

  // The reader and a download may bring the same article at once, so writes take turns.
  let lastWrite = Promise.resolve(true);

  return {
    get: copies.read,
    keep: (card, html) => (lastWrite = lastWrite.then(() => store(card, html))),
    pictureUri: (id) => files.uri(pictureFile(id)),

    touch,

    named(lang, title) {
      const id = titles.read(titleKey(lang, title));
      return id === undefined ? undefined : copies.read(id);
    },

    async html(id) {
      if (!copies.read(id)) return null;

      const html = await files.read(htmlFile(id));
      if (html === null) {
        drop(id);
        onChange();
      }
      return html;
    },

    async keepPicture(id, url) {
      await files.download(pictureFile(id), url);
      // The copy may have been dropped meanwhile, or all local data cleared.
      if (lifetime.aborted || !copies.read(id)) await files.remove(pictureFile(id));
    },
  };
}
