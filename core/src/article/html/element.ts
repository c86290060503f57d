import { decodeHTMLAttribute } from 'entities/decode';

/** Values are as written, entities and all. Pass those that can hold any text through `decoded`. */
export type Attributes = Readonly<Record<string, string | undefined>>;

/** Takes in the content of one element as it streams by. */
export interface ElementReader {
  /** Gives the reader of a child element: this very one, if the child changes nothing. */
  open(name: string, attributes: Attributes): ElementReader;
  text(text: string): void;
  close(): void;
}

export const SKIP: ElementReader = {
  open: () => SKIP,
  text: () => undefined,
  close: () => undefined,
};

/** Takes names parted by spaces, so that long lists of tags and classes stay short to read. */
export function nameSet(...groups: string[]): ReadonlySet<string> {
  return new Set(groups.flatMap((group) => group.split(' ')));
}

export function decoded(value = ''): string {
  return value.includes('&') ? decodeHTMLAttribute(value) : value;
}

export function positiveInteger(value: string | undefined): number | null {
  if (value === undefined) return null;

  const number = Number.parseInt(value, 10);
  return Number.isSafeInteger(number) && number > 0 ? number : null;
}

export function hasClass(attributes: Attributes, name: string): boolean {
  return attributes.class !== undefined && ` ${attributes.class} `.includes(` ${name} `);
}
