import type { CatalogueState } from '../../stores/library/catalogue';
import { useStores } from '../../ui/storesContext';
import { useWhileFocused } from '../../ui/useWhileFocused';

export function useCatalogue(): CatalogueState {
  const { catalogue } = useStores();
  return useWhileFocused(catalogue.subscribe, catalogue.getState);
}
