import type { ReactElement } from 'react';
import { Headline } from '../../../ui/Headline';
import { useStores } from '../../../ui/storesContext';
import { useMessages } from '../../../ui/useMessages';

interface Props {
  title: string;
  size: number;
  centred?: boolean;
}

/** A screen reader turns the page from here. */
export function CardTitle(props: Props): ReactElement {
  const t = useMessages();
  const { feed } = useStores();

  return (
    <Headline
      {...props}
      accessibilityActions={[
        { name: 'next', label: t.feed.next },
        { name: 'previous', label: t.feed.previous },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        feed.getState().turnBy(nativeEvent.actionName === 'next' ? 1 : -1)
      }
    />
  );
}
