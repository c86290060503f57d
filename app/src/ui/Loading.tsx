import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useMessages } from './useMessages';

/** Holds skeletons, which a screen reader meets as one "Loading". */
export function Loading(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const t = useMessages();

  return <View accessible role="progressbar" aria-label={t.common.loading} {...props} />;
}
