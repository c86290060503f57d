import { en } from '../../src/i18n/en';
import { tr } from '../../src/i18n/tr';
import { isShown } from './isShown';

const BACK_BUTTON = [en, tr].map((t) => `[aria-label="${t.common.back}"]`).join();

/** In the reader, Escape is Back, as Android makes it for a keyboard. A sheet answers it itself. */
export function goBackByEscape({ key, repeat }: KeyboardEvent): void {
  if (key !== 'Escape' || repeat || !location.pathname.startsWith('/read/')) return;
  if (document.querySelector('[aria-modal]')) return;

  const buttons = [...document.querySelectorAll<HTMLElement>(BACK_BUTTON)];
  buttons.findLast(isShown)?.click();
}
