import type { Card } from '@learning-feed/core/model/card';
import type { Language } from '@learning-feed/core/model/language';
import { useQuery } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';

/** Leads to the same subject in another edition. Draws nothing unless that is known to have it. */
export function LanguageOffer({ card, lang }: { card: Card; lang: Language }): ReactElement | null {
  const t = useMessages();
  const theme = useTheme();
  const { wikipedia } = useStores();
  const openArticle = useOpenArticle();

  const { data: target } = useQuery({
    queryKey: ['languageLink', card.id, lang],
    queryFn: ({ signal }) => wikipedia.languageLink(card.lang, card.pageId, lang, { signal }),
    staleTime: Infinity,
  });
  if (!target) return null;

  return (
    <Touchable
      aria-label={t.reader.readIn(t.reader.languages[lang])}
      onPress={() => openArticle({ lang, ...target })}
      style={styles.offer}
    >
      <Languages size={16} color={theme.accent} />
      <AppText variant="small" tone="accent">
        {t.reader.languages[lang]}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
