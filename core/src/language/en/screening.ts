import type { ScreeningTerms } from '../rules';

export const screening: ScreeningTerms = {
  nounEndings: '(?:e?s)?',

  explicit: `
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
  `,

  suggestive: `
    sexual (abuse|assault|violence|slavery|activity|activities), sexually (abus|assault)*, rapes?,
    raped, raping, rapists?, molest(ed|ation), incest, incestuous, prostitut*, brothels?, orgy, orgies,
    nudity, fetishism, bondage, voyeurism, coitus, genitals?, genitalia, vaginal, testicles?,
    anus, circumcision, castrat(ed|ion), fuck*, cunt,
    tortur(e|es|ed|ing), behead*, decapitat*, dismember*, mutilat*, impale(d|ment), cannibalism,
    (burned|burnt|boiled|buried|skinned) alive, self harm, self immolation, seppuku, putrefaction,
  `,

  grim: `
    massacr*, genocid*, atrocit*, assassin*, murder*, kill(s|ed|ing|ings)?, terroris*, bombings?
  `,

  innocent: `
    (oilseed|seed) rape, rape (seed|oil), the rape of, (debt|human) bondage, commodity fetishism,
    (against|prevention of|prohibition of|victims of) (torture|female genital mutilation),
    anti (porn*|torture|rape), same sex( sexual (acts?|activit*))?,
    (sexual|filial|galactic|market) cannibalism,
  `,
};
