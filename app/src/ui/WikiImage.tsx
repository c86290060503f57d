import { useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useStore } from 'zustand';
import { isWikipediaImage } from '../wikipedia/images';
import { useStores } from './storesContext';

type Props = Omit<ImageProps, 'source' | 'onError'> & {
  url: string | null;
  /** Shown instead when there is no picture, or it is not Wikipedia's, or it does not load. */
  fallback?: ReactNode;
  onFail?(): void;
};

/** A picture from Wikipedia. One that failed is tried again when the connection changes. */
export function WikiImage({ url, fallback = null, onFail, ...props }: Props): ReactNode {
  const { services, device } = useStores();
  const online = useStore(device, (state) => state.online);
  const [failed, setFailed] = useState<string>();
  const attempt = `${online} ${url}`;

  if (url === null || failed === attempt || !isWikipediaImage(url, services.wikipedia))
    return fallback;

  const source = { uri: url, headers: services.wikipedia.headers };
  return (
    <Image
      accessibilityIgnoresInvertColors
      {...props}
      source={source}
      onError={() => {
        setFailed(attempt);
        onFail?.();
      }}
    />
  );
}
