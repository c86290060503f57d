import type { Path } from '../../core/src/path/path';
import type { Row } from '../../core/src/sync/rows';

// These functions run in the page, so they can use nothing from outside themselves.

/** A click, by the name of the control that it really landed on. */
interface Click {
  name: string;
  second: boolean;
  wasChecked: boolean;
  /** Whether the screen or the storage changed. Measured for the second half of a double tap. */
  acted: boolean;
}

declare const clicks: Click[];
declare const launch: string;

export type Sight = Awaited<ReturnType<typeof look>>;

export function watchClicks() {
  // Links to other sites lead nowhere.
  Object.assign(window, { launch: crypto.randomUUID(), clicks: [], open: () => null });

  const everything = () => document.body.innerHTML + JSON.stringify(localStorage);

  function note({ target, detail }: UIEvent) {
    const control = (target as Element).closest('button, [tabindex="0"]');
    const name = control?.ariaLabel ?? control?.textContent ?? '';
    const wasChecked = control?.role === 'checkbox' && control.ariaChecked === 'true';
    const click = { name, second: detail === 2, wasChecked, acted: false };
    clicks.push(click);
    if (!click.second) return;

    // `dblclick` follows in the same task, so no timer or reply can come between.
    const before = everything();
    const compare = () => (click.acted = everything() !== before);
    target!.addEventListener('dblclick', compare, { once: true });
  }
  addEventListener('click', note, { capture: true });

  // A key makes a click on a button, but not on a checkbox.
  function noteKey(event: KeyboardEvent) {
    if ((event.target as Element).role === 'checkbox' && ['Enter', ' '].includes(event.key))
      note(event);
  }
  addEventListener('keydown', noteKey, { capture: true });
}

/** What is on screen and in storage, and the clicks since the last look. */
export async function look() {
  await new Promise(requestAnimationFrame);

  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    );
  const parsed = (key: string) => JSON.parse(localStorage.getItem(`test/${key}`) ?? '{}');
  const record = (name: string) => parsed(`records/${name}`).value;
  const table = (name: string) =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(`test/${name}/`))
      .map((key) => JSON.parse(localStorage[key]).value);

  const inReach = (selector: string) =>
    shown(selector).flatMap((element) => {
      const { left, top, width, height } = element.getClientRects()[0] ?? new DOMRect();
      const [x, y] = [left + width / 2, top + height / 2];
      return element.contains(document.elementFromPoint(x, y)) ? { element, x, y } : [];
    });

  const controls = inReach('button, input, textarea, [tabindex="0"][role]').map(
    ({ element, x, y }) => {
      const role = element.role ?? element.localName;
      // A tab's badge is no part of its name.
      const text =
        role === 'tab' ? element.textContent.replace(/(?<=[a-z])\d+$/, '') : element.textContent;
      const group = element.closest('[role=group]')?.ariaLabel;
      return { role, name: element.ariaLabel ?? text, group, x, y };
    },
  );

  const [feed] = shown('[data-testid=feed]');
  const [page] = shown('[data-testid=feed] article');
  const offBy = page ? page.getBoundingClientRect().top - feed!.getBoundingClientRect().top : 0;
  const filters = [...document.querySelectorAll('[data-testid=feed] [role=radio]')];

  const entries = ['saved', 'lists', 'listEntries', 'highlights', 'reviewsUnderWay'].flatMap(table);
  const session = record('session');
  const syncs = session?.user && session.user.id === session.ownerId && !session.hadGuest;

  return {
    launch,
    clicks: clicks.splice(0),
    online: navigator.onLine,
    controls,
    sentences: inReach('[role=document] span')
      .filter(({ element }) => /^.{40,}\.\s*$/.test(element.textContent))
      .map(({ x, y }) => ({ x, y })),
    /** What stands in the note fields, also in those of a reader that is covered. */
    notes: [...document.querySelectorAll('textarea')].map(({ value }) => value.trim()),
    text: document.body.innerText,
    loading: shown('[aria-busy=true], [role=progressbar]:not([aria-valuenow])').length > 0,
    language: document.documentElement.lang as 'en' | 'tr',
    /** Empty until the feed has been opened. */
    filter: filters.find(({ ariaChecked }) => ariaChecked === 'true')?.textContent ?? '',
    feed: feed && {
      text: page?.innerText ?? '',
      offBy: Math.abs(offBy),
      title: page?.querySelector('h1, h2')?.textContent ?? '',
      position: page ? Math.round(page.offsetTop / page.offsetHeight) : 0,
    },

    onboarded: record('settings')?.onboarded === true,
    muted: (record('mutedTitles') ?? []) as string[],
    closedDay: record('closedDay') as string | undefined,
    rows: entries.map(({ row }) => row as Row),
    paths: table('paths') as Path[],
    unsent: entries.filter(({ mark }) => mark !== 'sent').length,
    /** Set while the device syncs with an account. */
    accessToken: (syncs ? parsed('secret').accessToken : undefined) as string | undefined,
  };
}
