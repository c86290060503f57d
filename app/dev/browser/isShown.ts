/** False on a covered screen, which keeps its layout. */
export const isShown = (element: Element): boolean =>
  element.checkVisibility({ visibilityProperty: true });
