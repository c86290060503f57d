import type { Reason } from '@learning-feed/core/feed/reason';
import type { Messages } from '../../../i18n/en';

export function reasonText(reason: Reason, t: Messages): string {
  const { reasons } = t.feed;

  switch (reason.kind) {
    case 'related':
      return reasons.read(reason.title);
    case 'onThisDay':
      return reasons.onThisDay(reason.year);
    case 'topic':
      return reasons.liked(t.common.topics[reason.topic]);
    case 'word':
      return reasons.word(reason.word);
    default:
      return reasons[reason.kind];
  }
}
