import type { Leaning } from '@learning-feed/core/taste/leanings';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { TasteList } from './TasteList';

const LOOKS = {
  likes: { fill: 'accentSoft', tone: 'accent' },
  dislikes: { fill: 'line', tone: 'text' },
} as const;

interface Props {
  side: keyof typeof LOOKS;
  leanings: readonly Leaning[];
  onForget(key: string, name: string): void;
}

export function Leanings({ side, leanings, onForget }: Props): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { fill, tone } = LOOKS[side];

  const nameOf = (leaning: Leaning): string =>
    leaning.kind === 'topic' ? t.common.topics[leaning.topic] : `“${leaning.word}”`;

  const chip = (leaning: Leaning): ReactElement => (
    <Touchable
      key={leaning.key}
      aria-label={t.settings.taste.forget(nameOf(leaning))}
      onPress={() => onForget(leaning.key, nameOf(leaning))}
      style={[styles.chip, { backgroundColor: theme[fill] }]}
    >
      <AppText variant="smallLabel" tone={tone} style={styles.name}>
        {nameOf(leaning)}
      </AppText>
      <X size={16} color={theme[tone]} />
    </Touchable>
  );

  return (
    <TasteList name={side} items={leanings}>
      {(shown) => <View style={styles.chips}>{shown.map(chip)}</View>}
    </TasteList>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.button,
  },
  name: { flexShrink: 1 },
});
