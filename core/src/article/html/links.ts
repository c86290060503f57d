import { isArticle } from '../../model/title';
import type { Link } from '../model';
import { webAddress } from './address';
import type { ArticleName } from './draft';
import { decoded, hasClass } from './element';
import type { Rule } from './scope';

const SOUND_GUIDE = /\/wiki\/(Help|Yard[^:/]+):(IPA|UFA|Pronunciation)/;

function titleOf(path: string): string | null {
  try {
    return (path.includes('%') ? decodeURIComponent(path) : path).replace(/_/g, ' ');
  } catch {
    return null;
  }
}

function external(address: string, page: ArticleName): Link | null {
  const url = webAddress(address, page.lang);
  return url === null ? null : { kind: 'external', url };
}

/** `target` is "Title#Part". Only the title is percent-encoded, so a bare "?" starts a query. */
function wikiLink(target: string, page: ArticleName): Link | null {
  const hash = target.indexOf('#');
  const path = hash < 0 ? target : target.slice(0, hash);
  const anchor = hash < 0 ? null : target.slice(hash + 1) || null;
  if (anchor?.startsWith('cite_note')) return { kind: 'reference', anchor };

  const title = titleOf(path);
  if (title === null) return null;
  if (path.includes('?')) return external(`/wiki/${target}`, page);
  if (title === '' || title === page.title) return anchor ? { kind: 'anchor', anchor } : null;

  return isArticle(title) ? { kind: 'article', title, anchor } : external(`/wiki/${target}`, page);
}

function linkTo(href: string, page: ArticleName): Link | null {
  if (href.startsWith('./')) return wikiLink(href.slice('./'.length), page);
  if (href.startsWith('/wiki/')) return wikiLink(href.slice('/wiki/'.length), page);
  return href.startsWith('#') ? wikiLink(href, page) : external(href, page);
}

export const link: Rule = (scope, attributes) => {
  const { draft, flow } = scope;
  const isUnwritten = hasClass(attributes, 'new');
  const target = isUnwritten ? null : linkTo(decoded(attributes.href), draft.page);
  if (!target) return;

  scope.style = { ...scope.style, link: target };
  if (target.kind === 'external' && SOUND_GUIDE.test(target.url)) scope.style.phonetic = true;
  if (target.kind === 'reference') {
    scope.onClose(() => draft.marks.set(target.anchor, flow.lastRun?.text ?? ''));
  }
};
