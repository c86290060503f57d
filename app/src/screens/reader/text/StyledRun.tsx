import { readableOn } from '@learning-feed/core/article/colour';
import type { TextRun } from '@learning-feed/core/article/model';
import { barred, smallForm } from '@learning-feed/core/formula/scripts';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { TextLink } from '../../../ui/TextLink';
import { useTheme } from '../../../ui/theme';
import { usePage } from '../pageContext';
import { Barred } from './Barred';
import { FOUND_LOOKS, type FoundLook } from './foundLooks';
import { inksOn, type Inks } from './inks';
import type { Piece } from './pieces';

/** Sizes and shifts are in ems of the text around. */
const SMALL = 0.86;
const SCRIPT = 0.68;
const FOOTNOTE_MARK = 0.6;
const SHIFTS = { sup: -0.34, sub: 0.24 };
/** An exponent or an index. Words or brackets make a remark, which has to be able to wrap. */
const SHORT_SCRIPT = /^([^[\]\n]{1,12}|(?!.*\p{L}{4})[^[\]\n]{1,30})$/u;
/** "[when?]", or the page number that follows a footnote mark. */
const MARK = /[[\]]|^\s*:/;
/** A longer stretch under a bar has to be able to wrap, and takes Unicode's bar instead. */
const LONGEST_BARRED = 20;

interface Props {
  run: TextRun & Piece;
  /** Of the text around. */
  font: TextStyle & { fontSize: number; color: string };
  inks: Inks;
  found: FoundLook | undefined;
  /** Its sentence's. On a phone a link takes the whole touch, so it has to pass this on. */
  onLongPress?(): void;
}

function linesOf({ underline, strike, link }: TextRun['style']): TextStyle['textDecorationLine'] {
  const underlined = underline || (link && link.kind !== 'reference');

  if (strike) return underlined ? 'underline line-through' : 'line-through';
  return underlined ? 'underline' : 'none';
}

/**
 * Phones cannot shift part of a text off its baseline. So a script is written in Unicode's own
 * small forms where there are any, and is otherwise a view in the line, which can be moved.
 * Marks and remarks stay text: their brackets set them apart even where `top` does nothing.
 */
export function StyledRun({
  run: { text, style, stem },
  font,
  inks: around,
  found,
  onLongPress,
}: Props): ReactElement {
  const theme = useTheme();
  const { typefaces } = useStores().services.renderer;
  const { follow } = usePage();
  const { link, script, ground, colour } = style;
  const { fontSize } = font;

  const inks = ground ? inksOn(ground, theme) : around;
  const isMark = link?.kind === 'reference' || (script && MARK.test(text));
  const usualInk = isMark ? inks.muted : ground ? inks.text : font.color;
  const ink = colour ? readableOn(inks.ground, colour) : usualInk;

  const isShort = script && !isMark && SHORT_SCRIPT.test(text);
  const small = isShort ? smallForm(text, script) : null;
  const isRuled = style.bar && text.length <= LONGEST_BARRED;
  const words = style.bar && !isRuled ? (stem ?? '') + barred(small ?? text) : (small ?? text);

  const look: StyleProp<TextStyle> = [
    { color: ink, textDecorationLine: linesOf(style) },
    // A link keeps the colour of its sentence, and only a faint line tells of it.
    link && { textDecorationColor: style.strike ? ink : `${inks.accent}66` },
    style.bold && styles.bold,
    style.italic && styles.italic,
    (style.small || style.code) && { fontSize: fontSize * SMALL },
    style.code && { fontFamily: typefaces.monospace },
    (style.code || ground !== undefined) && { backgroundColor: inks.ground },
    script &&
      small === null && {
        fontSize: fontSize * (isMark ? FOOTNOTE_MARK : SCRIPT),
        top: fontSize * SHIFTS[script],
      },
    found && FOUND_LOOKS[found],
  ];

  const isView = isRuled || (isShort && small === null);
  const drawn = link ? (
    <TextLink onPress={() => follow(link)} onLongPress={onLongPress} style={[isView && font, look]}>
      {words}
    </TextLink>
  ) : (
    <Text style={[isView && font, look]}>{words}</Text>
  );
  if (isRuled)
    return (
      <Barred stem={<Text style={[font, look]}>{stem}</Text>} fontSize={fontSize} colour={ink}>
        {drawn}
      </Barred>
    );
  return isView ? <View>{drawn}</View> : drawn;
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
});
