import type { Omitted } from '@learning-feed/core/article/model';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Network from 'lucide-react-native/icons/network';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useMessages } from '../../../ui/useMessages';
import { usePage } from '../pageContext';

const ICONS: Record<Omitted, LucideIcon> = {
  chart: ChartColumn,
  map: MapIcon,
  diagram: Network,
  sound: Volume2,
};

/** Stands where the page has something that cannot be shown here, and leads to it. */
export function Omission({ what }: { what: Omitted }): ReactElement {
  const t = useMessages();
  const theme = useTheme();
  const { viewOriginal } = usePage();
  const Icon = ICONS[what];

  return (
    <Touchable onPress={viewOriginal} style={[styles.panel, { borderColor: `${theme.muted}66` }]}>
      <Icon size={22} color={theme.muted} />
      <AppText variant="small" style={styles.words}>
        {t.reader.omitted[what]}
      </AppText>
      <ExternalLink size={18} color={theme.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
