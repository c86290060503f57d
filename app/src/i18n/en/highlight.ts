export const highlight = {
  removed: 'Highlight removed',
};
