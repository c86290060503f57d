/** How much the answer to each sort of question says of having read the article, up to 1. */
export const WORTH = {
  person: 0.9,
  city: 0.8,
  name: 0.75,
  country: 0.7,
  year: 0.7,
  amount: 0.65,
  rank: 0.6,
  term: 0.55,
  count: 0.5,
  description: 0.5,
  /** A name whose wrong options may be from another age or continent. */
  remoteName: 0.3,
  titleOfSentence: 0.25,

  /** What a subject's name or common sense half tells, and what hardly matters. */
  slight: 0.2,
  titleOfDefinition: 0.1,

  /** Asked only in place of a second title question running. */
  poor: -0.4,
  /** Asked only where the lead has nothing else that is new. */
  lastResort: -1,
  /** A title that its options or its kind's name half give away. */
  looseTitle: -1.1,
  /** Asked only to keep the same question from coming twice running. */
  unfair: -2,
} as const;
