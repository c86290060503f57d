import { MOST_HIGHLIGHTS_IN_ARTICLE } from '@learning-feed/core/highlight/highlight';
import { LONGEST_NOTE } from '@learning-feed/core/sync/kinds/highlight';
import { common } from './common';

export const highlight = {
  selectSentence: (opening: string) => `Select the sentence: ${opening}`,
  selectMatch: 'Select this sentence',
  selected: (passage: string) => `Selected: ${passage}`,
  tools: 'Selected passage',
  takePrevious: { shown: 'Previous', spoken: 'Add the previous sentence' },
  takeNext: { shown: 'Next', spoken: 'Add the next sentence' },
  dropFirst: { shown: 'First', spoken: 'Leave out the first sentence' },
  dropLast: { shown: 'Last', spoken: 'Leave out the last sentence' },
  note: 'Note',
  addNote: 'Add a note',
  saveNote: 'Save the note',
  joined: 'This note was edited on two devices, so it holds both texts.',
  actions: {
    highlight: 'Highlight',
    remove: 'Remove',
    askLater: 'Ask me later',
    stopAsking: 'Stop asking',
    share: 'Share',
    copy: 'Copy',
  },
  savedArticle: 'Highlighted. The article is saved in your library.',
  removed: 'Highlight removed',
  willAsk: "Highlighted. You'll be asked about it tomorrow.",
  wontAsk: "You won't be asked about this passage",
  copied: 'Passage copied',
  gone: 'This passage has been changed or taken out. Your highlight stays in the library.',
  discardQuestion: 'Discard your changes?',
  discard: 'Discard',
  problems: {
    longNote: `A note holds up to ${common.number(LONGEST_NOTE)} characters. Shorten this one to save it.`,
    longQuote: 'This passage is too long to highlight. Leave out a sentence.',
    tooMany: `An article holds up to ${MOST_HIGHLIGHTS_IN_ARTICLE} highlights. Remove one to add another.`,
    notStored: common.writeFailed,
    noQuestion:
      'No fair question can be made of this. A passage with a date or a number works best.',
    longQuestion: 'This is too long for a question. Leave out a sentence.',
    notCopied: "The passage couldn't be copied. Try again.",
  },
};
