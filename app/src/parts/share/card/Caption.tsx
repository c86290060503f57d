import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import { AppMark } from '../../../ui/AppMark';
import { categoryLook } from '../../../ui/categoryLook';
import { useStores } from '../../../ui/storesContext';
import { LIGHT } from '../../../ui/theme';
import { MESSAGES } from '../../../ui/useMessages';
import { PX } from './pixels';
import { creditLines, printedAddress, type CreditedPicture } from './smallPrint';

function titlePixels({ length }: string): number {
  if (length > 90) return 46;
  if (length > 44) return 56;
  return length > 16 ? 70 : 92;
}

interface PrintProps {
  pixels: number;
  leading?: number;
  serif?: boolean;
  style: StyleProp<TextStyle>;
  children: string;
}

/** The image is the same whatever text size the sender's phone is set to. */
function Print({ pixels, leading = 1.4, serif, style, children }: PrintProps): ReactElement {
  const { typefaces } = useStores().services.renderer;
  const size = { fontSize: pixels * PX, lineHeight: Math.round(pixels * leading) * PX };

  return (
    <Text allowFontScaling={false} style={[size, serif && { fontFamily: typefaces.serif }, style]}>
      {children}
    </Text>
  );
}

function Masthead({ card }: { card: Card }): ReactElement {
  const t = MESSAGES[card.lang];
  const { Icon, colour } = categoryLook(card.category);

  return (
    <View style={styles.masthead}>
      <Icon size={34 * PX} color={colour} />
      <Print pixels={29} style={[styles.category, { color: colour }]}>
        {card.category ? t.common.categories[card.category] : t.share.noCategory}
      </Print>
      <AppMark size={54 * PX} />
      <Print pixels={29} serif style={styles.bold}>
        {t.common.appName}
      </Print>
    </View>
  );
}

interface Props {
  card: Card;
  picture: CreditedPicture | null;
  scale: number;
}

/** All the card's text, in the language of its article. */
export function Caption({ card, picture, scale }: Props): ReactElement {
  return (
    <View style={styles.caption}>
      <Masthead card={card} />
      <Print pixels={titlePixels(card.title) * scale} leading={1.22} serif style={styles.bold}>
        {card.title}
      </Print>
      {card.hook !== '' && (
        <Print pixels={37 * scale} serif style={styles.hook}>
          {card.hook}
        </Print>
      )}
      <View style={styles.foot}>
        <Print pixels={26 * scale} style={styles.address}>
          {printedAddress(card)}
        </Print>
        <Print pixels={20 * scale} style={styles.credits}>
          {creditLines(picture, MESSAGES[card.lang]).join('\n')}
        </Print>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 14 * PX, paddingHorizontal: 64 * PX, paddingVertical: 44 * PX },
  masthead: { flexDirection: 'row', alignItems: 'center', gap: 14 * PX },
  category: { flex: 1, fontWeight: '700' },
  bold: { fontWeight: '700', color: LIGHT.text },
  hook: { color: LIGHT.text },
  foot: {
    gap: 6 * PX,
    marginTop: 16 * PX,
    paddingTop: 24 * PX,
    borderTopWidth: 2 * PX,
    borderColor: LIGHT.line,
  },
  address: { fontWeight: '600', color: LIGHT.text },
  credits: { color: LIGHT.muted },
});
