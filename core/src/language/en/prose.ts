import type { ProseRules } from '../rules';
import { closesSentence, opensSentence, ownsStop } from './stops';

export const prose: ProseRules = {
  month:
    '(?:January|February|March|April|May|June|July|August|September|October|November|December)',

  hatnotes: [
    /For [^\n.]{1,150}, see /,
    /(?:Not to be confused with|See also:|Main articles?:|Further information:|Coordinates:) /,
    /This (?:article|page) (?:is about|needs|has multiple) /,
    /["“][^\n]{1,100}["”] redirects? here/,
    /In this [^\n.]{1,40} name, the /,
    /\d{1,3}°[\d′″.]*[NS] \d/,
  ],

  residue: /\[[a-z ]{1,30} needed\]|\[note \d+\]|\( ?(?:listen|help·info) ?\)/g,

  abbreviations: {
    beforeName: `
      Mr Mrs Ms Mx Messrs Mme Mlle Dr Drs Prof Rev Revd Fr Msgr Hon Rt Pres Gov Sen Rep Amb Supt Insp
      Gen Lt Lieut Col Maj Capt Cpt Cmdr Cdr Adm Brig Sgt Cpl Pvt Mt Ft Ste Sts Sta Smt
      v vs cf viz lit feat ft aka syn subsp ssp abbr transl pron b c d r
    `,
    beforeNumber: `
      No no Nos nos Nr Vol vol Vols op Art art Sec Ch ch Fig fig Pt pt Ep ver Ver p pp Hob Cat Stat
      ca approx est fl reg pop Rs max min Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec
    `,
    anywhere: `
      Inc Ltd Co Cos Corp Bros Jr Sr Esq St Ave Rd Dept Univ Assn Assoc Inst Pty Pte Cie Ed Geo Chas Thos
      Pub Calif Mass Fla Ill Penn etc al sp spp
    `,
  },

  openers: `
    It Its He His She Her They Their There This These That Those Such Each Both Some Many Most Several
    The An In On At As By For From With Within Without Of To Since Until After Before During Between
    Under Over Among Along Alongside Throughout Through Upon Unlike Like Despite Due Because According
    Although Though While When Where If However Today Now Once Also Often Together Prior Following
    Originally Initially Formerly Currently Previously Historically Traditionally Widely Commonly
    Primarily Mainly Mostly Predominantly
    Born Known Built Set Based Named Made Held Led Written Formed Located Founded Created Released Owned
    Established Situated Directed Produced Developed Designed Published Considered Regarded Launched
    Voiced Opened Introduced Described Headquartered Starring Having Being Beginning Starting Nicknamed
  `,

  ownsStop,
  closesSentence,
  opensSentence,
  mended: (text) => text,
  capitalised: (text) => text.charAt(0).toUpperCase() + text.slice(1),
};
