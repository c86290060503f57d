import type { TextRun } from '@learning-feed/core/article/model';
import { LOWERED, RAISED } from '@learning-feed/core/formula/plainForm';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { TextLink } from '../../../ui/TextLink';
import { useTheme } from '../../../ui/theme';
import { usePage } from '../pageContext';
import { HIGHLIGHTS, type Highlight } from './highlights';

/** Sizes and shifts are in ems of the text around. */
const SMALL = 0.86;
const SCRIPT = 0.68;
const SCRIPTS = { sup: { forms: RAISED, shift: -0.34 }, sub: { forms: LOWERED, shift: 0.24 } };
/** An exponent or an index. Anything longer or in brackets is a remark, which has to be able to wrap. */
const SHORT_SCRIPT = /^[^[\]\n]{1,12}$/;

interface Props {
  run: TextRun;
  /** Of the text around. */
  font: TextStyle & { fontSize: number };
  found: Highlight | undefined;
}

/**
 * Phones cannot shift part of a text off its baseline. So a script is written in Unicode's own
 * small forms where there are any, and is otherwise a view in the line, which can be moved.
 * Marks and remarks stay text: their brackets set them apart even where `top` does nothing.
 */
export function StyledRun({ run: { text, style }, font, found }: Props): ReactElement {
  const theme = useTheme();
  const { typefaces } = useStores().services.renderer;
  const { follow } = usePage();
  const { link } = style;
  const { fontSize } = font;

  const look: StyleProp<TextStyle> = [
    style.bold && styles.bold,
    style.italic && styles.italic,
    style.underline && styles.underline,
    style.strike && styles.strike,
    (style.small || style.code) && { fontSize: fontSize * SMALL },
    style.code && { fontFamily: typefaces.monospace, backgroundColor: theme.line },
    style.colour !== undefined && { color: style.colour },
    found && HIGHLIGHTS[found],
  ];
  const script = style.script && SCRIPTS[style.script];
  const shifted = script && { fontSize: fontSize * SCRIPT, top: fontSize * script.shift };

  if (link) {
    return (
      <TextLink onPress={() => follow(link)} style={[look, shifted]}>
        {text}
      </TextLink>
    );
  }
  if (!script || !SHORT_SCRIPT.test(text)) return <Text style={[look, shifted]}>{text}</Text>;

  const forms = [...text].map((character) => script.forms.get(character));
  if (!forms.includes(undefined)) return <Text style={look}>{forms.join('')}</Text>;

  return (
    <View>
      <Text style={[font, look, shifted]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  underline: { textDecorationLine: 'underline' },
  strike: { textDecorationLine: 'line-through' },
});
