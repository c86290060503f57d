import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../../i18n/useMessages';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Section } from '../../../ui/Section';
import { space, useTheme } from '../../../ui/theme';

const AT_FIRST = 5;
const MORE = 50;

interface Props {
  /** The oldest first. */
  titles: readonly string[];
  onUnmute(title: string): void;
}

export function MutedTitles({ titles, onUnmute }: Props): ReactElement {
  const t = useMessages().settings.taste;
  const theme = useTheme();
  const [shown, setShown] = useState(AT_FIRST);

  if (titles.length === 0) return <Section title={t.muted.title} hint={t.muted.none} />;

  const newest = titles.slice(-shown).reverse();

  return (
    <Section title={t.muted.title} hint={t.muted.hint}>
      <View>
        {newest.map((title) => (
          <View key={title} style={[styles.row, { borderColor: theme.line }]}>
            <AppText style={styles.title}>{title}</AppText>
            <IconButton quiet icon={Eye} label={t.unmute(title)} onPress={() => onUnmute(title)} />
          </View>
        ))}
      </View>
      {titles.length > shown && (
        <Button kind="plain" label={t.showMore} onPress={() => setShown(shown + MORE)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  title: { flex: 1, paddingVertical: space.sm },
});
