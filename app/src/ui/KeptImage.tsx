import { useState, type ComponentProps, type ReactElement } from 'react';
import { Image } from 'react-native';
import { WikiImage } from './WikiImage';

type Props = ComponentProps<typeof WikiImage> & {
  /** From `useKeptPicture`. */
  kept: string | null;
};

/** The device's modest copy of a picture, until Wikipedia's has loaded over it. Position it absolutely. */
export function KeptImage({ kept, url, fallback, onFail, ...props }: Props): ReactElement {
  const [fetched, setFetched] = useState<string | null>();

  return (
    <>
      {kept !== null && fetched !== url && (
        <Image accessibilityIgnoresInvertColors {...props} source={{ uri: kept }} />
      )}
      <WikiImage
        {...props}
        url={url}
        fallback={kept === null ? fallback : null}
        onFail={onFail}
        onLoad={(event) => {
          setFetched(url);
          props.onLoad?.(event);
        }}
      />
    </>
  );
}
