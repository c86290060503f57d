export const picture = {
  picture: 'Picture',
  view: (name: string) => (name ? `View picture: ${name}` : 'View picture'),
  credit: 'Picture: author and licence',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  author: (name: string) => `Author: ${name}`,
  /** Commons names licences in English. All but one of the usual names are abbreviations. */
  licence: (name: string) => name,
  noAuthor: 'See the file page for the author.',
  filePage: 'File page',
  failed: "The picture couldn't be loaded.",
  creditFailed: "The author and licence couldn't be loaded.",
};
