import { shareRead } from '@learning-feed/core/reading/coverage';
import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import { useStore } from 'zustand';
import type { ShelfRow } from '../../../stores/library/libraryStore';
import { AppText } from '../../../ui/AppText';
import { useStores } from '../../../ui/storesContext';
import { useTheme } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { useCatalogue } from '../useCatalogue';

/** An article's length, how far it is read, its highlights, and whether it is on this device. */
export function Standing({ row }: { row: ShelfRow }): ReactElement | null {
  const { library: t, common } = useMessages();
  const theme = useTheme();
  const { articles, places } = useStores();
  const catalogue = useCatalogue();
  const isOffline = useStore(articles, (state) => state.isReadyOffline(row.id));
  const isTextOnly = useStore(articles, (state) => state.isTextOnly(row.id));

  const place = places.of(row.id);
  const minutes = catalogue.minutesOf(row.id) ?? place.minutes?.whole;
  const share = row.kind === 'recent' ? row.progress : shareRead(place.read);
  const isFinished = row.kind === 'saved' && catalogue.isFinished(row.id);
  const isBegun = share > 0 || row.kind === 'recent';
  const highlights = catalogue.highlightsIn(row.id);

  const state = isFinished ? t.finished : isBegun && t.shareRead(common.percent(share));
  const stateLook = { fontWeight: '600', color: isFinished ? theme.right : theme.accent } as const;
  const facts = [
    minutes && t.minutes(minutes),
    state,
    highlights > 0 && t.highlights.count(highlights),
    isOffline && (isTextOnly ? t.textOffline : t.readyOffline),
  ].filter(Boolean);
  if (facts.length === 0) return null;

  return (
    <AppText variant="caption" tone="muted">
      {facts.map((fact, index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <Text style={fact === state && stateLook}>{fact}</Text>
        </Fragment>
      ))}
    </AppText>
  );
}
