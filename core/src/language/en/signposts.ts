import type { SignpostRules } from '../rules';
import { prose } from './prose';

const MONTH = prose.month.toLowerCase();

export const signposts: SignpostRules = {
  titles: [
    /\((?:disambiguation|surname|given name|name|number|year|decade)\)$/,
    /^(?:lists?|outline|timeline|glossary|bibliography) of |^index of .* articles/,
    / (?:discography|filmography|bibliography|videography)$/,
    /^ad \d+$|^\d+ (?:bce?|ad|ce)$/,
    /^\d+(?:0s|(?:st|nd|rd|th) (?:century|millennium))(?: bce?)?$/,
    /^\d{3,4}s? in |^deaths in /,
    new RegExp(`^(?:${MONTH} \\d+|\\d+ ${MONTH})(?: \\(.*liturgics\\))?$`),
  ],

  descriptions: [
    /disambiguation page|^topics referred to by the same term/,
    /^wiki[mp]edia list|^(?:sur)?name list$|^list of |^index of articles/,
    /^(?:calendar year|year|decade|day of the year|(?:natural )?number)$/,
  ],

  firstSentences: [
    /\b(?:refers? to|stands? for|may mean|may be|the name of)[^.:]{0,20}:$/,
    /\b(?:may|can|could) (?:also )?refer to(?:$|:| any| several| one of| the following)/,
    /\b(?:ships|vessels|submarines) of .{0,60} (?:been named|borne the name)/,
    /^(?:this|the following|below)\b[^.]{0,25}\b(?:lists?|index)\b/,
    /^this (?:article|page) (?:concerns the period|contains|shows|details) /,
  ],

  leads: [
    /may (?:also )?refer to:/,
    /\b(?:people|persons) with (?:the|this|that) (?:sur|given |family )?name(?: include|.{0,30}:)/,
  ],

  doubtfulTitle: /^[\d.,]+$/,
  namesWork:
    /\b(?:is|was) (?:an?|the) (?:\S+ ){0,6}(?:film|novel|album|song|band|video game|series)\b/,
};
