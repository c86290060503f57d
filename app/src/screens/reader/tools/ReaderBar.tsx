import type { Card } from '@learning-feed/core/model/card';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SaveButton } from '../../../parts/article/SaveButton';
import type { VisitStore } from '../../../stores/visit/visitStore';
import { IconButton } from '../../../ui/IconButton';
import { useAppNavigation } from '../../../ui/routes';
import { useStores } from '../../../ui/storesContext';
import { useTheme } from '../../../ui/theme';
import { TopBar } from '../../../ui/TopBar';
import { useMessages } from '../../../ui/useMessages';

function ProgressBar({ visit }: { visit: VisitStore }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const percent = useStore(visit, ({ progress }) => Math.floor(progress * 400) / 4);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t.reader.progress}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.track, { borderColor: theme.line }]}
    >
      <View style={[styles.passed, { width: `${percent}%`, backgroundColor: theme.accent }]} />
    </View>
  );
}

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
      <ProgressBar visit={visit} />
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, borderBottomWidth: 1 },
  passed: { height: 3 },
});
