import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type HostInstance } from 'react-native';
import { useStore } from 'zustand';
import {
  selectionActions,
  type SelectionAction,
} from '../../../stores/highlights/selectionActions';
import type { Selection, SelectionStore } from '../../../stores/highlights/selectionStore';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

const ICONS: Record<SelectionAction, LucideIcon> = {
  highlight: Highlighter,
  remove: Eraser,
  askLater: Brain,
  stopAsking: Brain,
  share: Share,
  copy: Copy,
};

/** A screen reader would otherwise stay in the article, far from the tools that it just opened. */
function takeFocus(view: HostInstance | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

interface Props {
  store: SelectionStore;
  selection: Selection;
}

export function ActionRow({ store, selection }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const stores = useStores();
  const { stored } = selection;
  const isAsked = useStore(stores.review, (state) => Boolean(stored && state.reviewOf(stored.id)));

  const actions = selectionActions(stores, store, selection);
  const offered: SelectionAction[] = [
    stored ? 'remove' : 'highlight',
    isAsked ? 'stopAsking' : 'askLater',
    'share',
    'copy',
  ];

  function draw(action: SelectionAction, index: number): ReactElement {
    const Icon = ICONS[action];
    const isMain = action === 'highlight';

    return (
      <Touchable
        key={index}
        ref={index === 0 ? takeFocus : undefined}
        onPress={actions[action]}
        style={styles.action}
      >
        <View style={[styles.disc, { backgroundColor: isMain ? theme.accent : theme.accentSoft }]}>
          <Icon size={22} color={isMain ? theme.onAccent : theme.accent} />
        </View>
        <AppText variant="caption" centred>
          {t.highlight.actions[action]}
        </AppText>
      </Touchable>
    );
  }

  return <View style={styles.row}>{offered.map(draw)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: space.xs },
  action: { flex: 1, alignItems: 'center', gap: space.xs },
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
