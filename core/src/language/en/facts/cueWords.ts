export const IS = `(is|was|are|were|be|been|being|became|becomes?|becoming|remains?|remained|considered|called|
  as|named|ranked|ranks|voted|(making|made|makes) (the )?*)( (*ly|now|still|once|often|by far|both|today|perhaps))?`;
export const THE = `(the|(the )?(* )?*'s)`;
export const RANK = '((second|third|fourth|fifth|single) )?';
export const MOST = `((larg|bigg|small|old|earli|young|long|short|tall|high|low|deep|fast|slow|heavi|light|
  great|fin|rich|poor|wealthi|busi|bright|hott|cold|dri|wett|dens|hard|soft|strong|weak|deadli|costli|rar|
  farth|holi|wid|bloodi|shallow|salti|loud|thick|thinn|steep|flatt|mighti|grand|saf)est|(north|south|east|west)ernmost|best|worst|
  foremost|(most|least) (?!recent|common|of |likely|often|basic|general|part |typical|usual)*)`;
export const EVERYWHERE = `((in|of|on) the (world|universe|solar system|planet|(night )?sky|(human )?body)|on earth|
  of all time|in (* ){0,2}history|ever|of antiquity|of (the|his|her|its) (* )?(century|era|age|ages|time|generation))`;
export const KNOWN = `(known|famous|famed|lauded|renowned|noted|notable|remembered|celebrated|recogni[sz]ed|
  acclaimed|prized|revered|admired|valued)`;
export const KEY = `(key|vital|crucial|central|essential|fundamental|pivotal|decisive|major|important|
  significant|leading|prominent|critical|dominant|integral|influential|seminal|premier|pre ?eminent|indispensable)`;
export const ABOUT = `((over|about|around|nearly|almost|some|roughly|at least|more than|up to|approximately|
  an estimated|as many as) )?`;
export const COUNT =
  '(#|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six|seven|eigh|nine)(teen|ty)|twenty|forty)';
export const SHARE = '(#%|percent|per cent|half|thirds?|quarters?|fifths?|tenths?)';

/** What stands before a verb whose doer is the subject, or anyone just named. */
export const ACTIVE = '(?<! (is|are|was|were|been|be|being|a|an|the|,|[\\^]) )';

/** After a verb, these show that the subject was only its object. */
export const OBJECT = '(?!(in|by|on|at|as|around|from|with|during|between|and|,|*ing) )*';
