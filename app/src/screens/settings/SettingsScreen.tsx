import { LANGUAGES } from '@learning-feed/core/model/language';
import { THEMES } from '@learning-feed/core/model/settings';
import Info from 'lucide-react-native/icons/info';
import Shapes from 'lucide-react-native/icons/shapes';
import Sprout from 'lucide-react-native/icons/sprout';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { CARDS_PER_QUESTION } from '../../stores/feed/questionPage';
import { Panel } from '../../ui/Panel';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Segmented } from '../../ui/Segmented';
import { useStores } from '../../ui/storesContext';
import { TabTitle } from '../../ui/TabTitle';
import { LANGUAGE_NAMES, useMessages } from '../../ui/useMessages';
import { AccountSection } from './account/AccountSection';
import { BackupSection } from './BackupSection';
import { ClearDataSheet } from './ClearDataSheet';
import { InterestsSheet } from './InterestsSheet';
import { OfflineSection } from './offline/OfflineSection';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen(): ReactElement {
  const { settings: t, about, common } = useMessages();
  const navigation = useAppNavigation();
  const { language, theme, interests, hideQuestions, update } = useStore(useStores().settings);
  const [sheet, setSheet] = useState<'interests' | 'clear' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen tab header={<TabTitle title={common.tabs.Settings} />}>
      <Panel>
        <SettingsRow
          icon={Shapes}
          title={t.interests}
          hint={interests.map((category) => common.categories[category]).join(', ')}
          onPress={() => setSheet('interests')}
        />
        <SettingsRow
          icon={Sprout}
          title={t.taste.title}
          hint={t.taste.hint}
          onPress={() => navigation.navigate('Taste')}
        />
      </Panel>

      <Section title={t.language} hint={t.languageHint}>
        <Segmented
          label={t.language}
          options={LANGUAGES}
          value={language}
          nameOf={(option) => LANGUAGE_NAMES[option]}
          onChange={(chosen) => update({ language: chosen })}
        />
      </Section>

      <Section title={t.theme}>
        <Segmented
          label={t.theme}
          options={THEMES}
          value={theme}
          nameOf={(option) => t.themes[option]}
          onChange={(chosen) => update({ theme: chosen })}
        />
      </Section>

      <Section title={t.questions.title} hint={t.questions.hint(CARDS_PER_QUESTION)}>
        <Segmented
          label={t.questions.title}
          options={['on', 'off'] as const}
          value={hideQuestions ? 'off' : 'on'}
          nameOf={(option) => t.questions[option]}
          onChange={(chosen) => update({ hideQuestions: chosen === 'off' })}
        />
      </Section>

      <AccountSection />
      <OfflineSection />
      <BackupSection />

      <Panel>
        <SettingsRow
          icon={Info}
          title={about.title}
          hint={about.hint}
          onPress={() => navigation.navigate('About')}
        />
        <SettingsRow
          icon={Trash}
          tone="wrong"
          title={t.clear.title}
          hint={t.clear.hint}
          onPress={() => setSheet('clear')}
        />
      </Panel>

      {sheet === 'interests' && <InterestsSheet onClose={closeSheet} />}
      {sheet === 'clear' && <ClearDataSheet onClose={closeSheet} />}
    </Screen>
  );
}
