import { quoteWording, wordingOf } from '@learning-feed/core/feed/wording';
import type { Card } from '@learning-feed/core/model/card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DARK, OVER_PICTURE } from '../../../ui/theme';
import type { Special } from '../../card/specialLook';
import { Masthead } from './Masthead';
import { PX } from './pixels';
import { Print } from './Print';
import { creditLines, printedAddress, type CreditedPicture } from './smallPrint';

/** For the text that leads the image. */
function leadPixels({ length }: string): number {
  if (length > 320) return 38;
  if (length > 160) return 46;
  if (length > 90) return 52;
  if (length > 44) return 60;
  return length > 16 ? 70 : 92;
}

interface Props {
  card: Card;
  special: Special | null;
  quote: string | null;
  picture: CreditedPicture | null;
  scale: number;
}

/** All the card's text, in the language of its article. The title leads only where no fact, event or quote does. */
export function Caption({ card, special, quote, picture, scale }: Props): ReactElement {
  const { line, hook } = quote === null ? wordingOf(card, special) : quoteWording(card, quote);

  return (
    <View style={styles.caption}>
      <Masthead card={card} special={special} />
      {hook === null ? (
        <>
          <Print pixels={leadPixels(card.title) * scale} serif style={styles.title}>
            {card.title}
          </Print>
          <Print pixels={39 * scale} serif>
            {line}
          </Print>
        </>
      ) : (
        <>
          <Print pixels={leadPixels(line) * scale} serif>
            {line}
          </Print>
          <View style={styles.subject}>
            <Print pixels={38 * scale} serif style={styles.title}>
              {card.title}
            </Print>
            {hook !== '' && (
              <Print pixels={29 * scale} style={styles.hook}>
                {hook}
              </Print>
            )}
          </View>
        </>
      )}
      <View style={styles.foot}>
        <Print pixels={26 * scale} style={styles.address}>
          {printedAddress(card)}
        </Print>
        <Print pixels={20 * scale} style={styles.credits}>
          {creditLines(card.lang, special, picture).join('\n')}
        </Print>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: 16 * PX, paddingHorizontal: 64 * PX, paddingVertical: 44 * PX },
  subject: { gap: 6 * PX, marginTop: 8 * PX },
  title: { fontWeight: '700' },
  hook: { color: OVER_PICTURE.muted },
  foot: {
    gap: 8 * PX,
    marginTop: 12 * PX,
    paddingTop: 24 * PX,
    borderTopWidth: 2 * PX,
    borderColor: OVER_PICTURE.line,
  },
  address: { fontWeight: '600' },
  credits: { color: DARK.muted },
});
