import { readingMinutes } from '@learning-feed/core/article/reading';
import type { Card } from '@learning-feed/core/model/card';
import { otherLanguages } from '@learning-feed/core/model/language';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FollowButton } from '../../../parts/path/FollowButton';
import { AppText } from '../../../ui/AppText';
import { Headline } from '../../../ui/Headline';
import { space, type } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { CopyAge } from '../loading/CopyAge';
import type { Body } from '../loading/useBody';
import { LanguageOffer } from './LanguageOffer';
import { LeadPicture } from './LeadPicture';

export function ArticleHead({ card, body }: { card: Card; body: Body }): ReactElement {
  const t = useMessages();
  const minutes = useMemo(
    () => (body.status === 'done' ? readingMinutes(body.blocks) : null),
    [body],
  );
  const facts = [
    card.category && t.common.categories[card.category],
    minutes && t.reader.minutes(minutes),
  ];

  return (
    <View>
      {card.imageUrl ? (
        <LeadPicture card={card} url={card.imageUrl} />
      ) : (
        <View style={styles.noPicture} />
      )}
      <View style={styles.words}>
        <Headline selectable title={card.title} />
        <AppText variant="small" tone="muted" style={styles.facts}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        <View style={styles.offers}>
          <FollowButton card={card} />
          {otherLanguages(card.lang).map((lang) => (
            <LanguageOffer key={lang} card={card} lang={lang} />
          ))}
        </View>
        {body.copy && <CopyAge copy={body.copy} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  noPicture: { height: space.xl },
  words: { gap: 2, paddingHorizontal: space.xl },
  // The line keeps its room while it is empty, so that the lead does not move when it fills.
  facts: { minHeight: type.small.lineHeight },
  offers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    marginBottom: -space.sm,
  },
});
