import { createNoticeStore } from './noticeStore';

function withUndoable(...subjects) {
  const state = createNoticeStore().getState;
  const undone = [];
  for (const subject of subjects)
    state().show({ text: () => 'Removed', subject, undo: () => undone.push(subject) });
  return { state, undone };
}

test('quick acts are each undone once, the last first', () => {
  const { state, undone } = withUndoable('Moon', 'Tea', 'Chess');

  state().undo();
  expect(state().notice.subject).toBe('Tea');
  [1, 2, 3].forEach(() => state().undo());

  expect(undone).toEqual(['Chess', 'Tea', 'Moon']);
  expect(state().notice).toBeNull();
});

test('an Undo that goes unused takes the earlier ones with it', () => {
  const { state } = withUndoable('Moon', 'Tea');

  state().expire();

  expect(state()).toMatchObject({ notice: null, covered: [] });
});

test('a plain notice costs no Undo, and does not come back itself', () => {
  const { state } = withUndoable('Moon');
  state().show({ text: () => 'Copied' });
  state().show({ text: () => 'Signed in' });

  state().expire();

  expect(state()).toMatchObject({ notice: { subject: 'Moon' }, covered: [] });
});
