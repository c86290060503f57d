import type { Size } from '@learning-feed/core/picture/framing';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's size, and the `onLayout` that reports it. A hidden view keeps the size that it last had. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0) return;
    setSize((before) =>
      before?.width === width && before.height === height ? before : { width, height },
    );
  }, []);

  return [size, onLayout];
}
