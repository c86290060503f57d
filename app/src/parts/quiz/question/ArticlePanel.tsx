import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Asked } from '../../../stores/review/answers';
import { AppText } from '../../../ui/AppText';
import { Panel } from '../../../ui/Panel';
import { useStores } from '../../../ui/storesContext';
import { space, TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Thumbnail } from '../../../ui/Thumbnail';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { useOpenArticle } from '../../article/useOpenArticle';
import type { Fit } from './fit';
import { QuestionActions } from './QuestionActions';
import { QuestionPicture } from './QuestionPicture';

interface Props {
  question: Asked;
  answered: boolean;
  fit: Fit;
  onDrop(): void;
}

function Article({ question, fit }: Pick<Props, 'question' | 'fit'>): ReactElement {
  const t = useMessages();
  const { muted } = useTheme();
  const openArticle = useOpenArticle();
  const { card, extraFact, reviewId, use } = question;
  const outlook = useStore(useStores().review, ({ outlookOf }) => outlookOf(reviewId));

  return (
    <Touchable onPress={() => openArticle(card)} style={styles.article}>
      <View style={styles.head}>
        {fit.smallPicture && (
          <Thumbnail url={card.imageUrl} size={card.imageSize} category={card.category} />
        )}
        <View style={styles.names}>
          <AppText serif variant={fit.compact ? 'smallLabel' : 'rowTitle'} numberOfLines={2}>
            {card.title}
          </AppText>
          {use === 'review' && outlook !== null && (
            <AppText variant="caption" tone="muted">
              {typeof outlook === 'number' ? t.quiz.comesBack(outlook) : t.quiz[outlook]}
            </AppText>
          )}
        </View>
        <ChevronRight size={20} color={muted} />
      </View>
      {fit.extraFact && extraFact !== null && <AppText variant="small">{extraFact}</AppText>}
    </Touchable>
  );
}

/** The picture, and after the answer the way to the article, with one more fact of it. */
export function ArticlePanel({ question, answered, fit, onDrop }: Props): ReactElement {
  return (
    <Panel style={[styles.panel, !fit.smallPicture && styles.tall, !answered && styles.bare]}>
      {!fit.smallPicture && <QuestionPicture question={question} answered={answered} />}
      {answered && <Article question={question} fit={fit} />}
      <QuestionActions question={question} answered={answered} onDrop={onDrop} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0, overflow: 'hidden' },
  bare: { backgroundColor: 'transparent', borderColor: 'transparent' },
  tall: { flexGrow: 1 },
  article: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.sm },
  head: {
    minHeight: TOUCH_TARGET - space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  names: { flex: 1 },
});
