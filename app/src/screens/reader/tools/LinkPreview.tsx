import type { Card } from '@learning-feed/core/model/card';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SaveButton } from '../../../parts/article/SaveButton';
import { useOpenArticle } from '../../../parts/article/useOpenArticle';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { space } from '../../../ui/theme';
import { Thumbnail } from '../../../ui/Thumbnail';
import { useMessages } from '../../../ui/useMessages';
import { LoadingLines } from '../loading/LoadingLines';
import { ProblemPanel } from '../loading/ProblemPanel';
import { useCard } from '../loading/useCard';
import { useRedirectAnchor } from '../loading/useRedirectAnchor';
import { usePage } from '../pageContext';

function Glimpse({ card, linked }: { card: Card; linked: string }): ReactElement {
  const redirected = card.title !== linked;

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {redirected && <AppText variant="rowTitle">{card.title}</AppText>}
        {card.description !== null && (
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {card.description}
          </AppText>
        )}
        <AppText numberOfLines={7} serif>
          {card.lead}
        </AppText>
      </View>
      {card.imageUrl !== null && (
        <Thumbnail url={card.imageUrl} size={card.imageSize} category={card.category} />
      )}
    </View>
  );
}

interface Props {
  title: string;
  anchor: string | null;
  onLeave(): void;
}

/** Enough of a linked article to go on reading without it. */
export function LinkPreview({ title, anchor, onLeave }: Props): ReactElement {
  const t = useMessages();
  const { lang } = usePage();
  const openArticle = useOpenArticle();
  const { card, problem, retry } = useCard({ lang, title });
  // Asked for ahead, so that the article can open at its section at once.
  useRedirectAnchor(title, card);
  if (problem) return <ProblemPanel problem={problem} onRetry={retry} />;

  function open(): void {
    onLeave();
    openArticle({ lang, title, ...(anchor !== null && { anchor }) });
  }

  return (
    <>
      {card ? <Glimpse card={card} linked={title} /> : <LoadingLines />}
      <View style={styles.row}>
        <Button icon={BookOpen} label={t.common.open} onPress={open} style={styles.open} />
        {card && <SaveButton disc card={card} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
  open: { flex: 1 },
});
