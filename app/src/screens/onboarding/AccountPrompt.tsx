import Bookmark from 'lucide-react-native/icons/bookmark';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Intro } from '../../parts/account/Intro';
import { useCanSignIn } from '../../parts/account/useAccount';
import { GoalBadge } from '../../parts/progress/GoalBadge';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { radius, space, useTheme } from '../../ui/theme';
import { TopBar } from '../../ui/TopBar';
import { useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';

const BENEFITS = [
  { name: 'library', Icon: Bookmark },
  { name: 'streak', Icon: Flame },
  { name: 'privacy', Icon: ShieldCheck },
] as const;

/** The last step of onboarding. It is done at once where there is no account to offer. */
export function AccountPrompt({ onDone }: { onDone(): void }): ReactElement | null {
  const t = useMessages().account;
  const theme = useTheme();
  const navigation = useAppNavigation();
  const canSignIn = useCanSignIn();
  const { narrow, short } = useRoom();

  useEffect(() => {
    if (!canSignIn) onDone();
  }, [canSignIn, onDone]);

  if (!canSignIn) return null;

  const footer = (
    <>
      <Button label={t.skip} onPress={onDone} />
      <Button kind="secondary" label={t.signIn} onPress={() => navigation.navigate('SignIn')} />
    </>
  );

  return (
    <Screen header={<TopBar onBack={() => navigation.popTo('Interests')} />} footer={footer}>
      <View style={styles.prompt}>
        {!short && !narrow && (
          <View style={styles.badge}>
            <GoalBadge size={128} />
          </View>
        )}
        <Intro title={t.promptTitle} text={t.promptText} />
        <Panel style={styles.benefits}>
          {BENEFITS.map(({ name, Icon }) => (
            <View key={name} style={styles.benefit}>
              <View style={!narrow && [styles.disc, { backgroundColor: theme.accentSoft }]}>
                <Icon size={22} color={theme.accent} />
              </View>
              <AppText style={styles.text}>{t.benefits[name]}</AppText>
            </View>
          ))}
        </Panel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  badge: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  benefits: { gap: space.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: space.md, borderRadius: radius.pill },
  text: { flex: 1 },
});
