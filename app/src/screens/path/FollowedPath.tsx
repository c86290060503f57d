import type { Card } from '@learning-feed/core/model/card';
import { isFinished, nextStep, PATH_LENGTH, type Path } from '@learning-feed/core/path/path';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PathProgress } from '../../parts/path/PathProgress';
import type { Attempt } from '../../stores/paths/pathBuilder';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { useStores } from '../../ui/storesContext';
import { TopBar } from '../../ui/TopBar';
import { useMessages } from '../../ui/useMessages';
import { PathActions } from './PathActions';
import { PathHead } from './PathHead';
import { StepRow } from './StepRow';

const FEWEST_FOLDED = 4;

interface Props {
  path: Path;
  subject: Card | undefined;
  cards: readonly Card[];
  attempt: Attempt | undefined;
}

export function FollowedPath({ path, subject, cards, attempt }: Props): ReactElement {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { unfollow, removeStep } = useStores().paths.getState();
  const [editing, setEditing] = useState(false);
  const [showsAll, setShowsAll] = useState(false);

  const finished = isFinished(path);
  const next = cards.find(({ id }) => id === nextStep(path)?.id);
  const read = cards.filter(({ id }) => path.steps.some((step) => step.id === id && step.read));
  // On a path that went deeper, the steps already read would push the next one out of sight.
  const behind = next ? cards.indexOf(next) : 0;
  const isLong = cards.length > PATH_LENGTH && behind >= FEWEST_FOLDED;
  const folded = isLong && !showsAll ? behind : 0;
  const canRemove = editing && cards.length > 1;

  return (
    <Screen
      // Finishing and going deeper each make it another page, which is read from its top.
      key={String(finished)}
      header={
        <TopBar onBack={navigation.goBack}>
          <Button
            kind="plain"
            label={editing ? t.path.done : t.path.edit}
            onPress={() => setEditing(!editing)}
          />
        </TopBar>
      }
      footer={
        editing ? (
          <Button
            kind="danger"
            label={t.path.unfollow}
            onPress={() => {
              navigation.goBack();
              unfollow(path.id);
            }}
          />
        ) : (
          <PathActions path={path} next={next} read={read} cards={cards} attempt={attempt} />
        )
      }
    >
      <PathHead
        title={path.title}
        subject={subject}
        kicker={finished ? t.path.finished : t.path.length(path.steps.length)}
      >
        <PathProgress path={path} />
      </PathHead>

      {finished && !editing && (
        <AppText role="heading" aria-level={2} variant="title">
          {t.path.learned}
        </AppText>
      )}
      {folded > 0 && (
        <Button kind="plain" label={t.path.showRead(folded)} onPress={() => setShowsAll(true)} />
      )}
      <View role="list">
        {cards.slice(folded).map((card, at) => (
          <StepRow
            key={card.id}
            card={card}
            category={card.category ?? subject?.category ?? null}
            number={folded + at + 1}
            isRead={read.includes(card)}
            isNext={card === next}
            showsLine={finished && !editing}
            onRemove={canRemove ? () => removeStep(path.id, card.id) : undefined}
          />
        ))}
      </View>
    </Screen>
  );
}
