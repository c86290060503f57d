import { retitled, type Card } from '@learning-feed/core/model/card';
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { createVisitStore, type VisitStore } from '../../stores/visit/visitStore';
import { useStores } from '../../ui/storesContext';
import type { Body } from './loading/useBody';
import { useClassified } from './loading/useClassified';
import { useRelated } from './loading/useRelated';

/** From this much progress on, the related cards are worth their request. */
const NEAR_THE_END = 0.8;

/** The old title of an article that has been moved may lead to another, so it is not to be shared. */
function useTitled(card: Card, title = card.title): Card {
  return useMemo(() => retitled(card, title), [card, title]);
}

/** The visit that this screen is, and its card with as much of a category as is known. */
export function useVisit(opened: Card, body: Body): { visit: VisitStore; card: Card } {
  const stores = useStores();
  const { profile, feed, keptRelated } = stores;
  const [visit] = useState(() => createVisitStore(stores, opened));
  const classified = useClassified(opened, body);
  const card = useTitled(classified ?? opened, body.copy?.title);
  const failed = body.status === 'failed';

  useFocusEffect(visit.getState().attend);

  useEffect(() => {
    if (!classified) return;
    visit.getState().classify(classified);
    // An opening moves the weights only once, so it waits if a retry may yet bring a category.
    if (classified.category !== null || !failed) profile.getState().signal(classified, 'open');
  }, [visit, profile, classified, failed]);

  const counted = useStore(visit, (state) => state.counted);
  const nearTheEnd = useStore(
    visit.getState().place,
    ({ view }) => (view?.sight.progress ?? 0) >= NEAR_THE_END,
  );
  const { data: related } = useRelated(card, (counted || nearTheEnd) && !failed);

  // These cards will say "Because you read …", so a glance brings none.
  useEffect(() => {
    if (!counted || !classified || !related) return;
    feed.getState().offerRelated(classified, related);
    keptRelated.keep(classified, related);
  }, [feed, keptRelated, counted, classified, related]);

  return { visit, card };
}
