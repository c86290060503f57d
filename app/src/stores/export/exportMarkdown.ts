import type { List } from '@learning-feed/core/library/lists';
import type { Part } from '@learning-feed/core/library/markdown';
import { byArticle } from '@learning-feed/core/library/passages';
import type { Messages } from '../../i18n/en';
import type { DeviceStore } from '../../platform/deviceStore';
import { inTurns } from '../../platform/inTurns';
import type { Services } from '../../platform/services';
import type { Replica } from '../../storage/replica';
import type { HighlightStore } from '../highlights/highlightStore';
import type { Catalogue } from '../library/catalogue';
import type { NoticeStore } from '../notices/noticeStore';

/** A list comes with the highlights of its articles. */
export type Exported = 'library' | 'highlights' | List;

interface Needs {
  services: Services;
  device: DeviceStore;
  notices: NoticeStore;
  replica: Replica;
  catalogue: Catalogue;
  highlights: HighlightStore;
}

interface Section {
  name: string;
  articleIds: string[];
  partsOf(needs: Needs, articleId: string): Part[];
}

function articleParts({ replica }: Needs, id: string): Part[] {
  const row = replica.get('saved', id);
  if (row?.deleted !== false) return [];
  return [{ kind: 'article', article: row.card, description: row.card.description }];
}

function highlightParts({ highlights }: Needs, id: string): Part[] {
  const all = highlights.getState().of(id);
  const passages = all.map(({ quote, note }) => ({ quote: quote.text, note }));
  return all[0] ? [{ kind: 'highlights', article: all[0], passages }] : [];
}

function sectionsOf({ catalogue }: Needs, what: Exported, t: Messages['library']): Section[] {
  const { saved, lists, passages } = catalogue.getState();
  const highlighted = byArticle(passages()).map(({ articleId }) => articleId);

  const ofList = ({ name, articleIds }: List): Section => ({
    name,
    articleIds: [...articleIds],
    partsOf: articleParts,
  });
  const ifAny = (name: string, articleIds: string[], partsOf: Section['partsOf']): Section[] =>
    articleIds.length > 0 ? [{ name, articleIds, partsOf }] : [];
  const ofHighlights = (ids: string[]): Section[] => ifAny(t.highlights.name, ids, highlightParts);

  if (what === 'highlights') return ofHighlights(highlighted);
  if (what !== 'library') {
    return [ofList(what), ...ofHighlights(highlighted.filter((id) => what.articleIds.has(id)))];
  }

  const listed = new Set(lists().flatMap(({ articleIds }) => [...articleIds]));
  const unlisted = saved().flatMap(({ id }) => (listed.has(id) ? [] : id));
  return [
    ...lists().map(ofList),
    ...ifAny(listed.size > 0 ? t.export.unlisted : t.saved.name, unlisted, articleParts),
    ...ofHighlights(highlighted),
  ];
}

async function write(needs: Needs, what: Exported, t: Messages): Promise<string> {
  const { markdownOf } = await import('@learning-feed/core/library/markdown');
  const { clock } = needs.services;
  const parts: Part[] = [
    { kind: 'title', title: t.common.appName, credit: t.library.export.credit },
  ];

  for (const { name, articleIds, partsOf } of sectionsOf(needs, what, t.library)) {
    parts.push({ kind: 'section', name });
    await inTurns(articleIds, clock, (id) => parts.push(...partsOf(needs, id)));
  }

  const pieces = await inTurns([...parts.entries()], clock, ([place, part]) =>
    markdownOf(part, parts[place + 1]),
  );
  return pieces.join('');
}

/** Offers the reader a file to keep, and says how it went. */
export async function exportMarkdown(needs: Needs, what: Exported, t: Messages): Promise<void> {
  const { services, device, notices } = needs;
  const subject = typeof what === 'string' ? what : 'list';
  const fileName = `learning-feed-${subject}-${device.getState().today}.md`;

  try {
    if (await services.documents.save(fileName, await write(needs, what, t), 'text/markdown'))
      notices.getState().show({ text: ({ library }) => library.export.done });
  } catch {
    notices.getState().show({ text: ({ library }) => library.export.failed });
  }
}
