/** Lets a mouse wheel, which only turns up and down, scroll a row such as the feed's filters. */
export function scrollRowByWheel(event: WheelEvent): void {
  const around = event.composedPath().filter((target) => target instanceof HTMLElement);
  const scrolling = (axis: 'overflowX' | 'overflowY'): HTMLElement | undefined =>
    around.find((element) => getComputedStyle(element)[axis] === 'auto');

  if (!event.ctrlKey && !scrolling('overflowY')) scrolling('overflowX')?.scrollBy(event.deltaY, 0);
}
