import type { Language } from '@learning-feed/core/model/language';
import { foldCase } from '@learning-feed/core/text/fold';
import { escapeText } from 'entities';
import { join } from 'node:path';
import * as v from 'valibot';
import type { Content, DayEvent, Line, WikiPage } from '../content';
import { itemAt, numberFor } from '../seeded';
import { titlePath } from '../titles';
import { filesIn, parsed, textOf } from './files';

const TURKISH_MONTHS =
  'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık'.split(' ');
const SHORTEST_NAME = 5;

const hookSchema = v.object({ date: v.string(), text: v.string(), bold: v.array(v.string()) });
const textsSchema = v.object({ facts: v.array(v.object({ text: v.string() })) });
const eventsSchema = v.optional(
  v.array(
    v.object({
      year: v.number(),
      text: v.string(),
      pages: v.array(v.object({ title: v.string() })),
    }),
  ),
  [],
);
const feedSchema = v.object({ onthisday: eventsSchema, events: eventsSchema });

const nameOf = (title: string): string => title.replace(/ \(.*\)$/, '');

/** A plain line with its subject as a bold link, or nothing if it does not name the subject. */
function lineAbout(title: string, text: string, heading: string): Line[] {
  const start = foldCase(text).indexOf(foldCase(nameOf(title)));
  if (start < 0) return [];

  const end = start + nameOf(title).length;
  const link = `<b><a href="./${titlePath(title)}">${escapeText(text.slice(start, end))}</a></b>`;
  return [{ heading, html: escapeText(text.slice(0, start)) + link + escapeText(text.slice(end)) }];
}

/** The Turkish texts were recorded without links, so these are the titles that one names, longest first. */
function titlesIn(text: string, pages: readonly WikiPage[]): string[] {
  const spaced = ` ${text.replace(/[,.;:'’"]/g, ' ')} `;
  return pages
    .map(({ title }) => title)
    .filter((title) => title.length >= SHORTEST_NAME && spaced.includes(` ${title} `))
    .sort((a, b) => b.length - a.length);
}

async function textsIn(path: string): Promise<string[]> {
  return parsed(await textOf(path), textsSchema)?.facts.map(({ text }) => text) ?? [];
}

async function englishLines(folder: string, pages: readonly WikiPage[]): Promise<Line[]> {
  const titles = new Set(pages.map(({ title }) => title));
  const files = (await filesIn(join(folder, 'dyk'))).filter((path) => path.endsWith('.jsonl'));
  const rows = (await Promise.all(files.map(textOf))).join('\n').split('\n');

  return rows.flatMap((row) => {
    const hook = parsed(row, hookSchema);
    const title = hook?.bold.find((name) => titles.has(name));
    // The recording left spaces around its links.
    return hook && title ? lineAbout(title, hook.text.replace(/ (?='s\b)/g, ''), hook.date) : [];
  });
}

async function turkishLines(folder: string, pages: readonly WikiPage[]): Promise<Line[]> {
  const lines = (await textsIn(join(folder, 'dyk', 'tr-hooks.json'))).map((text) => ({
    text,
    title: titlesIn(text, pages)[0],
  }));

  // A title that several lines name, such as a country's, is only their setting.
  return lines.flatMap(({ text, title }) =>
    title && lines.filter((line) => line.title === title).length === 1
      ? lineAbout(title, `"${text}"`, '')
      : [],
  );
}

async function englishDays(folder: string): Promise<DayEvent[][]> {
  const replies = await Promise.all((await filesIn(join(folder, 'responses', 'feed'))).map(textOf));

  return replies
    .flatMap((reply) => parsed(reply, feedSchema) ?? [])
    .map(({ onthisday, events }) =>
      [...onthisday, ...events].map(({ pages, ...event }) => ({
        ...event,
        titles: pages.map(({ title }) => title),
      })),
    )
    .filter((events) => events.length > 0);
}

/** The recorded "Did you know" lines whose subjects the folder has, and its events. */
export async function recordedPicks(
  folder: string,
  pages: Record<Language, WikiPage[]>,
): Promise<Pick<Content, 'lines' | 'events'>> {
  const lines = {
    en: await englishLines(folder, pages.en),
    tr: await turkishLines(folder, pages.tr),
  };
  const days = await englishDays(folder);
  const turkishEvents = await textsIn(join(folder, 'onthisday', 'tr-events.json'));

  function turkishDay(day: string): DayEvent[] {
    const [month = 0, date] = day.split('/').map(Number);
    const dated = new RegExp(`^${date} ${TURKISH_MONTHS[month - 1]} (\\d+): (.*)`);

    return turkishEvents.flatMap((event) => {
      const [, year, text] = dated.exec(event) ?? [];
      return text ? { year: Number(year), text, titles: titlesIn(text, pages.tr) } : [];
    });
  }

  const englishDay = (day: string): DayEvent[] =>
    days.length > 0 ? itemAt(days, numberFor(day)) : [];

  return {
    lines: (lang) => lines[lang],
    events: (lang, day) => ({ en: englishDay, tr: turkishDay })[lang](day),
  };
}
