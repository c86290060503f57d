import { MAX_INTERESTS } from '@learning-feed/core/model/settings';

export const onboarding = {
  welcome: 'Learn something with every swipe',
  promise: 'A Wikipedia feed that follows your curiosity.\nNo ads, no tracking.',
  example: {
    title: 'Saturn',
    hook: 'Saturn is the sixth planet from the Sun.',
    fact: 'It is the only planet of the Solar System less dense than water.',
  },
  haveBackup: 'I have a backup',
  language: 'Language',
  curious: 'What are you curious about?',
  pick: 'Pick three to five. Your feed learns the rest.',
  selected: (count: number) =>
    count === MAX_INTERESTS ? `${count} selected, the most you can pick` : `${count} selected`,
};
