import type { PointerEvent as ReactPointerEvent } from 'react';
import type { TextProps } from 'react-native';

/** React Native's own figures, in milliseconds and points. */
const HOLD_MS = 500;
const SLOP = 10;

/** Letting go would otherwise click the link under the pointer, or open a touch screen's own menu. */
function swallowRestOfPress(): void {
  const swallowing = new AbortController();
  const options = { capture: true, signal: swallowing.signal };

  function swallow(event: Event): void {
    event.preventDefault();
    event.stopImmediatePropagation();
  }

  for (const type of ['click', 'contextmenu']) addEventListener(type, swallow, options);
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, () => swallowing.abort(), options);
}

function watchPress({ button, clientX, clientY }: ReactPointerEvent, act: () => void): void {
  if (button !== 0) return;

  const holding = new AbortController();
  const options = { capture: true, signal: holding.signal };
  const timer = setTimeout(() => {
    holding.abort();
    swallowRestOfPress();
    act();
  }, HOLD_MS);

  function cancel(): void {
    clearTimeout(timer);
    holding.abort();
  }

  function onMove(move: PointerEvent): void {
    if (Math.hypot(move.clientX - clientX, move.clientY - clientY) > SLOP) cancel();
  }

  addEventListener('pointermove', onMove, options);
  for (const type of ['pointerup', 'pointercancel', 'wheel'])
    addEventListener(type, cancel, options);
}

/** react-native-web's `Text` has no `onLongPress`, but passes pointer events on to its element. */
export function longPress(act: () => void): TextProps {
  const onPointerDown = (press: ReactPointerEvent): void => watchPress(press, act);
  return { onPointerDown, dataSet: { longPress: true } } as TextProps;
}
