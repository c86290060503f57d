import { NEW_PER_DAY, REVIEWS_PER_DAY } from '@learning-feed/core/review/due';
import { WAITING_KEPT } from '@learning-feed/core/review/waiting';
import type { ReactElement } from 'react';
import { ReviewButton } from '../../parts/quiz/ReviewButton';
import { useDayPlan } from '../../parts/quiz/useDayPlan';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Section';
import { useMessages } from '../../ui/useMessages';

/** The way into today's review, and how much of the reading it keeps up with. */
export function ReviewPanel(): ReactElement {
  const { quiz: t } = useMessages();
  const { due, keptUp, waiting, daysToNext } = useDayPlan();
  const standing = keptUp > 0 ? t.keptUp(keptUp, REVIEWS_PER_DAY) : t.reviewHint;
  const outlook = due.length === 0 && daysToNext !== null ? ` ${t.nextQuestions(daysToNext)}` : '';

  return (
    <Section title={t.reviewInvitation} hint={standing + outlook}>
      <ReviewButton />
      {waiting > 0 && (
        <AppText variant="caption" tone="muted">
          {t.waiting(waiting, NEW_PER_DAY, WAITING_KEPT)}
        </AppText>
      )}
    </Section>
  );
}
