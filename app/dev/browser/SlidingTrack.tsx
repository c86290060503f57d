import { clamp } from '@learning-feed/core/model/numbers';
import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type PointerEvent,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import type { PagerTrackProps } from '../../src/platform/services';
import { SIDEWAYS_SLOP } from '../../src/ui/sideways';
import { createWheelReader } from './wheelGesture';

const KEYS: Record<string, number> = { ArrowDown: 1, PageDown: 1, ' ': 1, ArrowUp: -1, PageUp: -1 };
/** A press becomes a drag after this many pixels, and turns the page after that many. */
const DRAG_FROM = 8;
const TURN_FROM = 40;

/** React also hands up the events of a dialog that a card has opened. */
const isOnPage = ({ currentTarget, target }: SyntheticEvent): boolean =>
  currentTarget !== target && currentTarget.contains(target as Node);

/** A browser's own snapping takes a hard fling over several cards, and a light wheel tick over none. */
export function SlidingTrack(props: PagerTrackProps): ReactElement {
  const { count, height, position, active, onTurn, children } = props;
  const frame = useRef<HTMLDivElement>(null);
  const track = useRef<HTMLDivElement>(null);
  /** The page that the track rests at, or is sliding to. */
  const heading = useRef<number>(null);
  const press = useRef<{ x: number; y: number; dragging: boolean } | null>(null);
  const wentSideways = useRef(false);
  const [readWheel] = useState(createWheelReader);

  function moveTo(page: number, how: 'sliding' | 'at-once'): void {
    if (!track.current) return;
    track.current.classList.toggle('sliding', how === 'sliding');
    track.current.style.transform = `translateY(${-page * height}px)`;
  }

  useLayoutEffect(() => {
    if (heading.current !== position) moveTo(position, 'at-once');
    heading.current = position;

    // The keyboard passes over the pages that are out of view.
    for (const page of track.current?.children ?? [])
      page.toggleAttribute('inert', page.ariaHidden === 'true');
  });

  function turn(step: number): void {
    // Focus must not stay behind, on a button of the card that leaves.
    if (frame.current?.contains(document.activeElement)) frame.current.focus();

    heading.current = clamp(position + step, 0, count - 1);
    moveTo(heading.current, 'sliding');
    onTurn(heading.current);
  }

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const step = KEYS[event.key];
    const pressesButton =
      event.key === ' ' && document.activeElement?.matches('button, [tabindex="0"]');
    if (step === undefined || pressesButton || document.querySelector('[aria-modal]')) return;

    event.preventDefault();
    if (!event.repeat) turn(step);
  });

  useLayoutEffect(() => {
    if (!active) return;
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [active]);

  function move(event: PointerEvent): void {
    if (!press.current || !event.isPrimary || event.buttons === 0) return;

    const distance = press.current.y - event.clientY;
    const across = Math.abs(press.current.x - event.clientX);
    if (!press.current.dragging && Math.abs(distance) > Math.max(DRAG_FROM, across)) {
      press.current.dragging = true;
      event.currentTarget.setPointerCapture(event.pointerId);
    }

    if (press.current.dragging) {
      moveTo(clamp(position + distance / height, 0, count - 1), 'at-once');
    } else if (across > SIDEWAYS_SLOP) {
      wentSideways.current = true;
      press.current = null;
    }
  }

  function release(event: PointerEvent): void {
    if (!event.isPrimary) return;
    if (press.current?.dragging) {
      const distance = event.type === 'pointerup' ? press.current.y - event.clientY : 0;
      turn(Math.abs(distance) > TURN_FROM ? Math.sign(distance) : 0);
    }
    press.current = null;
  }

  return (
    <div
      ref={frame}
      tabIndex={-1}
      className="pager"
      onWheel={(event) => {
        const step = event.ctrlKey || !isOnPage(event) ? 0 : readWheel(event);
        if (step !== 0) turn(step);
      }}
      onPointerDown={(event) => {
        if (!event.isPrimary || event.button !== 0 || !isOnPage(event)) return;
        press.current = { x: event.clientX, y: event.clientY, dragging: false };
        wentSideways.current = false;
      }}
      onClickCapture={(event) => {
        // A mouse that lets go of a sideways swipe also clicks what it began on.
        if (wentSideways.current && event.detail > 0 && isOnPage(event)) event.stopPropagation();
      }}
      onPointerMove={move}
      onPointerUp={release}
      onPointerCancel={release}
    >
      <div ref={track}>{children}</div>
    </div>
  );
}
