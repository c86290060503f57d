import type { Card } from '@learning-feed/core/model/card';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { SaveButton } from '../../../parts/article/SaveButton';
import type { VisitStore } from '../../../stores/visit/visitStore';
import { IconButton } from '../../../ui/IconButton';
import { useAppNavigation } from '../../../ui/routes';
import { useStores } from '../../../ui/storesContext';
import { TopBar } from '../../../ui/TopBar';
import { useMessages } from '../../../ui/useMessages';
import { ReadingStatus } from './ReadingStatus';

interface Props {
  card: Card;
  visit: VisitStore;
  /** False while there is only the summary, which has neither contents nor much to find. */
  hasBody: boolean;
  onContents(): void;
  onFind(): void;
  onTextSize(): void;
}

export function ReaderBar({
  card,
  visit,
  hasBody,
  onContents,
  onFind,
  onTextSize,
}: Props): ReactElement {
  const t = useMessages();
  const { share } = useStores();
  const navigation = useAppNavigation();

  return (
    <>
      <TopBar onBack={navigation.goBack}>
        <IconButton
          icon={List}
          label={t.reader.contents}
          disabled={!hasBody}
          onPress={onContents}
        />
        <IconButton icon={Search} label={t.reader.find} disabled={!hasBody} onPress={onFind} />
        <IconButton icon={ALargeSmall} label={t.reader.textSize} onPress={onTextSize} />
        <SaveButton card={card} />
        <IconButton
          icon={Share2}
          label={t.common.share}
          onPress={() => share.getState().open(card)}
        />
      </TopBar>
      <ReadingStatus id={card.id} visit={visit} />
    </>
  );
}
