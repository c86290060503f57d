import { phrases } from '../../../text/phrases';

export const connectives =
  /^(?:Additionally|In addition|Also|Furthermore|Moreover|Indeed|In fact|In particular|As a result|Consequently|Thus), | (?:also|thus|therefore)(?<!(?:but|and|,) \w+)(?! (?:known as|called))(?= )| (?<=^(?:S?[Hh]e|It|They)(?: was)? )(?:later|then|eventually|subsequently)(?= )/g;

/** Text that was spoiled on its way here, and may say something else than the article does. */
export const damage = new RegExp(
  [
    // Two sentences run together: "…of Benby F.C. Benby is the largest", "…in 1990.It is".
    /\.[A-Z]\. (?<=.{60})(?<!the U\.[SK]\. )[A-Z][a-z]+ (?:is|was|has|had) |[a-z\d]{2}\.[A-Z][a-z]* /,
    // A power of ten without its superscript.
    /\b10(?:−\d|\d\d? (?:times|hertz|joules|watts|atoms|cells)\b)|×\s?10\d/,
    // A template's markup, or the gap where its figure stood.
    /[{}|\\♠]|\d′[NS] |:p\.|\[\[|\b(?:approximately|is about|(?:area|height|length|depth) of) (?:and|in|long|high|wide)\b| [,.](?: |$)/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

export const leansBack = phrases(`
  ^ (but|yet|and|or|so|then|still|instead|rather|later|earlier|soon|next|finally|eventually|again|initially|at first)
  ^ (other|others|another|both|each|either|neither|some of the other|further|similar|here|that|those)
  ^ (for (example|instance)|(in|by) (contrast|comparison|turn|response|return|particular)|overall)
  ^ (as a (result|consequence)|in other words|at the (same )?time|together|there) ,
  ^ (the (first|second|third|last|two|three|rest|result|others?)|one|most|many|some) (is|was|are|were|,)
  ^ (* ){1,3}(years?|months?|weeks?|days?|decades?|century|centuries) (later|earlier)
  ^ (a|the) (second|third|fourth|final|related|similar|further|resulting|remaining|new|two|three|four)(?! *est | most )
  ^ (after|before|since|despite|following|beyond|besides) (that|which|it)
  (^ |, )(in|of|for|among|at) (that|those|both)|(his|her|its|their) (next|other|subsequent)
  ^ (see|even so|otherwise|alternatively|equally|equivalently|specifically|en route|in any case)|^ (his|her|its) latter
  on the other hand|the same reason|it was (here|there)|^ (if|when) that|(was|were|is) (once )?again|*ed there
  ^ (examples|exceptions|regardless|more (broadly|generally|recently|specifically))
  however|nevertheless|nonetheless|therefore|thus|hence|consequently|accordingly|meanwhile
  likewise|similarly|(by|in) contrast ,|conversely|subsequently|thereafter|afterwards?|aforementioned
  instead(?! of)|in turn|(as well|too) $
  such(?! as)|the latter|the former (,|is|was|being)
  (since|until|by|from) (then|there)|the (following|next|previous|preceding)
  (that|the same) (same )?(year|time|period|day|month|season|decade|century|era|point|date)
  (see|shown|listed|described|given|mentioned) (above|below)
  all (three|four|five) (,|$)
  of the (two|three|four|five) (*s )?(,|$|is|was|and)
`);

export const allegation = phrases(`
  alleg*|accus*|convict*|indict*|arrest*|charged with|charges of|on … charges|guilty|sentenced|suspect*|prosecut*
  imprison*|jailed|prison|lawsuits?|sued|impeach*|investigat(ed|ion) (for|into)|under investigation|leaked|fabricat(ed|ing) (* )?(stories|data|evidence)|scandals?|misconduct
  fraud*|(?<!anti )corrupt*|brib*|embezzl*|launder*|doping|plagiar*|cheat*|banned (for|from)|sanctioned for
  abus*|harass*|assault(ed|ing|s)|murder*|crimes?(?! (film|fiction|novel|drama|thriller))|criminals?|traffick*
  terroris*|extremis*|fugitive
  charged (in|for|over)|plead*|on trial|tried for|wanted (by|for)|fined|disgrace*|stripped of
  suspended (for|from)|resign* (amid|over)
  (sexual|indecent) assault|offenders?|theft|stole|stealing|thief|robber*|kidnap*|smuggl*|extort*|perjur*
  forger*|tax evasion|insider trading
  scam*|ponzi|hoax*|con (man|artist)|swindl*|spying|espionage|treason|gangsters?|mobsters?|mafia|cartel
  drug (lord|deal*)|warlord
  supremacist|neo nazi|deni(er|al)|lied|lying (to|about)|repress*|kleptocra*|autocra*|nepotis*|match fixing
  controvers*|critici[sz]ed|conspiracy theor*|[dm]isinformation|false (claims|statements|or)|racist
  antisemit*|authoritarian*|dictator*|backsliding|rights violations|rigg(ed|ing)|notori*|infam*
`);
