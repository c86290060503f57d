import type { HeadingBlock, TextBlock, TextKind } from '@learning-feed/core/article/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from '../../../ui/theme';
import { Prose } from '../text/Prose';
import type { Voice } from '../text/voices';
import { Omission } from './Omission';
import { Sideways } from './Sideways';

/** Of each level of a list. An item's marker hangs in it. */
export const INDENT = 26;
const LEAST_EQUATION_SCALE = 0.72;

const VOICE_OF: Record<TextKind, Voice> = {
  paragraph: 'body',
  item: 'body',
  equation: 'body',
  term: 'term',
  title: 'dataTitle',
  note: 'aside',
  caption: 'aside',
  code: 'code',
};
const IN_BOX: Partial<Record<Voice, Voice>> = { body: 'data', term: 'dataTitle' };
const HEADING_VOICES: Partial<Record<number, Voice>> = { 2: 'section', 3: 'subsection' };

function voiceOf({ kind, place }: TextBlock): Voice {
  const voice = VOICE_OF[kind];
  if (place.box !== null) return IN_BOX[voice] ?? voice;
  return place.smallPrint && voice === 'body' ? 'source' : voice;
}

export function Heading({ block: { runs, level, place } }: { block: HeadingBlock }): ReactElement {
  const voice = (place.box === null && HEADING_VOICES[level]) || 'minorSection';

  return (
    <Prose
      role="heading"
      aria-level={level}
      runs={runs}
      voice={voice}
      style={styles[place.direction]}
    />
  );
}

interface Props {
  block: TextBlock;
  room: number;
}

function Lines({ block, room }: Props): ReactElement {
  const theme = useTheme();
  const { kind, runs, place } = block;
  const voice = voiceOf(block);

  if (runs[0]?.kind === 'omission' && runs.length === 1) return <Omission what={runs[0].what} />;

  if (kind === 'code' || kind === 'equation') {
    return (
      <Sideways
        room={room}
        style={
          kind === 'code' && [
            styles.listing,
            { backgroundColor: theme.surface, borderColor: theme.line },
          ]
        }
        contentContainerStyle={styles[kind]}
      >
        <Prose runs={runs} voice={voice} room={room - space.md} leastScale={LEAST_EQUATION_SCALE} />
      </Sideways>
    );
  }

  const headsPartOfBox = kind === 'title' && place.box !== null;
  const look = [
    styles[place.direction],
    kind === 'note' && styles.note,
    headsPartOfBox && styles.centred,
  ];
  const prose = <Prose runs={runs} voice={voice} room={room} style={look} />;
  if (!headsPartOfBox) return prose;

  return <View style={[styles.band, { backgroundColor: theme.background }]}>{prose}</View>;
}

export function TextLines({ block, room }: Props): ReactElement {
  const { marker, place } = block;
  if (marker === null) return <Lines block={block} room={room} />;

  return (
    <View style={{ flexDirection: place.direction === 'rtl' ? 'row-reverse' : 'row' }}>
      <Prose
        selectable={false}
        runs={[{ kind: 'text', text: marker, style: {} }]}
        voice={voiceOf(block)}
        style={[styles.marker, styles[place.direction]]}
      />
      <View style={styles.item}>
        <Lines block={block} room={room - INDENT} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  note: { fontStyle: 'italic' },
  band: { padding: space.sm, borderRadius: radius.sm },
  centred: { textAlign: 'center' },
  marker: { minWidth: INDENT, paddingHorizontal: space.xs },
  item: { flex: 1 },
  listing: { borderWidth: 1, borderRadius: radius.sm },
  code: { padding: space.md },
  equation: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
