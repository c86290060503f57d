import type { Quote } from '../src/highlight/quote';

export function makeQuote(text = 'The plant grows wild in Ethiopia.', offset = 0): Quote {
  return { text, before: '', after: '', leastContext: 0, offset };
}
