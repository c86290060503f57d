import * as v from 'valibot';
import { plainText, textsOf } from '../text';
import { webAddress } from './address';
import { decoded, positiveInteger } from './element';
import { FULL_SCREEN_WIDTH, resizer } from './pictures';
import type { Rule } from './scope';

const topicsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ topic: v.string(), score: v.number() })),
);

export const meta: Rule = ({ draft: { head, page } }, attributes) => {
  const content = decoded(attributes.content);

  if (attributes.property === 'mw:pageId') {
    head.pageId = positiveInteger(content);
  } else if (attributes.property === 'mw:leadImage') {
    const url = webAddress(content, page.lang);
    const fileWidth = positiveInteger(attributes['data-file-width']);
    head.leadImageUrl = url && resizer(url, fileWidth)(FULL_SCREEN_WIDTH);
  } else if (attributes.property === 'pcs:topics') {
    const topics = v.safeParse(topicsSchema, content);
    if (topics.success) head.topics = topics.output;
  }
};

/** The reader draws the title and the description itself, so they are not blocks. */
export const pageHeader: Rule = (scope) => {
  const { draft, flow } = scope;
  if (!draft.isEmpty || draft.head.title !== null) return scope.standApart();

  scope.collect((blocks) => {
    const take = (kind: 'heading' | 'paragraph'): string | null =>
      blocks[0]?.kind === kind ? plainText(blocks.splice(0, 1).flatMap(textsOf).flat()) : null;

    draft.head.title = take('heading');
    if (draft.head.title !== null) draft.head.description = take('paragraph');
    blocks.forEach(flow.emit);
  });
};
