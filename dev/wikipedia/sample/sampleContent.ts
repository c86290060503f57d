import { otherLanguages, type Language } from '@learning-feed/core/model/language';
import { SUBJECTS } from '../../sample';
import { DID_YOU_KNOW } from '../../sample/didYouKnow';
import { seeAlso } from '../../sample/seeAlso';
import type { Part, Picture, Subject } from '../../sample/subject';
import type { Content, Line, WikiPage } from '../content';
import type { ArticlePart } from '../html/article';
import { htmlOf, plainTextOf } from '../html/marked';
import { writtenPage } from '../html/writtenPage';
import { fileNameFor, type MediaFile } from '../pictures/mediaFile';
import { md5 } from '../seeded';
import { scene } from './scene';

const ORIGIN = {
  en: 'This sample article is model-written. It is not Wikipedia’s text.',
  tr: 'Bu örnek maddeyi bir dil modeli yazdı. Metin Vikipedi’ye ait değildir.',
};
const SEE_ALSO = { en: 'See also', tr: 'Ayrıca bakınız' };
const MAIN = {
  en: { one: 'Main article', many: 'Main articles' },
  tr: { one: 'Ana madde', many: 'Ana maddeler' },
};

function mainNote(titles: readonly string[], lang: Language): string {
  const links = new Intl.ListFormat(lang).format(titles.map((title) => `[[${title}]]`));
  return `${MAIN[lang][titles.length > 1 ? 'many' : 'one']}: ${links}`;
}

/** The subjects of dev/sample, as an encyclopedia. */
export function sampleContent(): Content {
  const files = new Map<string, MediaFile>();

  function fileOf(subject: Subject, picture: Picture): MediaFile {
    const artwork = scene(picture, subject.topic === 'space' ? 'space' : 'land');
    const name = fileNameFor(`${subject.en.title} ${md5(artwork.key).slice(0, 4)}`, artwork.format);
    const file = { name, free: true, artwork };
    files.set(name, file);
    return file;
  }

  function pageOf(subject: Subject, lang: Language): WikiPage {
    const { title, redirects, description, lead, facts } = subject[lang];

    function articlePart(part: Part): ArticlePart {
      if (typeof part === 'string') return part;
      if ('main' in part) return { note: mainNote(part.main, lang) };
      return 'figure' in part ? { ...part, figure: fileOf(subject, part.figure) } : part;
    }

    const sections = subject[lang].sections.map(({ heading, parts }) => ({
      heading,
      parts: parts.map(articlePart),
    }));
    const list = seeAlso(subject).map((other) => `[[${other[lang].title}]]`);
    if (list.length > 0) sections.push({ heading: SEE_ALSO[lang], parts: [{ list }] });
    const picture = subject.picture && fileOf(subject, subject.picture);
    const otherTitles = Object.fromEntries(
      otherLanguages(lang).map((other) => [other, subject[other].title]),
    );

    return writtenPage(
      lang,
      {
        title,
        redirects,
        otherTitles,
        description,
        picture,
        lead: plainTextOf(lead),
        topics: [subject.topic],
      },
      () => ({ lead, facts, sections, origin: ORIGIN[lang] }),
    );
  }

  const lines = (lang: Language): Line[] =>
    DID_YOU_KNOW.map((line) => ({ heading: '', html: htmlOf(line[lang]) }));

  const pagesIn = (lang: Language): WikiPage[] => SUBJECTS.map((subject) => pageOf(subject, lang));
  const pages = { en: pagesIn('en'), tr: pagesIn('tr') };
  return { pages: (lang) => pages[lang], file: (name) => files.get(name), lines };
}
