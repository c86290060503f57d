/** A text in slices of about this length, each of which can be encoded by itself. */
export function* slicesOf(text: string, length: number): Generator<string> {
  let start = 0;

  while (start < text.length) {
    const splitsPair = (text.codePointAt(start + length - 1) ?? 0) > 0xffff;
    const end = start + length + (splitsPair ? 1 : 0);
    yield text.slice(start, end);
    start = end;
  }
}

export function* byteSlicesOf(bytes: Uint8Array, length: number): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += length)
    yield bytes.subarray(start, start + length);
}
