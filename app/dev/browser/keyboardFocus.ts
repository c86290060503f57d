import { isShown } from './isShown';

const FOCUSABLE = 'input, button:not([tabindex="-1"]), [tabindex="0"]';
const PRESS_KEYS = ['Enter', ' ', 'Escape'];

const isUsable = (element: Element): boolean =>
  isShown(element) && !element.closest('[aria-hidden=true], :disabled');

function isInSight(element: Element): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

/** The first control in the nearest of these containers that still has one, in sight if any is. */
function firstControl(containers: HTMLElement[]): HTMLElement | undefined {
  for (const container of containers) {
    const controls = [...container.querySelectorAll<HTMLElement>(FOCUSABLE)].filter(isUsable);
    if (controls.length > 0) return controls.find(isInSight) ?? controls[0];
  }
  return undefined;
}

/**
 * A press may hide or remove its own button, and a browser then drops the focus, where a phone
 * would move it. Here it goes back to what opened the screen, or else to the nearest control.
 */
export function keepKeyboardFocus(): void {
  /** The buttons that opened the screens which now cover them. */
  let covered: HTMLElement[] = [];
  /** The element that was last pressed, and its ancestors. */
  let path: HTMLElement[] = [];

  function restore(): void {
    const { activeElement, body } = document;
    const [pressed] = path;
    if (pressed && !isShown(pressed)) covered.push(pressed);

    const opener = covered.findLast(isUsable);
    covered = [...new Set(covered)].filter((one) => one.isConnected && !isShown(one));

    const isLost = !activeElement || activeElement === body || !isUsable(activeElement);
    if (isLost) (opener ?? firstControl(path))?.focus({ preventScroll: true });
  }

  const changes = new MutationObserver(() => requestAnimationFrame(restore));

  function onKey(event: KeyboardEvent): void {
    document.body.classList.toggle('stepping', event.key === 'Tab' || event.key === 'Enter');
    if (!PRESS_KEYS.includes(event.key)) return changes.disconnect();

    path = event.composedPath().filter((target) => target instanceof HTMLElement);
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  }

  addEventListener('keydown', onKey, { capture: true });
  addEventListener('pointerdown', () => changes.disconnect(), { capture: true });
}
