/** Any text as a part of an address. Half an emoji, on which the built-in throws, becomes U+FFFD. */
export function percentEncoded(text: string): string {
  // eslint-disable-next-line no-restricted-globals
  return encodeURIComponent(text.replace(/\p{Cs}/gu, '\ufffd'));
}

/** Escapes that spell no character stay as they are, like the sign in "100% cotton". */
export function percentDecoded(text: string): string {
  return text.replace(/(%[\da-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** The values in a query such as "?title=Mars&oldid=7". */
export function parametersOf(query: string): Map<string, string> {
  return new Map(
    [...query.matchAll(/[?&](?:amp;)?([^?&=]+)=([^&]*)/g)].map(([, name = '', value = '']) => [
      name,
      percentDecoded(value.replaceAll('+', ' ')),
    ]),
  );
}
