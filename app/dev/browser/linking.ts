import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../../src/ui/routes';

/** Gives each screen an address, so that the browser's Back and Reload work. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Feed: '',
          Search: 'search',
          Library: 'library',
          Progress: 'progress',
          Settings: 'settings',
        },
      },
      Welcome: 'welcome',
      Interests: 'welcome/interests',
      AccountOffer: 'welcome/account',
      Reader: 'read/:lang(en|tr)/:title',
      Original: 'original/:lang(en|tr)/:title',
      Path: 'path/:id',
      Lists: 'lists',
      List: 'lists/:id',
      Highlights: 'highlights',
      Quiz: 'quiz',
      Review: 'review',
      Practice: 'practice',
      Taste: 'taste',
      About: 'about',
      SignIn: 'sign-in',
    },
  },
};
