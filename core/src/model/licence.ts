/** Wikipedia's text is under this licence in every edition. */
export const TEXT_LICENCE = {
  name: 'CC BY-SA 4.0',
  url: 'https://creativecommons.org/licenses/by-sa/4.0/',
} as const;
