/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  þ: 'th',
};

/**
 * Lower case for comparing, the same in every locale: İ, I, ı and i are one letter, as are both
 * apostrophes. The length never changes, so an index into the result is an index into the text.
 */
export function foldCase(text: string): string {
  return text.replace(/[İı]/g, 'i').toLowerCase().replaceAll('ς', 'σ').replaceAll('’', "'");
}

/** Like `foldCase`, and blind to accents too: "Çağrı" gives "cagri". The length may change. */
export function foldAccents(text: string): string {
  return foldCase(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđðħþ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
