import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import type { Messages } from '../../../i18n/en';
import { useStores } from '../../../ui/storesContext';
import { isFault } from '../../../wikipedia/contentSource';

/** Why an article is not on screen, in the terms that the reader is told. */
export type Problem = keyof Messages['reader']['problems'];

export const PROBLEM_ICONS: Record<Problem, LucideIcon> = {
  offline: WifiOff,
  busy: CloudAlert,
  unreachable: CloudAlert,
  missing: FileX,
  unshowable: FileX,
};

export function useProblem(error: Error | null): Problem | null {
  const offline = useStore(useStores().device, (state) => state.online === false);

  if (!error) return null;
  if (isFault(error, 'missing')) return 'missing';
  if (offline) return 'offline';
  return isFault(error, 'busy') ? 'busy' : 'unreachable';
}
