import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { space, TOUCH_TARGET } from '../../ui/theme';
import { useMessages } from '../../ui/useMessages';

export function Invitation({ onSearch }: { onSearch(text: string): void }): ReactElement {
  const t = useMessages();

  return (
    <EmptyState icon={Compass} title={t.search.invitation} hint={t.search.invitationHint}>
      <View style={styles.ideas}>
        {t.search.ideas.map((idea) => (
          <Button
            key={idea}
            kind="secondary"
            label={idea}
            onPress={() => onSearch(idea)}
            style={styles.idea}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  ideas: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  idea: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg },
});
