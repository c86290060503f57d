import { TEXT_LICENCE } from '@learning-feed/core/model/licence';

export const about = {
  title: 'About',
  hint: 'Privacy, licences and version',
  version: (version: string) => `Version ${version}`,
  independence:
    'An independent reader for Wikipedia. It is not made or endorsed by the Wikimedia Foundation, which owns the Wikipedia trademark.',

  privacy: {
    title: 'What leaves this device',
    hint: 'There are no ads, analytics or trackers.',
    wikipedia: {
      title: 'To Wikipedia',
      text: 'Your searches, and requests for the articles that you open, preview or save, the subjects that you follow with their steps, and the pictures that you see or share. Cards are requested by broad topic, such as space, and more often for topics that you like. Like any website, Wikipedia sees your IP address.',
    },
    account: {
      title: 'To the account server, only if you sign in',
      text: "Your e-mail address and language, your saved articles and lists, your highlights and notes, your recent reads, your place in them, your reviews under way and how they went, and each day's progress. It too sees your IP address. Deleting your account erases what it holds.",
    },
    yours: {
      title: 'Wherever you send them',
      text: 'The cards, passages and links that you share, and the backups, lists and highlights that you export. Exports hold your notes, and are not encrypted.',
    },
    kept: {
      title: 'To no server',
      text: 'Your mix, learned words, muted articles, the list of all that you remember and the time that you spend on a card.',
    },
  },

  licences: {
    title: 'Licences',
    articles: {
      title: 'Articles',
      text: `Written by Wikipedia's contributors and used under ${TEXT_LICENCE.name}. Cards and questions shorten their text, under the same licence. Every article links to its original, whose history names its authors.`,
    },
    pictures: {
      title: 'Pictures',
      text: 'Each has its own author and licence. Open a picture to see them.',
    },
    app: { title: 'This app', text: 'Open source, under the MIT licence.' },
    libraries: 'Open-source libraries',
  },
};
