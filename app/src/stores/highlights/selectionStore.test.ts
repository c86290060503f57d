import { findInArticle } from '@learning-feed/core/article/find';
import { LONGEST_NOTE } from '@learning-feed/core/sync/kinds/highlight';
import { blocksOf, LEAD } from '../../../../core/test/articles';
import { english } from '../../../../core/test/questions';
import { launchForTest } from '../../../test/launch';
import { selectionActions } from './selectionActions';
import { createSelectionStore } from './selectionStore';

const DATED = 'The oldest tide mill in London was rebuilt in 1776.';
const VAGUE = 'This was not so.';
const card = english('Tide mill', LEAD);
const blocks = blocksOf(`<p>${LEAD} ${DATED} ${VAGUE}</p>`);

function selecting(words: string) {
  const app = launchForTest();
  const store = createSelectionStore(app);
  const select = (sought: string) =>
    store
      .getState()
      .select({ card, blocks, passage: findInArticle(blocks, sought)[0], stored: null });
  select(words);

  return {
    ...app,
    select,
    state: store.getState,
    actions: () => selectionActions(app, store, store.getState().selection),
    kept: () => app.highlights.getState().of(card.id),
  };
}

test('selecting alone keeps nothing, but a note is kept when the reader moves on', () => {
  const { select, state, kept } = selecting(VAGUE);
  select(DATED);
  expect(kept()).toEqual([]);

  state().type('Still standing?');
  state().resize('takeNext');
  select(LEAD);

  expect(kept()).toMatchObject([{ quote: { text: `${DATED} ${VAGUE}` }, note: 'Still standing?' }]);
  expect(state().note).toBe('');
});

test.each([
  ['longNote', 'ş'.repeat(LONGEST_NOTE + 1), false],
  ['notStored', 'Short', true],
])('a note refused as %s stays in its field, and closing asks first', (problem, note, diskFull) => {
  const { select, state, kept, services } = selecting(DATED);
  services.disk.full = diskFull;
  state().type(note);
  select(VAGUE);

  expect(state()).toMatchObject({ note, problem, isConfirming: true });
  expect(state().selection.quote.text).toBe(DATED);
  expect(kept()).toEqual([]);
});

test('a text that arrives while the note is being typed is not written over', () => {
  const { select, state, actions, kept, highlights } = selecting(DATED);
  actions().highlight();
  select(DATED);

  state().type('Typed here');
  highlights.getState().keep(card, { ...kept()[0], note: 'From the tablet' });
  state().close();

  expect(kept()).toMatchObject([{ note: 'From the tablet\n\nTyped here' }]);
});

test('Ask me later takes a passage only if it makes a fair question', () => {
  const { state, actions, kept, review } = selecting(VAGUE);
  actions().askLater();
  expect([state().problem, kept()]).toEqual(['noQuestion', []]);

  state().resize('takePrevious');
  actions().askLater();
  expect(review.getState().outlookOf(kept()[0].id)).toBe(1);
});
