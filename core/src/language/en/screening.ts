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
    (type|form|kind) of tissue death, human (sacrifice|flesh|scalp), flesh eating,
    (removal|amputation|severing|cutting off) of (a|the) (* )?(limb|head|eye|skin|testicle)s?,
    severed (* ){0,3}heads?, dead human body, human body parts, gangrenous, inflicting pain,

    nigg(er|a|az|ah)s?, wetbacks?, pickaninn*, golliwog*, dark(ie|ies|y), ragheads?, towelheads?,
    faggots?, shemales?, kikes?, used to insult, coon songs?, black sambo, ching chong, slurs? (for|against|used|directed),
    (ethnic|racial|racist|homophobic|antisemitic|religious|derogatory|offensive) (slur|epithet)s?,
    (derogatory|offensive|disparaging|pejorative|racist|vulgar) (* ){0,2}(term|word|slang|name|nickname)s?,
  `,

  suggestive: `
    sexual (abuse|assault|violence|slavery|activity|activities), sexually (abus|assault)*, rapes?,
    raped, raping, rapists?, molest(ed|ation), incest, incestuous, prostitut*, brothels?, orgy, orgies,
    nudity, fetishism, bondage, voyeurism, coitus, genitals?, genitalia, vaginal, testicles?,
    anus, circumcision, castrat(ed|ion), fuck*, cunt,
    tortur(e|es|ed|ing), behead*, decapitat*, dismember*, mutilat*, impale(d|ment), cannibalism,
    (burned|burnt|boiled|buried|skinned) alive, self harm, self immolation, seppuku, putrefaction,
    scalping, gangren*, necros[ie]s, necroti[sz]ing, amputations?, eviscerat*, exsanguinat*, autops*,
    cadavers?, corpses?, mass graves?, lynchings?, stoning, necklacing, gibbeting, immurement,
    garrott?e, keelhauling, drawn and quartered, death by *ing, headhunting, shrunken heads?,
    strangulation, acid attacks?, (gunshot|stab|open) wounds?, frostbite, abscess*, myiasis,
    prolapse, pus, ulcers?, vomiting, fa?eces, defecation, suicide,
    flagellation, flogging, foot whipping, eye gouging, vivisection, infanticide, bedsores?,
    redskin, coolies?, japs?, chinks?, gooks, wogs?, pakis?, squaws?, kaffirs?, chinaman, trann(y|ies),
  `,

  grim: `
    massacr*, genocid*, atrocit*, holocaust, pogroms?, ethnic cleansing, war crim*, against humanity,
    (concentration|extermination|death|labou?r) camps?, gulag, death march*, purges?, slaughter*,
    assassin*, murder*, homicid*, kill(s|ed|ing|ings|er|ers)?, lynch(ed|ing|ings), behead*, tortur*,
    (is|are|was|were|and) (executed|hanged|shot|stabbed|guillotined), executions? of, to death,
    at the stake, shot dead, (mass|school|spree) shootings?, shootings, gunm[ae]n, opens? fire,
    terroris*, bombings?, (suicide|car|atomic) bomb*, hijack*, hostages?, kidnap*, attacks on, ([0-9]+|coordinated) (* ){0,2}attacks?,
    slave trade, famine, nazis?, death toll, rape, raped
  `,

  strife: `
    wars?, battles?, sieges?, inva(ded|sion), attack*, raid*, bomb*, troops, forces, army, conque*,
    captured, defeat*, surrender*, coup, riot*, revolt*, rebellion, uprising, overthr*, fled, shot,
    shoot*, died, dies, dead*, deaths?, execut(ed|ion), hanged, lynch*, injur*, crash*, sank, explo(ded|sion),
    earthquake, tsunami, eruption, hurricane, tornado*, flood*, fire, disaster, accident, destroy*,
    spill*, hijack*, kidnap*, arrest*, convicted, sentenced, nazis?
  `,

  pictured: `
    nudes?, naked, topless, nipples?, (human|female) breasts?, buttocks, sex, sexual*, lingerie,
    corpses?, cadavers?, dead (people|bodies|body|men|women|children|soldiers|animals), carcass*,
    autops*, dissect*, mass graves?, lynchings?, executions?, (death by|people) hanging, hangings, severed, wounds?,
    wounded, injur(y|ies), amputat*, gangrene, necrosis, lesions?, surger(y|ies), gross pathology,
    diseases and disorders, victims, massacres?, human (blood|feces|fetus*), scalping, roadkill
  `,

  innocent: `
    (oilseed|seed) rape, rape (seed|oil), the rape of, flagellation of christ, (debt|human) bondage, commodity fetishism,
    (against|prevention of|prohibition of|victims of) (torture|female genital mutilation),
    anti (porn*|torture|rape), same sex( sexual (acts?|activit*))?,
    (sexual|filial|galactic|market) cannibalism, ticket scalping, scalping trading,
    corpse (bride|flower), suicide squad, kaffir lime, squaw valley, frostbite (game )?engine,
    killer (whale|app)s?, assassin (bugs?|s creed), to kill a mockingbird, tumou?r necrosis,
  `,
};
