import { sum } from '../../model/numbers';
import type { Block } from '../model';
import { plainText, textsOf } from '../text';
import type { Rule } from './scope';

const RADIUS = 60;
const PERCENT = /(\d{1,3}(?:[.,]\d{1,9})?)\s?%|%\s?(\d{1,3}(?:[.,]\d{1,9})?)/g;
/** Rounded shares may add up to a little more than the whole. */
const MOST_IN_ALL = 1.02;

interface Slice {
  colour: string | undefined;
  share: number;
}

function slicesOf(blocks: readonly Block[]): Slice[] {
  return blocks.flatMap(textsOf).flatMap((runs) => {
    const key = runs.find((run) => run.kind === 'key');
    if (key?.shape !== 'square') return [];

    const [, before, after] = [...plainText(runs).matchAll(PERCENT)].at(-1) ?? [];
    return { colour: key.colours[0], share: Number((before ?? after)?.replace(',', '.')) / 100 };
  });
}

function pointAt(share: number): string {
  const angle = 2 * Math.PI * share;
  return [Math.sin(angle), -Math.cos(angle)].map((side) => (side * RADIUS).toFixed(2)).join(' ');
}

function svgOf(slices: readonly Slice[], whole: number): string {
  const arcTo = (share: number): string => `A${RADIUS} ${RADIUS} 0 0 1 ${pointAt(share)}`;
  let passed = 0;

  const paths = slices.map(({ colour, share }) => {
    const start = passed;
    passed += share / whole;
    // In two halves, since one arc cannot go all the way round.
    const outline = `M0 0L${pointAt(start)}${arcTo((start + passed) / 2)}${arcTo(passed)}Z`;
    return `<path d="${outline}" fill="${colour}" stroke="gray" stroke-width="0.4"/>`;
  });

  const edge = RADIUS + 1;
  return `<svg viewBox="${-edge} ${-edge} ${2 * edge} ${2 * edge}">${paths.join('')}</svg>`;
}

/** The page builds its slices from tricks of CSS, so they are drawn anew from the legend's figures. */
export const pie: Rule = (scope) => {
  const { flow, place } = scope;

  scope.collect((blocks) => {
    const slices = slicesOf(blocks);
    const total = sum(slices.map(({ share }) => share));
    const base = { place, anchors: [], length: 0 };

    if (total > 0 && total <= MOST_IN_ALL) {
      const svg = svgOf(slices, Math.max(total, 1));
      flow.emit({ ...base, kind: 'chart', svg, width: 2 * RADIUS, height: 2 * RADIUS, label: '' });
    } else {
      const runs = [{ kind: 'omission', text: '', what: 'chart' }] as const;
      flow.emit({ ...base, kind: 'caption', runs, marker: null });
    }
    blocks.forEach(flow.emit);
  });
};
