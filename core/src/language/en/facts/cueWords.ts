export const IS = `(is|was|are|were|be|been|being|became|becomes?|becoming|remains?|remained|considered|called|
  as|named|ranked|ranks|voted|(making|made|makes) (the )?*)( (*ly|now|still|once|often|by far|both|today|perhaps|on average|, * * ,))?`;
export const THE = `(the|(the )?(* )?*'s)`;

/** A superlative, unless it is a low rank or "most" counts things. */
export const MOST = `(?<!(\\d\\d(st|nd|rd|th)|teenth|ninth|tenth|eleventh|twelfth) )((larg|bigg|small|old|earli|young|long|short|tall|high|low|deep|fast|slow|heavi|light|
  great|fin|rich|poor|wealthi|busi|bright|hott|cold|dri|wett|dens|hard|soft|strong|weak|deadli|costli|rar|
  farth|holi|wid|bloodi|shallow|salti|loud|thick|thinn|steep|flatt|mighti|saf)est(?! (scale|unit|point|level|part|extent|* sense|sense))|
  (north|south)ernmost|best|worst|foremost|
  (?<! ([\\^]|is|are|in|of|by|for|but|at) )(most|least) (?!(recent|commonly|of|likely|often|basic|general|part|typical|usual|notably|other|*[^su ]s) |\\d)*)`;

export const EVERYWHERE = `((in|of|on) the (world(?! ocean| war)|solar system|planet|(night )?sky|(human )?body)|in the universe|on earth|
  of all time|in (* ){0,2}history|in the history|ever(?! since)|known $|of antiquity|of (the|his|her|its) (* )?(century|era|age|ages|time|generation))`;
export const CONTINENT = `(europe|asia|africa|americas?|oceania|(middle east|hemisphere|mediterranean)|united states|
  china|india|world|islam|christianity|buddhism|hinduism|literature|music|art)`;
export const KNOWN = `(known|famous|famed|lauded|renowned|noted|notable|remembered|celebrated|recogni[sz]ed|
  acclaimed|prized|revered|admired|valued)`;
export const KEY = `(key|vital|crucial|central|essential|fundamental|pivotal|decisive|major|important|
  significant|leading|prominent|critical|dominant|integral|influential|seminal|pre ?eminent|indispensable)`;
export const COUNT =
  '(#|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six|seven|eigh|nine)(teen|ty)|twenty|forty)';
export const SHARE = '(#%|percent|per cent|half|thirds?|quarters?|fifths?|tenths?)';

/** What stands before a verb whose doer is the subject, or anyone just named. */
export const ACTIVE = '(?<! (is|are|was|were|been|be|being|a|an|the|,|[\\^]) )';

/** After a verb, these show that the subject was only its object. */
export const OBJECT = '(?!(in|by|on|at|as|around|from|with|during|between|and|,|[$]|*ing) )*';
