import type { Language } from '@learning-feed/core/model/language';
import type { ReactElement } from 'react';
import { Sheet } from '../../ui/Sheet';

interface Props {
  lang: Language;
  url: string;
  caption: string;
  onClose(): void;
}

export function PictureViewer({ caption, onClose }: Props): ReactElement {
  return (
    <Sheet title={caption} onClose={onClose}>
      {null}
    </Sheet>
  );
}
