import type { Card } from '@learning-feed/core/model/card';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../../ui/storesContext';
import { column, space } from '../../../ui/theme';
import { BlockRow } from '../blocks/BlockRow';
import { FoldButton } from '../blocks/FoldButton';
import { LoadingLines } from '../loading/LoadingLines';
import type { Body } from '../loading/useBody';
import { usePage } from '../pageContext';
import { ArticleFoot } from './ArticleFoot';
import { ArticleHead } from './ArticleHead';
import { keyOfRow, type Row } from './rows';
import type { Scroller } from './scroller';
import { Summary } from './Summary';
import type { Rows } from './useRows';

/** The list sizes its pool of views by this, and goes by measured rows from then on. */
const LOWEST_ROW = 28;
const DRAW_DISTANCE = 400;

interface Props extends Pick<Rows, 'rows' | 'toggle' | 'letGo'> {
  card: Card;
  body: Body;
  scroller: Scroller;
}

export function ArticleList({ card, body, scroller, rows, toggle, letGo }: Props): ReactElement {
  const list = useRef<LegendListRef>(null);
  const { fontSize, width } = usePage();
  const { listOfTexts } = useStores().services.renderer;
  const focused = useIsFocused();

  // What a covered screen shows is not being read, so the scroller is not to look at it.
  useLayoutEffect(() => {
    if (!focused) return;
    scroller.attach(list.current);
    return () => scroller.attach(null);
  }, [scroller, focused]);

  useLayoutEffect(() => scroller.hold(), [scroller, fontSize, width, focused]);
  useEffect(() => scroller.onRows(body.blocks), [scroller, rows, body.blocks]);

  useEffect(() => {
    if (focused) scroller.focus();
  }, [scroller, focused]);

  const contentOf = useCallback(
    (row: Row) => {
      switch (row.kind) {
        case 'head':
          return <ArticleHead card={card} body={body} />;
        case 'summary':
          return <Summary card={card} />;
        case 'block':
          return <BlockRow block={row.block} endsFold={row.endsFold} />;
        case 'fold':
          return <FoldButton fold={row.fold} open={row.open} onPress={() => toggle(row.fold)} />;
        case 'pending':
          return (
            <View style={styles.pending}>
              <LoadingLines />
            </View>
          );
        case 'foot':
          return <ArticleFoot card={card} withRelated={body.status === 'done'} />;
      }
    },
    [card, body, toggle],
  );
  const renderRow = useCallback(
    ({ item }: { item: Row }) => <View style={column}>{contentOf(item)}</View>,
    [contentOf],
  );

  return (
    <LegendList
      ref={list}
      {...listOfTexts}
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      extraData={renderRow}
      recycleItems={false}
      estimatedItemSize={LOWEST_ROW}
      drawDistance={DRAW_DISTANCE}
      showImmediately
      onScroll={scroller.onScroll}
      onLayout={scroller.onLayout}
      onItemSizeChanged={scroller.onRowResized}
      onUserScroll={letGo}
      role="document"
      aria-label={card.title}
      aria-busy={body.status === 'loading' || body.status === 'parsing'}
      tabIndex={0}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  pending: { padding: space.xl },
});
