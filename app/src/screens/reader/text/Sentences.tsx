import type { RichText } from '@learning-feed/core/article/model';
import type { Span } from '@learning-feed/core/text/words';
import type { ReactElement, ReactNode } from 'react';
import { Text, type GestureResponderEvent } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { useTheme } from '../../../ui/theme';
import type { Marking } from '../highlight/markingContext';
import type { Shown } from './folds';
import { NoteSign } from './NoteSign';

interface Props {
  runs: RichText;
  pieces: readonly Shown[];
  marking: Marking;
  draw(piece: Shown, key: number, onLongPress: () => void): ReactNode;
}

/** What was put between the runs, such as a button, goes with the stretch before it. */
function byStretch(pieces: readonly Shown[]): Map<number, Shown[]> {
  const stretches = new Map<number, Shown[]>();
  let start = 0;

  for (const piece of pieces) {
    if ('stretch' in piece) start = piece.stretch ?? start;
    stretches.set(start, [...(stretches.get(start) ?? []), piece]);
  }
  return stretches;
}

/**
 * A phone tells which nested text was touched, but not which letter. So each sentence of the rows
 * near the screen is one, which costs no view: a paragraph stays a single native text.
 */
export function Sentences({ runs, pieces, marking, draw }: Props): ReactElement[] {
  const theme = useTheme();
  const { services, isSecondTap } = useStores();
  const { marked, selected, selectAt, deselect } = marking;
  const own = marked.filter((one) => one.runs === runs);

  return [...byStretch(pieces)].map(([start, stretch], index, all) => {
    const end = all[index + 1]?.[0] ?? Infinity;
    const covers = (span: Span): boolean => span.start <= start && start < span.end;
    const under = own.filter(covers);
    const endsNote = under.some((one) => one.highlight.note !== '' && one.end <= end);
    const isSelected = selected?.runs === runs && covers(selected);

    const select = (): void => selectAt(runs, start);
    const onTap = under.length > 0 ? select : selected ? deselect : undefined;
    const onPress = (event?: GestureResponderEvent): void => {
      if (!isSecondTap(event?.nativeEvent ?? {})) onTap?.();
    };

    return (
      <Text
        key={start}
        {...services.renderer.longPress(select)}
        onPress={onTap && !isSelected ? onPress : undefined}
        style={[
          under.length > 0 && { backgroundColor: theme.highlight },
          isSelected && { backgroundColor: theme.selection },
        ]}
      >
        {stretch.map((piece, key) => draw(piece, key, select))}
        {endsNote && <NoteSign />}
      </Text>
    );
  });
}
