import type { Reason } from '@learning-feed/core/feed/reason';
import type { Card } from '@learning-feed/core/model/card';
import { cutAtWord } from '@learning-feed/core/text/cut';
import { foldAccents } from '@learning-feed/core/text/fold';
import type { HostInstance } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services, ShareOutcome } from '../../platform/services';
import type { NoticeStore } from '../notices/noticeStore';
import type { ProfileStore } from '../profile/profileStore';

export const IMAGE_PIXELS = { width: 1080, height: 1350 } as const;

/** How long "Share image" waits for the picture and its credit before it takes the gradient. */
export const PICTURE_WAIT_MS = 6000;

const LONGEST_FILE_NAME = 60;
/** In characters. More could not be read in a preview of the image. */
const LONGEST_QUOTE = 700;

type Way = 'image' | 'link';

interface ShareState {
  /** The card whose share sheet is open. */
  card: Card | null;
  /** Why it was in the feed, if it is shared from there. */
  reason: Reason | null;
  /** The passage that leads the image, in place of the card's own line. */
  quote: string | null;
  pictureDropped: boolean;
  busy: Way | null;
  failed: Way | null;
  open(card: Card, reason?: Reason): void;
  openQuote(card: Card, passage: string): void;
  close(): void;
  dropPicture(): void;
  /** Gives the card's view once all of it is laid out and loaded, and null when that ends. */
  noteDrawn(view: HostInstance | null): void;
  send(way: Way): Promise<void>;
}

export type ShareStore = StoreApi<ShareState>;

/** ASCII alone, which every file system and receiving app takes. */
function fileNameOf({ title }: Card): string {
  const words = foldAccents(title.slice(0, LONGEST_FILE_NAME)).match(/[a-z\d]+/g);
  return `${words?.join('-') ?? 'card'}.png`;
}

interface Needs {
  services: Services;
  profile: ProfileStore;
  notices: NoticeStore;
}

export function createShareStore({ services: { sharing }, profile, notices }: Needs): ShareStore {
  /** Rises whenever the sheet opens or closes, which calls off what was begun in it. */
  let turn = 0;
  let drawn: HostInstance | null = null;
  let stopWaiting: ((view: HostInstance | null) => void) | undefined;

  return createStore<ShareState>((set, get) => {
    function show(
      card: Card | null,
      reason: Reason | null = null,
      quote: string | null = null,
    ): void {
      turn += 1;
      stopWaiting?.(null);
      set({ card, reason, quote, pictureDropped: false, busy: null, failed: null });
    }

    async function untilDrawn(): Promise<HostInstance | null> {
      const timer = setTimeout(get().dropPicture, PICTURE_WAIT_MS);
      const view = await new Promise<HostInstance | null>((resolve) => {
        stopWaiting = resolve;
      });
      clearTimeout(timer);
      return view;
    }

    async function shareImage(card: Card, isWanted: () => boolean): Promise<ShareOutcome> {
      const view = drawn ?? (await untilDrawn());
      const uri = view && (await sharing.capture(view, IMAGE_PIXELS));
      if (!uri || !isWanted()) return 'dismissed';

      return sharing.shareImage({ uri, fileName: fileNameOf(card), title: card.title });
    }

    async function send(way: Way): Promise<void> {
      const { card, busy } = get();
      if (!card || busy) return;

      const begun = turn;
      const isWanted = (): boolean => turn === begun;
      set({ busy: way, failed: null });

      const sending =
        way === 'image'
          ? shareImage(card, isWanted)
          : sharing.shareLink({ url: card.sourceUrl, title: card.title });
      const outcome = await sending.catch(() => 'failed' as const);

      if (outcome === 'failed' || outcome === 'dismissed') {
        if (isWanted()) set({ busy: null, failed: outcome === 'failed' ? way : null });
        return;
      }

      if (isWanted()) show(null);
      if (outcome !== 'shared') notices.getState().show({ text: (t) => t.share[outcome] });
      profile.getState().signal(card, 'share');
    }

    return {
      card: null,
      reason: null,
      quote: null,
      pictureDropped: false,
      busy: null,
      failed: null,
      open: show,
      openQuote: (card, passage) => show(card, null, cutAtWord(passage, LONGEST_QUOTE)),
      close: () => show(null),
      dropPicture: () => set({ pictureDropped: true }),
      send,

      noteDrawn(view) {
        drawn = view;
        if (view) stopWaiting?.(view);
      },
    };
  });
}
