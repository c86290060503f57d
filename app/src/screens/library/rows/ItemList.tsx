import type { Highlight } from '@learning-feed/core/highlight/highlight';
import type { List } from '@learning-feed/core/library/lists';
import { LegendList } from '@legendapp/list/react-native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../parts/lists/ListRow';
import { FIRST_ITEMS, firstOf, type Item } from '../../../stores/library/items';
import type { ShelfRow } from '../../../stores/library/libraryStore';
import { AppText } from '../../../ui/AppText';
import { useAppNavigation } from '../../../ui/routes';
import { useStores } from '../../../ui/storesContext';
import { column, space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { ArticleMenu } from './ArticleMenu';
import { HighlightMenu } from './HighlightMenu';
import { HighlightRow } from './HighlightRow';
import { LibraryRow } from './LibraryRow';

const USUAL_ROW_HEIGHT = 84;
const USUAL_PASSAGE_HEIGHT = 130;

const keyOfItem = ({ kind, id }: Item): string => `${kind}/${id}`;

interface Props {
  /** Called again only when it is another function, or when the reader nears the end. */
  items(): Iterable<Item>;
  list?: List;
  header?: ReactElement;
  /** A guess, which spares the first frame the rows that the header pushes out of sight. */
  headerHeight?: number;
  empty: ReactElement;
}

export function ItemList({ items, list, header, headerHeight, empty }: Props): ReactElement {
  const t = useMessages().library;
  const { renderer } = useStores().services;
  const navigation = useAppNavigation();
  const [article, setArticle] = useState<ShelfRow | null>(null);
  const [highlight, setHighlight] = useState<Highlight | null>(null);
  const [count, setCount] = useState(FIRST_ITEMS);
  const shown = useMemo(() => firstOf(items(), count), [items, count]);

  function draw(item: Item): ReactElement {
    switch (item.kind) {
      case 'saved':
      case 'recent':
        return <LibraryRow shelf={item.kind} id={item.id} list={list} onMenu={setArticle} />;

      case 'highlight':
        return (
          <HighlightRow id={item.id} startsArticle={item.startsArticle} onMenu={setHighlight} />
        );

      case 'list':
        return (
          <View style={styles.inset}>
            <ListRow
              list={item.list}
              onPress={() => navigation.navigate('List', { id: item.id })}
            />
          </View>
        );

      case 'heading':
        return (
          <AppText
            role="heading"
            aria-level={2}
            variant="smallLabel"
            tone="muted"
            style={styles.heading}
          >
            {t[item.id].name}
          </AppText>
        );
    }
  }

  return (
    <>
      <LegendList
        data={shown}
        extraData={list}
        keyExtractor={keyOfItem}
        renderItem={({ item }) => <View style={column}>{draw(item)}</View>}
        ListHeaderComponent={header && <View style={column}>{header}</View>}
        ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
        onEndReached={() => setCount(Math.max(count, 2 * shown.length))}
        onEndReachedThreshold={3}
        estimatedItemSize={shown[0]?.kind === 'highlight' ? USUAL_PASSAGE_HEIGHT : USUAL_ROW_HEIGHT}
        estimatedHeaderSize={headerHeight}
        recycleItems={false}
        {...renderer.listUnderKeyboard}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {article && <ArticleMenu row={article} list={list} onClose={() => setArticle(null)} />}
      {highlight && <HighlightMenu highlight={highlight} onClose={() => setHighlight(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The last row can be scrolled clear of the Undo notice.
  content: { flexGrow: 1, paddingBottom: USUAL_ROW_HEIGHT },
  inset: { paddingHorizontal: space.xl },
  heading: { paddingHorizontal: space.xl, paddingTop: space.lg },
  empty: { ...column, flexGrow: 1, padding: space.xl },
});
