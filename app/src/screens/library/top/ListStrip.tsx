import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListCover } from '../../../parts/lists/ListCover';
import { AppText } from '../../../ui/AppText';
import { useAppNavigation } from '../../../ui/routes';
import { SmallButton } from '../../../ui/SmallButton';
import { radius, space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { useRoom } from '../../../ui/useRoom';
import { NewListButton } from '../NewListButton';
import { useCatalogue } from '../useCatalogue';

const MOST_IN_STRIP = 6;
const TILES_IN_SIGHT = 3;
/** So much of a further tile shows that there are more. */
const PEEK = 20;
const WIDEST_TILE = 140;

interface Tile {
  id: string;
  name: string;
  count: string;
  cover: ReactElement;
  open(): void;
}

function useTiles(): Tile[] {
  const t = useMessages().library;
  const theme = useTheme();
  const navigation = useAppNavigation();
  const { lists, highlightCount } = useCatalogue();
  const { short } = useRoom();

  const isFirstUse = lists().length + highlightCount() === 0;

  const tiles: Tile[] = lists()
    .slice(0, MOST_IN_STRIP)
    .map((list) => ({
      id: list.id,
      name: list.name,
      count: t.lists.count(list.articleIds.size),
      cover: <ListCover list={list} style={styles.fill} />,
      open: () => navigation.navigate('List', { id: list.id }),
    }));

  // However many lists there are, the highlights stay in sight.
  tiles.splice(short ? 0 : TILES_IN_SIGHT - 1, 0, {
    id: 'Highlights',
    name: t.highlights.name,
    count: isFirstUse ? t.highlights.emptyHint : t.highlights.passages(highlightCount()),
    cover: (
      <View style={[styles.fill, styles.marker, { backgroundColor: theme.highlight }]}>
        <Highlighter size={28} color={theme.text} />
      </View>
    ),
    open: () => navigation.navigate('Highlights'),
  });
  return tiles;
}

export function ListStrip(): ReactElement {
  const t = useMessages().library.lists;
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { narrow, short } = useRoom();
  const tiles = useTiles();

  const overflows = tiles.length > TILES_IN_SIGHT;
  const room = width - 2 * space.xl + space.sm - (overflows ? PEEK : 0);
  const tileWidth =
    Math.min(WIDEST_TILE, room / TILES_IN_SIGHT - space.sm) * Math.max(1, fontScale);
  // A tall tile would stand alone in a blank row, or leave a short screen no room for an article.
  const isAlone = tiles.length === 1;
  const isLow = short || isAlone;
  const wordsWidth = isAlone ? room - TOUCH_TARGET - 3 * space.sm : WIDEST_TILE * fontScale;

  return (
    <>
      <View style={styles.head}>
        <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
          {t.name}
        </AppText>
        {overflows && <SmallButton label={t.seeAll} onPress={() => navigation.navigate('Lists')} />}
        <NewListButton />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {tiles.map(({ id, name, count, cover, open }) => (
          <Touchable key={id} onPress={open} style={isLow ? styles.low : { width: tileWidth }}>
            {!narrow && <View style={isLow ? styles.lowCover : styles.cover}>{cover}</View>}
            <View style={isLow && { maxWidth: wordsWidth }}>
              <AppText serif variant="smallLabel" numberOfLines={isLow ? 1 : 2} style={styles.name}>
                {name}
              </AppText>
              <AppText variant="caption" tone="muted">
                {count}
              </AppText>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.md,
    paddingTop: space.xs,
  },
  title: { flexGrow: 1 },
  strip: { flexGrow: 0 },
  tiles: { gap: space.sm, paddingHorizontal: space.xl, paddingBottom: space.sm },
  cover: { aspectRatio: 4 / 3, marginBottom: 6 },
  low: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginRight: space.sm,
  },
  lowCover: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  fill: { width: '100%', height: '100%' },
  marker: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  name: { fontWeight: '700' },
});
