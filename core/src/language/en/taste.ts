import { isLowerCase, wordsOf } from '../../text/words';
import type { TasteRules } from '../rules';

export const taste: TasteRules = {
  commonWords: `the and for from with that which who whose was were are has had have been its his her their
    this also not can may one two three first second last between during within into over under
    near about after before around against through among such other any all some most more many
    part type kind form former formerly professional player born died known named used based
    made found held written built century year large largest small major main new old early late
    modern common commonly often usually especially north south east west northern southern
    eastern western central national international world states kingdom american welsh zealand
    french german dutch swiss czech greek israeli pakistani korean mexican argentine chilean
    uruguayan kenyan moroccan african european england france germany italy spain europe asia
    association each where when than away`,

  asides: /...[^e]ed$|^[A-Z].*(ian|ish|ese)$/,

  stemOf: (word) => word.replace(/ies$/, 'y').replace(/s$/, '').slice(0, 7),

  tellingWords: (description, hook) =>
    description
      ? wordsOf(description)
      : wordsOf(hook.replace(/^.*? (is|are|was|were) /, '')).filter(isLowerCase),
};
