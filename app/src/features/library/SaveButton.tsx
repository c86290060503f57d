import type { Card } from '@learning-feed/core/model/card';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';

export function SaveButton({ card, disc }: { card: Card; disc?: boolean }): ReactElement {
  return <IconButton icon={Bookmark} label="Save" disc={disc} onPress={() => card} />;
}
