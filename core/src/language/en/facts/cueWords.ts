export const IS = `(is|was|are|were|be|been|being|became|becomes?|becoming|remains?|remained|considered|called|
  (*ed|known|seen|ranks|serves|him|her|it|and) as|
  named|ranked|ranks|voted|(making|made|makes) *)( (*ly|now|still|once|often|by far|both|today))?`;
export const THE = `(the|(the )?(* )?*'s)`;
export const RANK = '((second|third|fourth|fifth|single) )?';
export const MOST = `((larg|bigg|small|old|earli|young|long|short|tall|high|low|deep|fast|heavi|light|great|
  fin|rich|wealthi|busi|bright|hott|cold|dri|wett|dens|hard|strong|deadli|costli|rar|clos|near|
  farth|holi|wid|bloodi)est|*ernmost|best|worst|foremost|(most|least) (?!recent|common |of |likely)*)`;
export const KNOWN = `(known|famous|famed|lauded|renowned|noted|notable|remembered|celebrated|recogni[sz]ed|
  acclaimed|prized|revered|admired|valued)`;
export const KEY = `(key|vital|crucial|central|essential|fundamental|pivotal|decisive|major|important|
  significant|leading|prominent|critical|dominant|integral|influential|seminal|premier|preeminent)`;
export const ABOUT =
  '((over|about|around|nearly|almost|some|at least|more than|up to|approximately) )?';
