import { LONGEST_NOTE } from '@learning-feed/core/sync/kinds/highlight';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { SelectionStore } from '../../../stores/highlights/selectionStore';
import { AppText } from '../../../ui/AppText';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { Pinned } from '../../../ui/Pinned';
import { column, radius, space, useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useRoom } from '../../../ui/useRoom';
import { Warning } from '../../../ui/Warning';
import { ActionRow } from './ActionRow';
import { NoteField } from './NoteField';
import { ResizeRow } from './ResizeRow';

/** The tools for a selected passage. It is no sheet, so the article stays in view and scrolls. */
export function SelectionTray({ store }: { store: SelectionStore }): ReactElement | null {
  const t = useMessages();
  const theme = useTheme();
  const { short } = useRoom();
  const [isTyping, setTyping] = useState(false);
  const { selection, note, isConfirming, ...state } = useStore(store);

  const spoken = selection && t.highlight.selected(selection.quote.text);
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
  }, [spoken]);

  if (!selection) return null;

  const problem = note.trim().length > LONGEST_NOTE ? 'longNote' : state.problem;
  const isEdited = note.trim() !== (selection.stored?.note ?? '');
  // Above a small phone's keyboard there is room for the note and a few lines of the article.
  // There the note comes last, so that its button stays put when the other rows return.
  const isNoteAlone = isTyping && short;
  const actions = <ActionRow store={store} selection={selection} />;

  return (
    <View
      role="toolbar"
      aria-label={t.highlight.tools}
      onAccessibilityEscape={state.close}
      style={[styles.tray, { backgroundColor: theme.background, borderColor: theme.line }]}
    >
      <Pinned>
        <View style={[styles.rows, isNoteAlone && styles.hidden]}>
          <ResizeRow selection={selection} onResize={state.resize} onClose={state.close} />
          {short && actions}
        </View>
        {selection.stored?.isJoined && (
          <AppText variant="small" tone="muted">
            {t.highlight.joined}
          </AppText>
        )}
        <NoteField
          note={note}
          focused={isTyping}
          onChange={state.type}
          onFocusChange={setTyping}
          onSave={isEdited || isTyping ? state.close : null}
        />
        {problem && <Warning text={t.highlight.problems[problem]} />}
        {!short && actions}
      </Pinned>

      {isConfirming && problem && (
        <ConfirmSheet
          title={t.highlight.discardQuestion}
          text={t.highlight.problems[problem]}
          confirmLabel={t.highlight.discard}
          onConfirm={state.discard}
          onClose={state.keepEditing}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    ...column,
    zIndex: 1,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    boxShadow: '0 -12px 16px -8px rgba(0, 0, 0, 0.14)',
  },
  rows: { gap: space.xs },
  hidden: { display: 'none' },
});
