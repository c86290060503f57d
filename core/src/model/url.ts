/** Any text as a part of an address. Half an emoji, on which the built-in throws, becomes U+FFFD. */
export function percentEncoded(text: string): string {
  // eslint-disable-next-line no-restricted-globals
  return encodeURIComponent(text.replace(/\p{Cs}/gu, '\ufffd'));
}
