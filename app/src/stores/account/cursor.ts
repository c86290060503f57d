import type { SessionStore } from './sessionStore';

/** How far one sign-in has pulled. */
export interface Cursor {
  read(): string | null;
  /** False when it could not be stored. */
  moveTo(next: string): boolean;
  /** From now on it moves in memory only, so the next launch pulls again from where it is. */
  stopStoring(): void;
  /** Back to the start. False when that could not be stored. */
  reset(): boolean;
}

export function createCursor(session: SessionStore): Cursor {
  const { user, keepCursor } = session.getState();
  let cursor = user?.cursor ?? null;
  let storing = true;

  function moveTo(next: string | null): boolean {
    if (storing && !keepCursor(next)) return false;
    cursor = next;
    return true;
  }

  return {
    read: () => cursor,
    moveTo,
    stopStoring() {
      storing = false;
    },
    reset() {
      storing = true;
      return moveTo(null);
    },
  };
}
