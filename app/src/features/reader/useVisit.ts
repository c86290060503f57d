import type { Card } from '@learning-feed/core/model/card';
import { useFocusEffect } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../shell/storesContext';
import type { Body } from './loading/useBody';
import { useClassified } from './loading/useClassified';
import { useRelated } from './loading/useRelated';
import { createVisitStore, type VisitStore } from './visitStore';

/** The visit that this screen is, and its card with as much of a category as is known. */
export function useVisit(opened: Card, body: Body): { visit: VisitStore; card: Card } {
  const stores = useStores();
  const [visit] = useState(() => createVisitStore(stores, opened));
  const classified = useClassified(opened, body);
  const counted = useStore(visit, (state) => state.counted);
  const card = classified ?? opened;

  useFocusEffect(visit.getState().attend);
  useEffect(() => {
    if (classified) visit.getState().classify(classified);
  }, [visit, classified]);

  // The feed follows up on what was read, also if the reader never reaches the related cards.
  const { data: related } = useRelated(card, counted);
  useEffect(() => {
    if (classified && related) stores.feed.getState().offerRelated(classified, related);
  }, [stores, classified, related]);

  return { visit, card };
}
