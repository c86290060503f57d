import type { Language } from '@learning-feed/core/model/language';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Loading } from '../../ui/Loading';
import { Skeleton } from '../../ui/Skeleton';
import { space, TOUCH_TARGET, type } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';
import { useOpenUrl } from '../../ui/useOpenUrl';
import { useCredit } from './useCredit';

/** Who made a picture and on what terms, with the ways to its licence and its file page. */
export function Credit({ lang, url }: { lang: Language; url: string }): ReactElement {
  const t = useMessages();
  const openUrl = useOpenUrl();
  const { data: credit, isError, refetch } = useCredit(lang, url);

  if (isError) {
    return (
      <>
        <AppText role="alert" variant="small" tone="muted">
          {t.picture.creditFailed}
        </AppText>
        <View style={styles.links}>
          <Button
            kind="secondary"
            label={t.common.retry}
            onPress={() => void refetch()}
            style={styles.link}
          />
        </View>
      </>
    );
  }

  if (!credit) {
    return (
      <Loading style={styles.loading}>
        <Skeleton width="50%" height={type.small.lineHeight} />
        <Skeleton width="80%" height={TOUCH_TARGET} />
      </Loading>
    );
  }

  const { author, licenceUrl, filePageUrl } = credit;
  const licence = credit.licence && t.picture.licence(credit.licence);
  const facts = [author ? t.picture.author(author) : t.picture.noAuthor, !licenceUrl && licence];
  const link = (label: string, address: string): ReactElement => (
    <Button
      kind="secondary"
      icon={ExternalLink}
      label={label}
      onPress={() => openUrl(address)}
      style={styles.link}
    />
  );

  return (
    <>
      <AppText selectable variant="small" tone="muted">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      <View style={styles.links}>
        {licence !== null && licenceUrl !== null && link(licence, licenceUrl)}
        {link(t.picture.filePage, filePageUrl)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  loading: { gap: space.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  link: { minHeight: TOUCH_TARGET, maxWidth: '100%', paddingHorizontal: space.lg },
});
