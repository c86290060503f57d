const PLURAL = '(?:l[ae]r)?';
const POSSESSIVE = '(?:s?[iuü])?';
const CASE = '(?:n?[iuü]n|[ny]?[aeiuü]|n?[dt][ae](?:n|ki)?|y?l[ae])?';
const COPULA = '(?:[dt][iuü]r|y?[dt][iuü])?';

/**
 * A pattern for what may follow a Turkish noun in case-folded text, or for nothing. It takes
 * "göllerindendir" for a form of "göl", and does not take "ayrıca" for one of "ay".
 */
export const TURKISH_ENDINGS = PLURAL + POSSESSIVE + CASE + COPULA;
