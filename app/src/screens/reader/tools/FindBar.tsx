import { MAX_MATCHES } from '@learning-feed/core/article/find';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { SearchField } from '../../../ui/SearchField';
import { space, TOUCH_TARGET } from '../../../ui/theme';
import { useMessages } from '../../../ui/useMessages';
import { ToolTray } from './ToolTray';
import type { Find } from './useFind';

interface Props extends Find {
  onSelect: (() => void) | null;
}

export function FindBar({
  typed,
  found: { matches, current },
  type,
  step,
  onSelect,
}: Props): ReactElement {
  const t = useMessages();
  const total = t.common.number(matches.length) + (matches.length === MAX_MATCHES ? '+' : '');
  const none = typed?.trim() ? t.reader.noMatches : '';
  const close = (): void => type(null);

  return (
    <ToolTray>
      <View style={styles.steps}>
        <IconButton
          repeats
          icon={ChevronUp}
          label={t.reader.previousMatch}
          disabled={!current}
          onPress={() => step(-1)}
        />
        <IconButton
          repeats
          icon={ChevronDown}
          label={t.reader.nextMatch}
          disabled={!current}
          onPress={() => step(1)}
        />
        <AppText variant="small" tone="muted" aria-live="polite" style={styles.count}>
          {current ? `${matches.indexOf(current) + 1} / ${total}` : none}
        </AppText>
        {onSelect && (
          <IconButton icon={Highlighter} label={t.highlight.selectMatch} onPress={onSelect} />
        )}
        <Button kind="plain" label={t.common.close} onPress={close} style={styles.close} />
      </View>
      <SearchField
        autoFocus
        label={t.reader.find}
        value={typed ?? ''}
        onChange={type}
        onSubmit={() => step(1)}
      />
    </ToolTray>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingLeft: space.sm },
  close: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
});
