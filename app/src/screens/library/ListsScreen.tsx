import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { listItems } from '../../stores/library/items';
import { EmptyState } from '../../ui/EmptyState';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/Screen';
import { TopBar } from '../../ui/TopBar';
import { useMessages } from '../../ui/useMessages';
import { EmptyPage } from './EmptyPage';
import { FilteredItems } from './FilteredItems';
import { NewListButton } from './NewListButton';
import { useCatalogue } from './useCatalogue';

export function ListsScreen({ navigation }: ScreenProps<'Lists'>): ReactElement {
  const t = useMessages().library.lists;
  const hasAny = useCatalogue().lists().length > 0;

  const header = (
    <TopBar title={t.name} onBack={navigation.goBack}>
      <NewListButton />
    </TopBar>
  );

  return (
    <Screen list header={header}>
      {hasAny ? (
        <FilteredItems label={t.filter} itemsOf={listItems} />
      ) : (
        <EmptyPage>
          <EmptyState icon={ListPlus} title={t.none} hint={t.noneHint} />
        </EmptyPage>
      )}
    </Screen>
  );
}
