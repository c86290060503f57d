import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { highlightItems } from '../../stores/library/items';
import { EmptyState } from '../../ui/EmptyState';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useMessages } from '../../ui/useMessages';
import { EmptyPage } from './EmptyPage';
import { ExportButton } from './ExportButton';
import { FilteredItems } from './FilteredItems';
import { useCatalogue } from './useCatalogue';

export function HighlightsScreen({ navigation }: ScreenProps<'Highlights'>): ReactElement {
  const t = useMessages().library.highlights;
  const hasAny = useCatalogue().highlightCount() > 0;

  const header = (
    <TopBar title={t.name} onBack={navigation.goBack}>
      {hasAny && <ExportButton what="highlights" />}
    </TopBar>
  );

  return (
    <Screen list header={header}>
      {hasAny ? (
        <FilteredItems label={t.filter} itemsOf={highlightItems} />
      ) : (
        <EmptyPage>
          <EmptyState icon={Highlighter} title={t.empty} hint={t.emptyHint} />
        </EmptyPage>
      )}
    </Screen>
  );
}
