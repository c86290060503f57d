import { LANGUAGES } from '@learning-feed/core/model/language';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BackupSheets } from '../../parts/backup/BackupSheets';
import { AppMark } from '../../ui/AppMark';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { useStores } from '../../ui/storesContext';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { LANGUAGE_NAMES, useLanguage, useMessages } from '../../ui/useMessages';
import { useRoom } from '../../ui/useRoom';
import { ExampleCard } from './ExampleCard';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const t = useMessages();
  const language = useLanguage();
  const { settings, backup } = useStores();
  const { busy, pickFile } = useStore(backup);
  const { narrow, short } = useRoom();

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
          <Segmented
            label={t.onboarding.language}
            options={LANGUAGES}
            value={language}
            nameOf={(option) => LANGUAGE_NAMES[option]}
            onChange={(chosen) => settings.getState().update({ language: chosen })}
          />
          <Button
            label={t.common.continue}
            onPress={() => navigation.navigate('Interests')}
            style={styles.next}
          />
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
      {!(narrow && short) && <ExampleCard />}
      <AppText role="heading" variant={short ? 'title' : 'display'}>
        {t.onboarding.welcome}
      </AppText>
      <AppText variant={short ? 'small' : 'body'} tone="muted">
        {t.onboarding.promise}
      </AppText>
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
    paddingBottom: space.sm,
  },
  next: { marginTop: space.sm },
  restore: { minHeight: TOUCH_TARGET, marginBottom: -space.sm },
});
