export const explore = {
  paths: 'Your paths',
  next: (title: string) => `Next: ${title}`,
  recent: 'Recent searches',
  clearRecent: 'Clear recent searches',
  cleared: 'Recent searches cleared',
  subjects: 'What do you want to learn?',
  subjectsHint: 'Pick a subject, and get a path of about ten articles.',
  follow: (title: string) => `Follow ${title}`,
};
