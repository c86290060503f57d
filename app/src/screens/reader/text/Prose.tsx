import type { Omitted, RichText, Run } from '@learning-feed/core/article/model';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { TextLink } from '../../../ui/TextLink';
import { useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { FoundContext, usePage } from '../pageContext';
import { withFolds, type Shown } from './folds';
import { Formula } from './Formula';
import { inksOn } from './inks';
import { InlinePicture } from './InlinePicture';
import { Key } from './Key';
import { piecesOf } from './pieces';
import { PronunciationButton } from './PronunciationButton';
import { Sentences } from './Sentences';
import { StyledRun } from './StyledRun';
import { useSentences } from './useSentences';
import { VOICES, type Voice } from './voices';

const STACKED_FORMULA = /<m(frac|table|under|over|subsup)\b/;

type Props = Omit<TextProps, 'children'> & {
  runs: RichText;
  voice: Voice;
  /** The width that a picture or a formula must not exceed, if not that of the page. */
  room?: number;
  /** How far a formula shrinks to fit, where there is a way to scroll to the rest of it. */
  leastScale?: number;
  /** The colour behind it, if the page chose one. */
  ground?: string | null;
};

const isTallerThan = (lineHeight: number, run: Run): boolean =>
  run.kind === 'picture'
    ? run.picture.height > lineHeight * 0.75
    : run.kind === 'formula' && STACKED_FORMULA.test(run.mathml);

function OmissionLink({ what }: { what: Omitted }): ReactElement {
  return <TextLink onPress={usePage().viewOriginal}>{useMessages().reader.omitted[what]}</TextLink>;
}

/** One text of an article, with its styles, links, formulas, small pictures, found words and highlights. */
export function Prose({
  runs,
  voice,
  room,
  leastScale = 0,
  ground,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const { typefaces, linesGrow } = useStores().services.renderer;
  const page = usePage();
  const { matches, current } = useContext(FoundContext);
  const [unfolded, setUnfolded] = useState(false);
  const sentences = useSentences(runs);
  const pieces = withFolds(piecesOf(runs, matches, sentences?.cuts), unfolded);

  const { scale, leading, muted, typeface, fontWeight } = VOICES[voice];
  const fontSize = Math.round(page.fontSize * scale);
  const lineHeight = Math.round(fontSize * leading);
  const fitsLines = linesGrow || !runs.some((run) => isTallerThan(lineHeight, run));
  const fontFamily = typeface && typefaces[typeface];
  const inks = inksOn(ground, theme);
  const font = { fontFamily, fontWeight, fontSize, color: muted ? inks.muted : inks.text };

  function draw(piece: Shown, key: number, onLongPress?: () => void): ReactNode {
    if (piece.kind === 'foldButton') {
      const toggle = (): void => setUnfolded(!unfolded);
      return <PronunciationButton key={key} fontSize={fontSize} open={unfolded} onPress={toggle} />;
    }

    const found = piece.match && (piece.match === current ? 'current' : 'other');

    switch (piece.kind) {
      case 'key':
        return <Key key={key} run={piece} fontSize={fontSize} room={room ?? page.width} />;
      case 'omission':
        return <OmissionLink key={key} what={piece.what} />;
      case 'picture':
        return <InlinePicture key={key} picture={piece.picture} room={room ?? page.width} />;
      case 'formula':
        return (
          <Formula
            key={key}
            run={piece}
            font={font}
            room={room ?? page.width}
            leastScale={leastScale}
            found={found}
          />
        );
      case 'text':
        if (!found && Object.keys(piece.style).length === 0) return piece.text;
        return (
          <StyledRun
            key={key}
            run={piece}
            font={font}
            inks={inks}
            found={found}
            onLongPress={onLongPress}
          />
        );
    }
  }

  // The system's own selection also starts with a long press, so a text has one or the other.
  const selecting = sentences?.actions ?? { selectable: true };

  return (
    <Text {...selecting} {...props} style={[font, fitsLines && { lineHeight }, style]}>
      {sentences ? (
        <Sentences runs={runs} pieces={pieces} marking={sentences.marking} draw={draw} />
      ) : (
        pieces.map((piece, key) => draw(piece, key))
      )}
    </Text>
  );
}
