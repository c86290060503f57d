import { PATH_RULES } from '@learning-feed/core/language/pathLanguages';
import { CATEGORIES } from '@learning-feed/core/model/category';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useFollow } from '../../../parts/path/useFollow';
import { AppText } from '../../../ui/AppText';
import { useAppNavigation } from '../../../ui/routes';
import { useStores } from '../../../ui/storesContext';
import { space } from '../../../ui/theme';
import { useLanguage, useMessages } from '../../../ui/useMessages';
import { SubjectTile } from './SubjectTile';
import { useSubjectCards } from './useSubjectCards';

/** Subjects to follow, a row for each category, the reader's interests first. */
export function Subjects({ onSearch }: { onSearch(text: string): void }): ReactElement {
  const t = useMessages();
  const lang = useLanguage();
  const interests = useStore(useStores().settings, (settings) => settings.interests);
  const follow = useFollow();
  const { cardOf, find } = useSubjectCards(lang);
  const navigation = useAppNavigation();
  const [awaited, setAwaited] = useState<string | null>(null);

  // Where the card cannot be had, a search says why, or finds the article under a new title.
  async function start(title: string): Promise<void> {
    if (awaited !== null) return;

    setAwaited(title);
    const card = await find(title);
    setAwaited(null);

    if (!navigation.isFocused()) return;
    if (card) follow(card);
    else onSearch(title);
  }

  return (
    <View style={styles.subjects}>
      <View>
        <AppText role="heading" aria-level={2} variant="title">
          {t.explore.subjects}
        </AppText>
        <AppText variant="small" tone="muted">
          {t.explore.subjectsHint}
        </AppText>
      </View>

      {[...new Set([...interests, ...CATEGORIES])].map((category) => (
        <View key={category} style={styles.category}>
          <AppText role="heading" aria-level={3} variant="smallLabel" tone="muted">
            {t.common.categories[category]}
          </AppText>
          <View style={styles.tiles}>
            {PATH_RULES[lang].subjects[category].map((title) => (
              <SubjectTile
                key={title}
                title={title}
                card={cardOf(title)}
                category={category}
                busy={title === awaited}
                onPress={() => void start(title)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  subjects: { gap: space.lg },
  category: { gap: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
