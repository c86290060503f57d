import { makeCard } from '../../test/cards';
import { leaningsOf } from './leanings';
import { appealOf, forget, learn, NO_TASTE } from './taste';

const LEADS = {
  en: (name) => `It was begun in March 1560. Afterwards it served the ${name} court.`,
  tr: (name) => `Yapımına 3 Mart 1560'ta başlandı. Ardından ${name}'nın hizmetine girdi.`,
};
const liked = (taste) => leaningsOf(taste).likes.map(({ word }) => word);

describe.each([
  ['en', 'Roman', 'Romania'],
  ['tr', 'Roma', 'Romanya'],
])('in %s', (lang, name, lookalike) => {
  let pages = 0;
  const on = (subject) =>
    makeCard(++pages, {
      lang,
      topic: null,
      description: null,
      hook: '',
      lead: LEADS[lang](subject),
    });
  const after = (count, subject, reaction, taste = NO_TASTE) =>
    Array.from({ length: count }, () => on(subject)).reduce(
      (held, card) => learn(held, card, reaction),
      taste,
    );
  const student = after(22, name, 'countedRead');

  test('four reads that share only a name make it a liking', () => {
    expect(liked(after(3, name, 'countedRead'))).toEqual([]);
    expect(liked(after(4, name, 'countedRead'))).toEqual([name]);
  });

  test('it draws the cards that hold the name, and not a longer one', () => {
    expect(appealOf(student, on(name))).toBeGreaterThan(0.5);
    expect(appealOf(student, on(lookalike))).toBe(0);
  });

  test('it outlasts a day of swiping, but not weeks of it, nor other reading', () => {
    expect(liked(after(150, name, 'glance', student))).toEqual([name]);
    expect(liked(after(1000, name, 'glance', student))).toEqual([]);
    expect(liked(after(30, lookalike, 'countedRead', student))).toEqual([lookalike]);
  });

  test('it ends when forgotten, or after two dismissals', () => {
    expect(liked(forget(student, leaningsOf(student).likes[0].key))).toEqual([]);
    expect(liked(after(2, name, 'dismiss', student))).toEqual([]);
  });
});
