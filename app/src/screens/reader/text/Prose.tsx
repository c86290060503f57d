import type { RichText, Run } from '@learning-feed/core/article/model';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { useTheme } from '../../../ui/theme';
import { FoundContext, usePage } from '../pageContext';
import { Formula } from './Formula';
import { InlinePicture } from './InlinePicture';
import { piecesOf, type Piece } from './pieces';
import { StyledRun } from './StyledRun';
import { VOICES, type Voice } from './voices';

const STACKED_FORMULA = /<m(frac|table|under|over|subsup)\b/;

type Props = Omit<TextProps, 'children'> & {
  runs: RichText;
  voice: Voice;
  /** The width that a picture or a formula must not exceed, if not that of the page. */
  room?: number;
  /** How far a formula shrinks to fit, where there is a way to scroll to the rest of it. */
  leastScale?: number;
};

const isTallerThan = (lineHeight: number, run: Run): boolean =>
  run.kind === 'picture'
    ? run.picture.height > lineHeight * 0.75
    : run.kind === 'formula' && STACKED_FORMULA.test(run.mathml);

/** One text of an article, with its styles, links, formulas, small pictures and found words. */
export function Prose({ runs, voice, room, leastScale = 0, style, ...props }: Props): ReactElement {
  const theme = useTheme();
  const { typefaces, linesGrow } = useStores().services.renderer;
  const page = usePage();
  const { matches, current } = useContext(FoundContext);

  const { scale, leading, muted, typeface, fontWeight } = VOICES[voice];
  const fontSize = Math.round(page.fontSize * scale);
  const lineHeight = Math.round(fontSize * leading);
  const fitsLines = linesGrow || !runs.some((run) => isTallerThan(lineHeight, run));
  const fontFamily = typeface && typefaces[typeface];
  const font = { fontFamily, fontWeight, fontSize, color: muted ? theme.muted : theme.text };

  function draw(piece: Piece, key: number): ReactNode {
    const found = piece.match && (piece.match === current ? 'current' : 'other');

    switch (piece.kind) {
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
        return <StyledRun key={key} run={piece} font={font} found={found} />;
    }
  }

  return (
    <Text selectable {...props} style={[font, fitsLines && { lineHeight }, style]}>
      {piecesOf(runs, matches).map(draw)}
    </Text>
  );
}
