import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from '../../src/platform/doubleTap';

/**
 * A touch on the button that another has just brought under the finger counts as a double tap.
 * Covering the spot meanwhile makes a script that drives the page wait, rather than lose its tap.
 */
export function coverTappedSpot({ pointerType, target, clientX, clientY }: PointerEvent): void {
  const pressed = (target as Element).closest('button, [tabindex="0"]');
  if (pointerType !== 'touch' || !pressed) return;

  requestAnimationFrame(() => {
    if (pressed.contains(document.elementFromPoint(clientX, clientY))) return;

    const cover = document.createElement('div');
    cover.style.cssText = `position: fixed; left: ${clientX}px; top: ${clientY}px;
      padding: ${DOUBLE_TAP_REACH}px; translate: -50% -50%`;
    document.documentElement.append(cover);
    setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
  });
}
