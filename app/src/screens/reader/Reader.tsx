import type { Card } from '@learning-feed/core/model/card';
import { textPoints } from '@learning-feed/core/model/settings';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ShareSheet } from '../../parts/share/ShareSheet';
import { createSelectionStore } from '../../stores/highlights/selectionStore';
import { Screen } from '../../ui/Screen';
import { useStores } from '../../ui/storesContext';
import { column, space } from '../../ui/theme';
import { useSize } from '../../ui/useSize';
import { createTableScrolls } from './blocks/tableScrolls';
import { MarkingContext } from './highlight/markingContext';
import { SelectionTray } from './highlight/SelectionTray';
import { useInSight } from './highlight/useInSight';
import { useMarking } from './highlight/useMarking';
import { useOpenedPassage } from './highlight/useOpenedPassage';
import { ArticleList } from './list/ArticleList';
import { createScroller } from './list/scroller';
import { useRows } from './list/useRows';
import { useStart, type StartAnchor } from './list/useStart';
import { SummaryOnly } from './loading/SummaryOnly';
import { useBody } from './loading/useBody';
import { FoundContext, PageContext } from './pageContext';
import { ReadReward } from './ReadReward';
import { AsideView } from './tools/AsideView';
import { FindBar } from './tools/FindBar';
import { PlaceOffer } from './tools/PlaceOffer';
import { ReaderBar } from './tools/ReaderBar';
import { TextSizeBar } from './tools/TextSizeBar';
import { useAside } from './tools/useAside';
import { useBackFirst } from './tools/useBackFirst';
import { useTools } from './tools/useTools';
import { useVisit } from './useVisit';

interface Props {
  opened: Card;
  anchor: StartAnchor;
  /** The id of the highlight to open at. */
  highlight: string | undefined;
}

export function Reader({ opened, anchor, highlight }: Props): ReactElement {
  const stores = useStores();
  const { services, settings } = stores;
  const body = useBody(opened);
  const { visit, card } = useVisit(opened, body);
  const reward = useStore(visit, (state) => state.reward);

  const [scroller] = useState(() => createScroller(visit.getState().see));
  const rows = useRows(body, scroller);
  const { place } = visit.getState();
  const { dropLastLine } = place.getState();
  const passage = useOpenedPassage(highlight, body);
  const offered = useStart(highlight ? passage : anchor, body, place, rows);

  const { aside, setAside, goTo, follow, unfollow, view, viewOriginal } = useAside(
    card,
    body.blocks,
    rows,
  );
  const [selection] = useState(() => createSelectionStore(stores));
  const marking = useMarking(card, body, selection);
  const tools = useTools(body.blocks, rows, marking);
  const closeAside = (): void => setAside(null);
  useBackFirst(aside ? closeAside : tools.open ? tools.close : unfollow);

  // The lead does not wait for a layout: until there is one, the frame's width is a close guess.
  const frame = useSafeAreaFrame();
  const [size, onLayout] = useSize();
  useInSight(selection, scroller, size?.height);
  const width = Math.min((size ?? frame).width, column.maxWidth) - 2 * space.xl;
  const fontSize = useStore(settings, (state) => textPoints(state.textSize));
  const [tableScrolls] = useState(() => createTableScrolls(services.clock));
  const page = useMemo(
    () => ({
      id: card.id,
      lang: card.lang,
      fontSize,
      width,
      tableScrolls,
      follow,
      view,
      viewOriginal,
    }),
    [card.id, card.lang, fontSize, width, tableScrolls, follow, view, viewOriginal],
  );

  const bar = (
    <ReaderBar
      card={card}
      visit={visit}
      hasBody={body.blocks.length > 0}
      onContents={() => setAside({ kind: 'contents', topBlock: rows.here().block })}
      onFind={() => tools.toggle('find')}
      onTextSize={() => tools.toggle('textSize')}
    />
  );

  return (
    <PageContext value={page}>
      <Screen list header={bar}>
        <View style={styles.toolsBelow}>
          {tools.open === 'find' && <FindBar {...tools.find} onSelect={tools.selectMatch} />}
          {tools.open === 'selection' && <SelectionTray store={selection} />}
          {tools.open === 'textSize' && <TextSizeBar onClose={tools.close} />}
          {!tools.open && offered && (
            <PlaceOffer
              onAccept={() => {
                rows.jumpTo(offered);
                dropLastLine();
              }}
              onDecline={dropLastLine}
            />
          )}
          {!tools.open && body.status === 'failed' && (
            <SummaryOnly problem={body.problem} onRetry={body.retry} />
          )}
          <View onLayout={onLayout} style={styles.article}>
            <FoundContext value={tools.find.found}>
              <MarkingContext value={marking}>
                <ArticleList card={card} body={body} scroller={scroller} {...rows} />
              </MarkingContext>
            </FoundContext>
            <ReadReward reward={reward} />
          </View>
        </View>
      </Screen>

      {aside && (
        <AsideView
          aside={aside}
          card={card}
          body={body}
          onJump={(block) => {
            goTo(block);
            // A closing sheet first gives the focus back to its button.
            requestAnimationFrame(scroller.focus);
          }}
          onClose={closeAside}
        />
      )}
      <ShareSheet />
    </PageContext>
  );
}

const styles = StyleSheet.create({
  // The keyboard and screen readers reach a tool before the article, which is all but endless.
  toolsBelow: { flex: 1, flexDirection: 'column-reverse' },
  article: { flex: 1 },
});
