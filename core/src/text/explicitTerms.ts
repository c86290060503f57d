import { foldCase } from './fold';
import { TURKISH_ENDINGS } from './inflection';

/**
 * Matches whole terms in case-folded words that have a space on each side. Terms are patterns,
 * separated by commas, in which `*` is any ending and `~` is the endings of a Turkish noun.
 */
function terms(list: string): RegExp {
  const patterns = foldCase(list)
    .trim()
    .split(/,\s+/)
    .map((term) => term.replaceAll('(', '(?:').replaceAll('*', '\\S*'));

  // The endings are long, so all the nouns share one copy.
  const nouns = patterns.filter((term) => term.endsWith('~')).map((term) => term.slice(0, -1));
  const others = patterns.filter((term) => !term.endsWith('~'));
  return new RegExp(` (?:${others.join('|')}|(?:${nouns.join('|')})${TURKISH_ENDINGS})(?= )`, 'g');
}

// No list names an orientation or a gender identity: who a person is is never explicit.

/** Terms that settle it, where they say what the subject is. */
export const EXPLICIT = terms(`
  porn, porno*, erotic, erotica, eroticism, (auto|homo)erotic*, hentai, eroge, ecchi, lolicon,
  shotacon, softcore, sexploitation, x rated, bdsm, sadomasochis*, dominatrix, striptease,
  strip clubs?, adult (film|video|movie|entertainment|magazine|website)s?, playboy playmates?,
  sex (toy|doll|position|act|shop|club|tape|show|party|tourism|machine|manual|organ|offender)s?,
  (oral|anal|group|phone|vaginal|penetrative|casual) sex, cybersex, sexting, sexually explicit,
  sexual (intercourse|penetration|arousal|stimulation|pleasure|gratification|fetish*|fantas*),
  sexual (act|practice|position|roleplay)s?, (human|a|is|(form|type|episode) of) sexual activity,
  in human sexuality, av (idol|actress), toplessness, upskirt*, erogenous, masturbat*, orgasm*,
  ejaculat*, seminal fluid,
  fellatio, cunnilingus, anilingus, bukkake, gang bang, dildos?, paraphili*, (paedo|pedo)phil*,
  (necro|zoo|copro)philia*, bestiality, child sexual abuse, child molest*, serial rapist,
  penis, penises, penile, vaginas?, vulvas?, clitor(is|al|id|o)*, labia (majora|minora), foreskin,
  scrotum, pubic hair, genital (mutilation|piercing|modification)s?, nude (photograph|model)*,

  serial (killer|murderer), (snuff|splatter) films?, shock sites?, disembowel*, flaying,
  degloving, (torture|execution) (method|device|technique)s?, suicide methods?,
  (method|form|instrument)s? of (* ){0,2}(tortur*|capital punishment),
  (method|form|instrument)s? of ((ritual|public|summary|extrajudicial) ){0,2}execution,

  erotik, erotizm~, sadomazo*, striptiz*, mastürbasyon~, orgazm~, ejakülasyon~, ereksiyon~,
  (oral|anal|grup|sanal|vajinal) seks~, seks (oyunca|pozisyon|film|kased|kaset|turizm|shop)*,
  cinsel (birleşme|uyarılma|uyarım|haz|zevk|tatmin|fantezi|fetiş|fetişizm|eylem|uygulama)~,
  cinsel (ilişki )?pozisyon~, cinsel (bir )?(aktivite|etkinlik)(ler|si)?(den)?([dt]ir)?,
  yetişkin film*, erojen,
  parafili~, pedofil*, nekrofil*, zoofili~, penis~, vajina~, vulva~, klitoris~,
  sünnet derisi~, kadın sünneti~, kasık kılı~, cinsel organ~,

  seri katil(dir|di)?, deri(si)? yüzme~,
  (işkence|idam|idam cezası|infaz|intihar) (yöntem|alet|aracı|tekni|metod|biçim|şekl|türü)*
`);

/** Terms that history, law and biology also use in passing. They count in a title, or together. */
export const SUGGESTIVE = terms(`
  sexual (abuse|assault|violence|slavery|activity|activities), sexually (abus|assault)*, rapes?,
  raped, raping, rapists?, molest(ed|ation), incest, incestuous, prostitut*, brothels?, orgy, orgies,
  nudity, fetishism, bondage, voyeurism, coitus, genitals?, genitalia, vaginal, testicles?,
  anus, circumcision, castrat(ed|ion), fuck*, cunt,
  tortur(e|es|ed|ing), behead*, decapitat*, dismember*, mutilat*, impale(d|ment), cannibalism,
  (burned|burnt|boiled|buried|skinned) alive, self harm, self immolation, seppuku, putrefaction,

  seks~, cinsel (ilişki|aktivite|istismar|saldırı|şiddet|taciz|kölelik)~, tecavüz*, ensest~,
  fuhuş~, fuhş~, fahişe*, genelev~, çıplaklık, fetişizm~, röntgencilik, genital, vajinal, anüs~,
  hadım etme, işkence~, (kafa|baş) kesme~, kazığa oturt*, yamyamlı(k|ğ)*, diri diri, parçalanmış cese*
`);

/** Phrases in which such a term means something else. */
export const INNOCENT = terms(`
  (oilseed|seed) rape, rape (seed|oil), the rape of, (debt|human) bondage, commodity fetishism,
  (against|prevention of|prohibition of|victims of) (torture|female genital mutilation),
  anti (porn*|torture|rape), same sex( sexual (acts?|activit*))?, eşcinsel cinsel (aktivite|etkinli|eylem)*,
  (sexual|filial|galactic|market) cannibalism,
  meta fetişizm~, (sınır|hakka|hakkına|markaya|sahasına) tecavüz~,
  işkenceye karşı, işkencenin önlenmesi~
`);
