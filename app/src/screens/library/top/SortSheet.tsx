import { ORDERS } from '@learning-feed/core/library/shelf';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Sheet } from '../../../ui/Sheet';
import { useStores } from '../../../ui/storesContext';
import { useMessages } from '../../../ui/useMessages';
import { MenuRow } from '../MenuRow';

export function SortSheet({ onClose }: { onClose(): void }): ReactElement {
  const t = useMessages().library;
  const { order, setOrder } = useStore(useStores().library);

  return (
    <Sheet title={t.sort} onClose={onClose}>
      <View role="radiogroup" aria-label={t.sort}>
        {ORDERS.map((option) => (
          <MenuRow
            key={option}
            icon={option === order ? CircleCheck : Circle}
            tone={option === order ? 'accent' : 'text'}
            label={t.orders[option]}
            checked={option === order}
            onPress={() => {
              setOrder(option);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
