import type { Language } from '@learning-feed/core/model/language';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCredit } from '../../../parts/picture/useCredit';
import { AppText } from '../../../ui/AppText';
import { space } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';

interface Props {
  lang: Language;
  /** Null until the picture is on screen, so that one which never loads costs no request. */
  url: string | null;
}

/** Always one line, so that the title stays put when the credit arrives. */
export function LeadCredit({ lang, url }: Props): ReactElement {
  const t = useMessages();
  const { data: credit } = useCredit(lang, url);
  const terms = credit?.licence && t.picture.licence(credit.licence);
  const [first = t.picture.credit, licence] = [credit?.author, terms].filter(Boolean);

  return (
    <View style={styles.line}>
      <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.author}>
        {first}
      </AppText>
      {licence ? (
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.licence}>
          · {licence}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  author: { flexShrink: 1 },
  licence: { flexShrink: 0, maxWidth: '60%' },
});
