import type { Language } from '@learning-feed/core/model/language';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Feed: undefined;
  Search: { text: string } | undefined;
  Library: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type Routes = {
  Welcome: undefined;
  Interests: undefined;
  AccountOffer: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `id` is the article's, where it is known that the title leads to it today. */
  Reader: { lang: Language; title: string; id?: string; anchor?: string; highlight?: string };
  Original: { lang: Language; title: string };
  Path: { id: string };
  Lists: undefined;
  List: { id: string };
  Highlights: undefined;
  Quiz: undefined;
  Review: undefined;
  Practice: undefined;
  Taste: undefined;
  About: undefined;
  SignIn: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
