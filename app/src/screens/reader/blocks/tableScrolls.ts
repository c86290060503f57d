import type { Clock, Unsubscribe } from '../../../platform/services';

/** A part that was moved to follow reports that as a scroll of its own, up to this much later. */
const ECHO_MS = 200;

type Part = (offset: number) => void;

/** A long table is several rows of the list. This moves them sideways as one. */
interface TableScroll {
  offset(): number;
  join(part: Part): Unsubscribe;
  scrolled(part: Part, offset: number): void;
}

export type TableScrolls = (table: number) => TableScroll;

function createTableScroll(clock: Clock): TableScroll {
  const parts = new Set<Part>();
  let last: { part?: Part; at: number; offset: number } = { at: -Infinity, offset: 0 };

  return {
    offset: () => last.offset,

    join(part) {
      parts.add(part);
      return () => parts.delete(part);
    },

    scrolled(part, offset) {
      const isEcho = part !== last.part && Math.abs(clock.now() - last.at) < ECHO_MS;
      if (isEcho || offset === last.offset) return;

      last = { part, at: clock.now(), offset };
      for (const other of parts) if (other !== part) other(offset);
    },
  };
}

export function createTableScrolls(clock: Clock): TableScrolls {
  const tables: Partial<Record<number, TableScroll>> = {};
  return (table) => (tables[table] ??= createTableScroll(clock));
}
