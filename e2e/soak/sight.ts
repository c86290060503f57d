// These functions run in the page, so they can use nothing from outside themselves.

/** A click, by the name of the control that it really landed on. */
interface Click {
  name: string;
  second: boolean;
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

  function note({ target, detail }: MouseEvent) {
    const control = (target as Element).closest('button, [tabindex="0"]');
    const name = control?.ariaLabel ?? control?.textContent ?? '';
    const click = { name, second: detail === 2, acted: false };
    clicks.push(click);
    if (!click.second) return;

    // `dblclick` follows in the same task, so no timer or reply can come between.
    const before = everything();
    const compare = () => (click.acted = everything() !== before);
    target!.addEventListener('dblclick', compare, { once: true });
  }
  addEventListener('click', note, { capture: true });
}

/** What is on screen and in storage, and the clicks since the last look. */
export async function look() {
  await new Promise(requestAnimationFrame);

  const shown = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const parsed = (key: string) => JSON.parse(localStorage.getItem(`test/${key}`) ?? '{}');
  const record = (name: string) => parsed(`records/${name}`).value;

  const controls = shown('button, input, [tabindex="0"][role]').flatMap((element) => {
    const { left, top, width, height } = element.getClientRects()[0] ?? new DOMRect();
    const [x, y] = [left + width / 2, top + height / 2];
    if (!element.contains(document.elementFromPoint(x, y))) return [];

    const role = element.role ?? element.localName;
    // A tab's badge is no part of its name.
    const text =
      role === 'tab' ? element.textContent.replace(/(?<=[a-z])\d+$/, '') : element.textContent;
    return { role, name: element.ariaLabel ?? text, x, y };
  });

  const [feed] = shown('[data-testid=feed]');
  const [page] = shown('[data-testid=feed] article');
  const pager = document.querySelector('.pager > *');
  const offBy = page ? page.getBoundingClientRect().top - feed!.getBoundingClientRect().top : 0;
  const filters = [...document.querySelectorAll('[data-testid=feed] [role=radio]')];

  const saves = Object.keys(localStorage)
    .filter((key) => key.startsWith('test/saved/'))
    .map((key) => JSON.parse(localStorage[key]).value);
  const session = record('session');
  const syncs = session?.user && session.user.id === session.ownerId && !session.hadGuest;

  return {
    launch,
    clicks: clicks.splice(0),
    online: navigator.onLine,
    controls,
    text: document.body.innerText,
    loading: shown('[aria-busy=true], [role=progressbar]:not([aria-valuenow])').length > 0,
    language: document.documentElement.lang as 'en' | 'tr',
    /** Empty until the feed has been opened. */
    filter: filters.find(({ ariaChecked }) => ariaChecked === 'true')?.textContent ?? '',
    feed: feed && {
      text: page?.innerText ?? '',
      offBy: Math.abs(offBy),
      title: page?.querySelector('h1, h2')?.textContent ?? '',
      position: pager ? Math.round((pager.scrollTop + offBy) / pager.clientHeight) : 0,
    },

    onboarded: record('settings')?.onboarded === true,
    muted: (record('mutedTitles') ?? []) as string[],
    closedDay: record('closedDay') as string | undefined,
    /** The newest first. */
    saved: saves
      .filter(({ row }) => !row.deleted)
      .sort((a, b) => b.row.stamp - a.row.stamp)
      .map(({ row }) => row.card as { id: string; title: string }),
    unsent: saves.filter(({ mark }) => mark !== 'sent').length,
    /** Set while the device syncs with an account. */
    accessToken: (syncs ? parsed('secret').accessToken : undefined) as string | undefined,
  };
}
