import type { Language } from '@learning-feed/core/model/language';
import type { Random } from '@learning-feed/core/model/random';
import type { ComponentType, ReactNode } from 'react';
import type { HostInstance, ScrollViewProps, TextProps } from 'react-native';

export type Unsubscribe = () => void;

/** Small strings, read and written at once. `set` throws when it cannot write. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

/** Large things, such as article bodies, in one flat folder. Names match `[\w.-]+`. */
export interface FileStore {
  /** Both resolve to null when there is no such file. */
  read(name: string): Promise<Uint8Array | null>;
  readText(name: string): Promise<string | null>;
  /** A reader sees the old bytes or the new, never a part. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /**
   * Resolves to the file's size. Leaves no file if it stalls or is cut short, and rejects with a
   * `DownloadRefusal` for any status but 200.
   */
  download(name: string, url: string): Promise<number>;
  /** An address at which `Image` can show a downloaded file, or null when there is none. */
  uri(name: string): Promise<string | null>;
  /** Removing a file that is not there is no error. */
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** The one secret that the app keeps: the tokens of a sign-in. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface HttpRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
  /** Called whenever a part of the reply arrives. */
  onProgress(): void;
}

export interface HttpReply {
  ok: boolean;
  status: number;
  headers: { get(name: string): string | null };
  text(): Promise<string>;
}

/** As much of `fetch` as the app uses, and progress. Call it through `transfer`. */
export type Fetch = (url: string, request: HttpRequest) => Promise<HttpReply>;

export interface Clock {
  now(): number;
  /** Minutes east of Greenwich, at present. */
  utcOffset(): number;
}

export interface Connection {
  /** Null until the system knows. False can be stale, so it never forbids a request that the reader asks for. */
  online: boolean | null;
  /** Mobile data, or a network that is marked as costly. */
  metered: boolean;
}

export interface Device {
  language: Language;
  /** Reports each change of connection. */
  onConnection(listener: (connection: Connection) => void): Unsubscribe;
  onForeground(listener: (inFront: boolean) => void): Unsubscribe;
  /** Reports each link or shared text that another app hands over, and the one that launched this. */
  onLink(listener: (text: string) => void): Unsubscribe;
  haptic(kind: 'tap' | 'success' | 'failure'): void;
  /** Hands an address to the system's browser. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

/** A browser without a share sheet downloads the picture or copies the link instead. */
export type ShareOutcome = 'shared' | 'dismissed' | 'downloaded' | 'copied';

export interface Sharing {
  /** Draws a mounted view as a PNG of exactly this many pixels, and resolves to its address. */
  capture(view: HostInstance, size: { width: number; height: number }): Promise<string>;
  shareImage(image: { uri: string; fileName: string; title: string }): Promise<ShareOutcome>;
  shareLink(link: { url: string; title: string }): Promise<ShareOutcome>;
}

export interface PickedDocument {
  bytes: number;
  text(): Promise<string>;
}

/** Files that the reader keeps outside the app. */
export interface Documents {
  /** Resolves to false when the reader backs out. */
  save(fileName: string, text: string, mimeType: string): Promise<boolean>;
  /** Resolves to null when the reader backs out. */
  pick(): Promise<PickedDocument | null>;
}

export interface WebPageProps {
  url: string;
  title: string;
  onLoad(): void;
  onError(): void;
}

/** For what moves the feed's pages, which lie at their own offsets in it. */
export interface PagerTrackProps {
  count: number;
  /** Of one page. */
  height: number;
  position: number;
  /** False while another screen covers the feed. */
  active: boolean;
  onTurn(position: number): void;
  children: ReactNode;
}

export type Typeface = 'serif' | 'monospace';

/** Where React Native's renderers differ in what they can draw. */
export interface Renderer {
  typefaces: Record<Typeface, string>;
  /** Whether a line of a set height grows around something taller. On a phone it does not. */
  linesGrow: boolean;
  /** Whether `Animated` has a native driver. */
  nativeDriver: boolean;
  /** For a list under a text field. The list's web build would pass these on to a `div`. */
  listUnderKeyboard: Pick<ScrollViewProps, 'keyboardShouldPersistTaps' | 'keyboardDismissMode'>;
  /** Likewise, for a list of selectable texts. Android would scroll a tapped one into view. */
  listOfTexts: Pick<ScrollViewProps, 'scrollsChildToFocus'>;
  /** The props that make a text inside another answer a long press. Scrolling calls it off. */
  longPress(act: () => void): TextProps;
}

export interface WikipediaAddress {
  /** Without a closing slash; `{lang}` stands for the edition. */
  site: string;
  /** Pictures load from these origins and from nowhere else. */
  imageOrigins: readonly string[];
  /** Sent with every request to Wikipedia, pictures included. */
  headers: Record<string, string>;
}

/** Everything that differs between a phone, a browser and a test. An entry point fills it in. */
export interface Services {
  wikipedia: WikipediaAddress;
  /** Without a closing slash. Null in a build that offers no accounts. */
  accountServer: string | null;
  fetch: Fetch;
  /** Stores of different names share no keys, so listing one costs nothing of another. */
  openStore(name: string): KeyValueStore;
  files: FileStore;
  secrets: SecretStore;
  clock: Clock;
  random: Random;
  device: Device;
  sharing: Sharing;
  documents: Documents;
  renderer: Renderer;
  WebPage: ComponentType<WebPageProps>;
  /** Turns the feed's pages by wheel, keys and pointer. Null on phones, whose scroll view does it. */
  PagerTrack: ComponentType<PagerTrackProps> | null;
}
