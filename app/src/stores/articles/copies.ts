import { articleIdSchema, cardSchema, type Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import * as v from 'valibot';
import { later } from '../../platform/later';
import { fileOf, PARTS, type ArticleFiles } from './articleFiles';
import type { ArticleNeeds } from './articleNeeds';

const loadPacking = later(() => import('./packing'));

const copySchema = v.object({ card: cardSchema, length: v.number(), storedAt: v.number() });

type Copy = v.InferOutput<typeof copySchema>;

export interface ArticleText {
  card: Card;
  html: string;
  /** When it came from Wikipedia. */
  storedAt: number;
}

/** The texts of the articles on this device. */
export interface Copies {
  ids(): string[];
  get(id: string): Copy | undefined;
  named(lang: Language, title: string): Copy | undefined;
  /** Null when there is no copy. One whose file is lost or damaged is dropped. */
  read(id: string, turnMs?: number): Promise<ArticleText | null>;
  /** False when it was not stored. If that was for want of room, the reader has been told. */
  keep(text: ArticleText): Promise<boolean>;
  /** Resolves once every text that was handed to `keep` has been dealt with. */
  whenKept(): Promise<unknown>;
  /** Removes its pictures too. */
  drop(id: string): Promise<void>;
}

const titleKey = ({ lang, title }: Pick<Card, 'lang' | 'title'>): string => `${lang}:${title}`;

export function createCopies(
  { services: { files, clock }, storage, notices, lifetime }: ArticleNeeds,
  articleFiles: ArticleFiles,
  onChange: () => void,
): Copies {
  const copies = storage.table('articles', { owner: 'account', version: 1, schema: copySchema });
  const titles = storage.table('titles', { owner: 'account', version: 1, schema: articleIdSchema });
  /** A long article takes seconds to pack, and can be read meanwhile. */
  const unwritten = new Map<string, ArticleText>();
  let lastWrite = Promise.resolve(true);

  const reportFailure = (): void => notices.getState().show({ text: (t) => t.reader.copyFailed });

  function forgetTitle(card: Card): void {
    if (titles.read(titleKey(card)) === card.id) titles.remove(titleKey(card));
  }

  function drop(id: string): Promise<void> {
    const card = copies.read(id)?.card;
    if (card) forgetTitle(card);
    copies.remove(id);
    unwritten.delete(id);
    onChange();
    return articleFiles.removeAll(id).catch(reportFailure);
  }

  async function write(text: ArticleText): Promise<boolean> {
    const { card, html, storedAt } = text;
    const { pack } = await loadPacking();
    const bytes = await pack(html, clock);
    if (lifetime.aborted || !unwritten.has(card.id)) return false;

    const writeFile = (file: string): Promise<number> =>
      files.write(file, bytes).then(() => bytes.length);
    if (!(await articleFiles.add(card.id, PARTS.text, writeFile))) return false;

    const before = copies.read(card.id)?.card;
    if (!copies.write(card.id, { card, length: html.length, storedAt })) return false;
    if (before) forgetTitle(before);
    titles.write(titleKey(card), card.id);

    if (before) await articleFiles.remove(card.id, [PARTS.plainText]);
    return true;
  }

  async function store(text: ArticleText): Promise<boolean> {
    const { id } = text.card;
    const written = (await write(text).catch(reportFailure)) ?? false;

    if (unwritten.get(id) === text) {
      unwritten.delete(id);
      if (!copies.read(id)) await drop(id);
    }
    onChange();
    return written;
  }

  async function readHtml(id: string, turnMs?: number): Promise<string | null> {
    const { unpack } = await loadPacking();
    const bytes = await files.read(fileOf(id, PARTS.text));
    return bytes
      ? unpack(bytes, clock, turnMs).catch(() => null)
      : files.readText(fileOf(id, PARTS.plainText));
  }

  storage.onWipe(() => {
    unwritten.clear();
    files.clear().catch(reportFailure);
    onChange();
  });

  return {
    ids: copies.ids,
    get: copies.read,
    whenKept: () => lastWrite,
    drop,

    keep(text) {
      unwritten.set(text.card.id, text);
      return (lastWrite = lastWrite.then(() => store(text)));
    },

    named(lang, title) {
      const id = titles.read(titleKey({ lang, title }));
      return id === undefined ? undefined : copies.read(id);
    },

    async read(id, turnMs) {
      const copy = copies.read(id);
      if (!copy || unwritten.has(id)) return unwritten.get(id) ?? null;

      const html = await readHtml(id, turnMs);
      if (html) return { card: copy.card, html, storedAt: copy.storedAt };

      await drop(id);
      return null;
    },
  };
}
