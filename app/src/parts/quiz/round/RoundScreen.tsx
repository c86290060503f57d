import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RoundState } from '../../../stores/quiz/roundMoves';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useAppNavigation } from '../../../ui/routes';
import { Screen } from '../../../ui/Screen';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { Results } from './Results';
import { RoundQuestion } from './RoundQuestion';
import { Steps } from './Steps';

interface Props {
  state: RoundState;
  /** Shown when the screen is reached with no round under way, as by its address in a browser. */
  invitation: ReactNode;
  /** Shown under the score. */
  earnings: ReactNode;
}

/** A quiz or a review, from its first question to its results. The round ends with the screen. */
export function RoundScreen({ state, invitation, earnings }: Props): ReactElement {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { round, choose, drop, next, leave } = state;
  const question = round?.questions[round.index];

  useEffect(() => leave, [leave]);

  function dropAndGoOn(): void {
    drop();
    next();
  }

  const header = (
    <View style={styles.header}>
      <IconButton icon={X} label={t.common.close} onPress={navigation.goBack} />
      {round && <Steps round={round} />}
    </View>
  );

  if (!round) return <Screen header={header}>{invitation}</Screen>;

  const footer = question ? (
    <Button
      label={t.common.continue}
      disabled={round.choices.length <= round.index}
      onPress={next}
    />
  ) : (
    <Button label={t.quiz.done} onPress={navigation.goBack} />
  );

  return (
    <Screen list header={header} footer={footer}>
      {question ? (
        <RoundQuestion round={round} question={question} onChoose={choose} onDrop={dropAndGoOn} />
      ) : (
        <Results round={round}>{earnings}</Results>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingBottom: 0 },
});
