import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../../package.json';
import { AppMark } from '../../../ui/AppMark';
import { AppText } from '../../../ui/AppText';
import type { ScreenProps } from '../../../ui/routes';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { useStores } from '../../../ui/storesContext';
import { space } from '../../../ui/theme';
import { TopBar } from '../../../ui/TopBar';
import { useMessages } from '../../../ui/useMessages';
import { Licences } from './Licences';
import { Point } from './Point';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { about: t, common } = useMessages();
  const { account } = useStores();

  return (
    <Screen header={<TopBar title={t.title} onBack={navigation.goBack} />}>
      <View style={styles.masthead}>
        <AppMark size={64} />
        <View style={styles.name}>
          <AppText variant="title">{common.appName}</AppText>
          <AppText tone="muted">{t.version(version)}</AppText>
        </View>
      </View>
      <AppText>{t.independence}</AppText>

      <Section title={t.privacy.title} hint={t.privacy.hint}>
        <Point {...t.privacy.wikipedia} />
        {account && <Point {...t.privacy.account} />}
        <Point {...t.privacy.yours} />
        <Point {...t.privacy.kept} />
      </Section>

      <Licences />
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  name: { flex: 1 },
});
