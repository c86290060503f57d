import type { DefinitionRules } from '../../quizRules';
import { lowerCase } from './grammar';

/** What a noun may carry at the end of a definition: "göl-ler-i-nden", "şair-i-dir". */
const ENDINGS =
  /^(?:l[ae]r)?(?:s?[ıiuü])?(?:n?[dt][ae]n|nd[ae]|n?[ıiuü]n|(?<=...)[ny]?[ae])?(?:[dt][ıiuü]r|y?[dt][ıiuü])?$/;

/** Nouns that pass the question on: "bir kuş türü" is a bird, and "göllerden biri" a lake. */
const PASSES_ON =
  /(?: (?:(?:bir tanesi|birisi|biri|birinin|ilki|(?:çeşit|tür)lerinden|(?:alt)?türü|cinsi|(?:alt)?familyası|çeşidi|biçimi|tipi|(?<=l[ae]r )dizisi|sınıfı|modeli|ailesi|takımı|serisi|eseri|bütünü|(?:genel |ortak )?(?:adı|ismi))(?:d[ıiuü]r|yd[ıiuü])?|idi|denir|olmuştur|sayıl\S+|olarak (?:da )?(?:tanımlan|bilin|kabul edil|adlandırıl)\S+|alt türü(?:dür)?|(?:verilen|verdiği) (?:genel )?(?:ad|isim)(?:d[ıi]r)?))+$/;

/** The first clause ends at a full stop after a word, or at a copula that more clauses follow. */
const CLAUSE_END =
  /\.(?<=[a-zçğıöşüâî]{2}\.)(?<! (?:vb|yy|vs|bkz|[A-Z]\S{1,3})\.)(?:\s|$)|[dt][ıiuü]r(?=[,;]| ve )(?<= \p{Ll}\S*|['’]...)| olup\b|\n/u;

const HARD: Record<string, string> = { b: 'p', c: 'ç', d: 't', ğ: 'k' };
const SHORTEST_NOUN = 2;

/** "Kitabıdır" may be a form of "kitap", and "şehri" of "şehir". */
function baseFormsOf(word: string): string[] {
  const forms = [word];

  for (let end = word.length - 1; end >= SHORTEST_NOUN; end -= 1) {
    if (!ENDINGS.test(word.slice(end))) continue;
    const stem = word.slice(0, end);
    forms.push(
      stem,
      stem
        .replace(/[bcdğ]$/, (soft) => HARD[soft] ?? soft)
        .replace(/(?<=e[hv])r$|(?<=et)n$/, 'i$&'),
    );
  }
  return forms;
}

function lastNounsOf(phrase: string): string[] {
  const [last = '', before = ''] = phrase.split(/[ -]/).slice(-2).reverse();
  const forms = baseFormsOf(last.replace(/['’].*/, ''));
  return [...forms.map((form) => `${before} ${form}`), ...forms];
}

/** In "bir kent ve ilçenin merkezi", what stands before the "ve" counts too. */
function headNounsOf(text: string): string[] {
  const phrase = lowerCase(text.slice(-80));
  const passed = phrase.replace(PASSES_ON, '');
  const [, first] = /^(.* bir (?:\S+ ){0,2}\S+) ve (?:\S+ ){0,3}\S+$/.exec(passed) ?? [];
  return [...new Set([passed, phrase, first ?? phrase])].flatMap(lastNounsOf);
}

function definingPartOf(opening: string): string {
  const plain = opening.replace(/ ?\([^()]*(?:\([^()]*\)[^()]*)*\)/g, '');
  const end = CLAUSE_END.exec(plain);
  if (!end) return plain;

  return plain.slice(0, end.index + (end[0].endsWith('r') ? end[0].length : 0));
}

/** A sentence that ends in a verb tells what happened, and not what its subject is. */
const PREDICATE =
  /^["”]?[,;]? (?!.*(?:kısaca|eskiden|adıyla|ismiyle|adı) )(?!ya da |veya |olarak |- )(.+)(?<!m[ıiuü]şt[ıiuü]r?|m[ae]kt[ae]d[ıi]r|[ln][ıiuü]r|[ln]d[ıiuü]|l[ae]r|eder|oluşur|içerir|kapsar|sahiptir|vardır)\.$/;

/** The noun comes last, so what is left out is the clauses at the front. */
function shortened(predicate: string): string[] {
  const clauseEnds = /[a-zçğıöşü](?:[ae]n|[ıiuü]ş|ğ[ıiuü]|l[ıiuü]),(?: ve)? |[ae]n ve /g;
  return Array.from(predicate.matchAll(clauseEnds), ({ 0: end, index }) =>
    predicate.slice(index + end.length),
  );
}

export const definitions: DefinitionRules = {
  predicate: PREDICATE,
  shortened,
  openingSubject:
    /^((?:\p{Lu}[^ ,;'’]* ?)+|[^ ,;'’]+(?<![dt][ae]) [^ ,;'’]+(?<![dt][ae]|göre))[,;] /u,
  nextName:
    /^ (?:olarak|adıyla) (?:da )?(?:bilinen|tanınan|anılan) $|^(?: [A-ZÇİÖŞÜ]\S*){0,3}(?:, (?:\S+ ){0,2}[^ ,]+){0,3},? (?:ya da|veya|(?:\S+ ){0,2}(?:adıyla|adı|ismiyle|kısaca)) (?:[^ ,]+ ){0,3}$/,
  headNounsOf,
  definingPartOf,
  nationality:
    /\p{Lu}(?<= .)(?<!(?:ve|asıllı|kökenli|[–-]) .)[\p{L}–-]+ (?=\p{Ll})(?!ve |asıllı|kökenli|\S+(?:n[ıiuü]n|nd[ae]|ğ[ıiuü]|s[ıiuü]) |halk |sanat )/gu,
  spared:
    /(?<=, | bağlı |^\S+ \S+ )_+ \p{Ll}+(?:n[ae] bağlı|nd[ae] (?:bulunan|yer alan)) (?=bir )/u,
  pageNote:
    /^(?:Bu (?:madde|sayfa|liste|makale|tablo)|Ayrıca bakınız|\d+ ?[-)] )|[Aa]şağıda|için bakınız|sayfasına bak|\bbkz\b/,
  born: /^[^(]{0,80}\((?:[^)]{0,200}[ ;,])?(?:[dö]\. ?\S|doğum|ölüm)|^[^.]{0,80} doğ(?:muştur|du)\./,
  bygone: /\d{3}|yüzyıl|hüküm sür|var olmuş|varlığını|İmparatorlu|Hanlı|Beyli|eski |[dt][ıiuü]\.$/,
  onScreen:
    /[Vv]ideo|bilgisayar|çevrimiçi|konsol|mobil|geliştir|piyasaya|firma|şirket|PC|Windows|PlayStation/,
  gendered: / (?:(kadın|kızı|aktris|kraliçe|prenses|imparatoriçe|valide)|oğlu|aktör|kralı|padişah)/,
};
