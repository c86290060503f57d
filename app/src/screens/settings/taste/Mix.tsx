import { CATEGORIES } from '@learning-feed/core/model/category';
import { sum } from '@learning-feed/core/model/numbers';
import type { Weights } from '@learning-feed/core/taste/weights';
import type { ReactElement } from 'react';
import { CategoryMeter } from '../../../ui/CategoryMeter';
import { Section } from '../../../ui/Section';
import { useMessages } from '../../../ui/useMessages';

/** Each weight as what it means to the reader: the chance that a card is of that category. */
export function Mix({ weights }: { weights: Weights }): ReactElement {
  const t = useMessages();
  const total = sum(Object.values(weights));
  const most = Math.max(...Object.values(weights));
  const ranked = [...CATEGORIES].sort((a, b) => weights[b] - weights[a]);

  return (
    <Section title={t.settings.taste.mix} hint={t.settings.taste.mixHint}>
      {ranked.map((category) => (
        <CategoryMeter
          key={category}
          category={category}
          figure={t.common.percent(weights[category] / total)}
          share={weights[category] / most}
        />
      ))}
    </Section>
  );
}
