const articles = (count: number): string => `${count} ${count === 1 ? 'article' : 'articles'}`;

export const path = {
  follow: 'Follow',
  following: 'Following',
  explore: 'Explore subjects',
  see: 'See the path',

  name: 'Path',
  length: (count: number) => `Path · ${articles(count)}`,
  building: 'Choosing the steps…',
  read: (read: number, all: number) => `${read} of ${all} read`,
  remembered: (count: number) => `${count} remembered`,
  step: (number: number) => `Step ${number}`,
  stepRead: (number: number) => `Step ${number}, read`,
  stepRemembered: 'Remembered',
  showRead: (count: number) => `Show the ${count} steps that you read`,
  next: 'Next',
  readNext: 'Read the next step',
  startWith: (title: string) => `Start with ${title}`,
  continueWith: (title: string) => `Continue with ${title}`,
  quiz: 'Quiz',

  edit: 'Edit',
  done: 'Done',
  removeStep: (title: string) => `Remove ${title}`,
  stepRemoved: 'Removed from the path',
  unfollow: 'Unfollow',
  unfollowed: 'Unfollowed',

  nextOn: (title: string) => `Next on your path · ${title}`,
  lastOn: (title: string) => `The last step of your path · ${title}`,
  finishedOn: (title: string) => `Path finished · ${title}`,
  seeLearned: 'See what you learned',
  finished: 'Path finished',
  learned: 'What you learned',
  goDeeper: 'Go deeper',

  stepOf: (number: number, title: string) => `Step ${number} of your path · ${title}`,
  near: (title: string) => `Near your path · ${title}`,
  feedEnd: "That's all of this path",
  feedEndHint: 'Read its steps, then go deeper for ten more.',

  problems: {
    gone: {
      title: "You don't follow this subject",
      hint: 'Open any article and choose Follow to make a path.',
    },
    thin: {
      title: 'This article is too thin for a path',
      hint: 'It leads to too few others. Try following a broader subject.',
    },
    noMore: {
      title: 'This subject leads no further',
      hint: 'Open one of its steps and follow that.',
    },
    tooMany: {
      title: "You can't follow more subjects",
      hint: 'Unfollow one of your paths to make room. They are listed in Search.',
    },
    offline: { title: "You're offline", hint: 'Reconnect to find the steps.' },
    unreachable: { title: "Couldn't reach Wikipedia", hint: 'Try again in a moment.' },
    unsaved: { title: "The path couldn't be saved", hint: 'Free some space on this device.' },
  },
};
