import type { Reason } from '@learning-feed/core/feed/reason';
import type { Messages } from '../../../i18n/en';

/** Null for a reason that would tell the reader nothing. */
export function reasonText(reason: Reason, t: Messages): string | null {
  const { reasons } = t.feed;

  switch (reason.kind) {
    case 'related':
      return reasons.read(reason.title);
    case 'step':
      return t.path.stepOf(reason.number, reason.title);
    case 'nearPath':
      return t.path.near(reason.title);
    case 'topic':
      return reasons.liked(t.common.topics[reason.topic]);
    case 'word':
      return reasons.word(reason.word);
    default:
      return null;
  }
}
