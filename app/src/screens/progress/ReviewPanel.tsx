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
  const { keptUp, waiting } = useDayPlan();

  return (
    <Section
      title={t.reviewInvitation}
      hint={keptUp > 0 ? t.keptUp(keptUp, REVIEWS_PER_DAY) : t.reviewHint(REVIEWS_PER_DAY)}
    >
      <ReviewButton />
      {waiting > 0 && (
        <AppText variant="caption" tone="muted">
          {t.waiting(waiting, NEW_PER_DAY, WAITING_KEPT)}
        </AppText>
      )}
    </Section>
  );
}
