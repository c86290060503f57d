import type { Reason } from '@learning-feed/core/feed/reason';
import type { Wording } from '@learning-feed/core/feed/wording';
import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import type { TypeSizes } from './typeSizes';

/** A face lays a card's text out in a column around its picture, which takes the height that is left. */
export interface FaceProps<Kind extends Reason['kind'] = Reason['kind']> extends Wording {
  card: Card;
  reason: Extract<Reason, { kind: Kind }>;
  sizes: TypeSizes;
  picture: ReactElement;
}
