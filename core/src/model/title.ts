import { foldCase } from '../text/fold';

const NAMESPACES = new Set(
  foldCase(
    `Media Special Talk User Wikipedia WP Project File Image MediaWiki Template Help Category Portal
    Draft MOS TimedText Module Event
    Ortam Özel Tartışma Kullanıcı Vikipedi VP Dosya Resim Şablon Yardım Kategori Taslak Modül
    Vikiproje`,
  ).split(/\s+/),
);
const TALK = / (talk|tartişma|mesaj)$/;

/** A colon alone says nothing: "Mission: Impossible" is an article. */
export function isArticle(title: string): boolean {
  const colon = title.indexOf(':');
  return colon < 0 || !NAMESPACES.has(foldCase(title.slice(0, colon)).replace(TALK, ''));
}
