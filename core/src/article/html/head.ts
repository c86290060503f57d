import * as v from 'valibot';
import { plainText, textsOf } from '../text';
import { decoded } from './element';
import type { Rule } from './scope';

const topicsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ topic: v.string(), score: v.number() })),
);

export const meta: Rule = ({ draft }, { property, content }) => {
  if (property !== 'pcs:topics') return;

  const topics = v.safeParse(topicsSchema, decoded(content));
  if (topics.success) draft.head.topics = topics.output;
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
