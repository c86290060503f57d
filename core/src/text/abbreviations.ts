import { wordSet } from './words';

// Each list holds both languages, since Turkish leads are full of English names.

/** Abbreviations that stand before a name. */
export const BEFORE_NAME = wordSet(`
  Mr Mrs Ms Mx Messrs Mme Mlle Dr Drs Prof Rev Revd Fr Msgr Hon Rt Pres Gov Sen Rep Amb Supt Insp
  Gen Lt Lieut Col Maj Capt Cpt Cmdr Cdr Adm Brig Sgt Cpl Pvt Mt Ft Ste Sts Sta Smt
  v vs cf viz lit feat ft aka syn var subsp ssp abbr transl pron b c d r
  Doç Yrd Yard Ord Op Opr Uzm Öğr Gör Arş Av Müh Ecz Dt Hz Sn
  Org Orgl Korg Tümg Tuğg Alb Yb Bnb Yzb Ütğm Tğm
  İng Alm Fra Ar Far Lat Yun Osm İsp İt bkz bk örn ör ö y yak yakl diğ
`);

/** Abbreviations only where a number follows: "No. 5", but "Dr. No. The film…". */
export const BEFORE_NUMBER = wordSet(`
  No no Nos nos Nr Vol vol Vols op Art art Sec Ch ch Fig fig Pt pt Ep ver Ver p pp Hob Cat Stat
  ca approx est fl reg pop Rs max min Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec
  doğ öl hük tah MÖ MS İÖ İS
`);

/** Abbreviations that may stand inside a sentence or at its end. */
export const ANYWHERE = wordSet(`
  Inc Ltd Co Cos Corp Bros Jr Sr Esq St Ave Rd Dept Univ Assn Assoc Inst Pty Pte Cie Ed Geo Chas Thos
  Pub Calif Mass Fla Ill Penn etc al sp spp
  vb vd yy Yy San Tic Şti Mah Cad Sok Apt Üniv Fak Ens Bel Gn Kur Top
`);

/** Words that open a sentence, and hardly ever continue a name. */
export const OPENERS = wordSet(`
  It Its He His She Her They Their There This These That Those Such Each Both Some Many Most Several
  The An In On At As By For From With Within Without Of To Since Until After Before During Between
  Under Over Among Along Alongside Throughout Through Upon Unlike Like Despite Due Because According
  Although Though While When Where If However Today Now Once Also Often Together Prior Following
  Originally Initially Formerly Currently Previously Historically Traditionally Widely Commonly
  Primarily Mainly Mostly Predominantly
  Born Known Built Set Based Named Made Held Led Written Formed Located Founded Created Released Owned
  Established Situated Directed Produced Developed Designed Published Considered Regarded Launched
  Voiced Opened Introduced Described Headquartered Starring Having Being Beginning Starting Nicknamed
  Bu Bunlar Bunun Buna Bunlardan Burada Ayrıca Ancak Fakat Aynı Daha Günümüzde Bugün Halen Hâlen
  Genellikle Özellikle Kendisi Onun Adını İsmini Kariyerine Şirket Şirketin Filmin Filmde Albüm
`);
