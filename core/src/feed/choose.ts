import type { Card } from '../model/card';
import type { Random } from '../model/random';
import type { Topic } from '../model/topic';
import { appealOf, opinionOf, type Taste } from '../taste/taste';
import { traitsOf } from '../taste/traits';
import { POOL_SIZE } from './demand';
import { pickDate, type Pooled } from './pooled';
import { BATCH_SIZE } from './slots';

/** How many of the cards before a slot bear on it. */
export const RECENT_CARDS = 8;

// Bonuses and costs, in the units of appeal, where a skip and a long look lie 1.2 apart.
/** For a card's worth. It all but decides a newcomer's cards, and a surprise. */
const WORTH = { usual: 0.8, foremost: 4 };
/** For a card listed under an article that the reader opened. Such cards make up its thread. */
const THREAD = 0.9;
/** For a trait that little is known of, so that the feed keeps exploring. */
const CURIOSITY = 1;
const CHANCE = 0.15;
/** Against repeating a recent card. */
const ECHO = { topic: 0.06, word: 0.2, thread: 1 };
const THIRD_IN_A_ROW = 100;

/** Whether the reader has yet to see a whole batch. */
export const isNewcomer = ({ looks }: Taste): boolean => looks < BATCH_SIZE;

export interface Surroundings {
  taste: Taste;
  /** The cards before the slot, the nearest last. */
  recent: readonly Pooled[];
  /** The two cards after it, when one in the middle is being replaced. */
  following: readonly Pooled[];
  random: Random;
}

/** The topics that would run to three in a row if the card between these had one of them. */
export function runningTopics({ recent, following }: Surroundings): Topic[] {
  const around = [...recent.slice(-2), ...following].map(({ card }) => card.topic);
  return around.flatMap((topic, at) => (topic && topic === around[at + 1] ? topic : []));
}

const threadOf = ({ origin }: Pooled): string | null =>
  origin?.kind === 'related' ? `thread:${origin.title}` : null;

/** What it costs to repeat each trait or thread of the recent cards: the nearer, the more. */
function echoesOf(recent: readonly Pooled[]): Map<string, number> {
  const echoes = new Map<string, number>();

  recent
    .slice(-RECENT_CARDS)
    .reverse()
    .forEach((pooled, distance) => {
      const add = (key: string, cost: number): void =>
        void echoes.set(key, (echoes.get(key) ?? 0) + cost * (1 - distance / RECENT_CARDS));

      const thread = threadOf(pooled);
      if (thread) add(thread, ECHO.thread);
      for (const { key, word } of traitsOf(pooled.card)) add(key, word ? ECHO.word : ECHO.topic);
    });
  return echoes;
}

/** How much a card has for it, whatever its place in the feed. */
function meritOf({ card, worth }: Pooled, taste: Taste): number {
  return appealOf(taste, card) + WORTH.usual * worth;
}

/** What makes way for a new card: the picks of other days, or the least wanted card of a full pool. */
export function displacedBy(added: Pooled, pooled: readonly Pooled[], taste: Taste): Card[] {
  const { id, category, topic } = added.card;
  const date = pickDate(added);
  const outdated = pooled.filter((other) => date && (pickDate(other) ?? date) !== date);

  const pool = pooled.filter(
    ({ card }) => card.category === category && card.topic === topic && card.id !== id,
  );
  const least = (pool.length < POOL_SIZE ? [] : pool)
    .map((other) => ({ other, merit: meritOf(other, taste) }))
    .sort((a, b) => b.merit - a.merit)
    .slice(POOL_SIZE - 1);
  return [...outdated, ...least.map(({ other }) => other)].map(({ card }) => card);
}

/** The best card for a slot. A surprise wants a fact, on which the reader has shown no feeling. */
export function chooseCard(
  cards: readonly Pooled[],
  surprise: boolean,
  surroundings: Surroundings,
): Pooled | undefined {
  const { taste, recent, random } = surroundings;
  const echoes = echoesOf(recent);
  const running = new Set<Topic | null>(runningTopics(surroundings));
  const perWorth = surprise || isNewcomer(taste) ? WORTH.foremost : WORTH.usual;

  function scoreOf(pooled: Pooled): number {
    const thread = threadOf(pooled);
    const pull = thread ? THREAD : 0;
    const appeal = appealOf(taste, pooled.card);
    let echo = thread ? (echoes.get(thread) ?? 0) : 0;
    let doubt = 0;

    for (const trait of traitsOf(pooled.card)) {
      doubt = Math.max(doubt, opinionOf(taste, trait).doubt);
      echo += echoes.get(trait.key) ?? 0;
    }
    if (running.has(pooled.card.topic)) echo += THIRD_IN_A_ROW;

    const promise = surprise ? -Math.abs(appeal) - pull : appeal + pull;
    return (
      promise + CURIOSITY * Math.sqrt(doubt) + perWorth * pooled.worth - echo + CHANCE * random()
    );
  }

  const withFact = surprise ? cards.filter(({ telling }) => telling) : [];
  const choices = withFact.length > 0 ? withFact : cards;
  const scores = choices.map(scoreOf);
  return choices[scores.indexOf(Math.max(...scores))];
}
