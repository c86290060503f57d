import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { radius, space, useTheme } from './theme';
import { useRoom } from './useRoom';

interface Props {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

/** Fills the place of content that is missing, for whatever reason. */
export function EmptyState({ icon: Icon, title, hint, children }: Props): ReactElement {
  const theme = useTheme();
  const { narrow, short } = useRoom();

  return (
    <View style={styles.state}>
      {!(narrow && short) && (
        <View style={[styles.disc, { backgroundColor: theme.accentSoft }]}>
          <Icon size={30} color={theme.accent} />
        </View>
      )}
      <AppText variant="title" centred aria-live="polite" style={styles.title}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText tone="muted" centred>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
  title: { width: '100%', maxWidth: 320 },
  disc: { padding: space.xl, borderRadius: radius.pill },
});
