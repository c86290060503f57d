import type { Category } from '@learning-feed/core/model/category';
import { LANGUAGES } from '@learning-feed/core/model/language';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LANGUAGE_NAMES, useLanguage, useMessages } from '../../i18n/useMessages';
import type { ScreenProps } from '../../shell/routes';
import { useStores } from '../../shell/storesContext';
import { AppMark } from '../../ui/AppMark';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { categoryLook } from '../../ui/categoryLook';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { OVER_PICTURE, radius, space, TOUCH_TARGET } from '../../ui/theme';
import { BackupSheets } from '../backup/BackupSheets';

const FAN: { category: Category; side: number }[] = [
  { category: 'history', side: -1 },
  { category: 'nature', side: 1 },
  { category: 'science', side: 0 },
];

function CardFan(): ReactElement {
  return (
    <View aria-hidden style={styles.fan}>
      {FAN.map(({ category, side }) => {
        const { Icon, gradient } = categoryLook(category);
        const transform = [
          { translateX: `${side * 62}%` },
          { rotate: `${side * 11}deg` },
          { scale: side === 0 ? 1 : 0.86 },
        ] as const;

        return (
          <View key={category} style={[styles.card, gradient, { transform }]}>
            <View style={styles.icon}>
              <Icon size="60%" strokeWidth={1.5} color={OVER_PICTURE.text} />
            </View>
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </View>
        );
      })}
    </View>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const t = useMessages();
  const language = useLanguage();
  const { settings, backup } = useStores();
  const { busy, pickFile } = useStore(backup);

  return (
    <Screen
      header={
        <View style={styles.name}>
          <AppMark size={28} />
          <AppText variant="rowTitle">{t.common.appName}</AppText>
        </View>
      }
      footer={
        <>
          <Button label={t.common.continue} onPress={() => navigation.navigate('Interests')} />
          <Button
            kind="plain"
            label={t.onboarding.haveBackup}
            busy={busy === 'pick'}
            onPress={() => void pickFile()}
            style={styles.restore}
          />
        </>
      }
    >
      <CardFan />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {t.onboarding.welcome}
      </AppText>
      <AppText tone="muted">{t.onboarding.promise}</AppText>
      <Segmented
        label={t.onboarding.language}
        options={LANGUAGES}
        value={language}
        nameOf={(option) => LANGUAGE_NAMES[option]}
        onChange={(chosen) => settings.getState().update({ language: chosen })}
      />
      <BackupSheets />
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.xl,
  },
  fan: { flexGrow: 1, minHeight: 130, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    height: '72%',
    maxHeight: 220,
    aspectRatio: 0.66,
    gap: 6,
    padding: space.md,
    borderRadius: radius.lg,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  icon: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  line: { height: 6, borderRadius: radius.pill, backgroundColor: OVER_PICTURE.text, opacity: 0.35 },
  titleLine: { width: '60%', height: 9, opacity: 0.9 },
  restore: { minHeight: TOUCH_TARGET, marginBottom: -space.sm },
});
