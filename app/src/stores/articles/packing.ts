import { byteSlicesOf, slicesOf } from '@learning-feed/core/text/slices';
import { DecodeUTF8, Deflate, Inflate, strToU8 } from 'fflate';
import { inTurns } from '../../platform/inTurns';
import type { Clock } from '../../platform/services';

/** Either is about 3 ms of work without a JIT. */
const SLICE = { characters: 8192, packedBytes: 4096 };
/** Higher levels save a few hundredths, and take twice as long. */
const EFFORT = { level: 3, mem: 4 } as const;

function joined(pieces: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let at = 0;

  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

/** Deflates a text between frames. */
export async function pack(text: string, clock: Clock): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const deflate = new Deflate(EFFORT, (piece) => pieces.push(piece));

  const slices = [...slicesOf(text, SLICE.characters)];
  await inTurns(slices, clock, (slice) => deflate.push(strToU8(slice)));
  deflate.push(new Uint8Array(), true);
  return joined(pieces);
}

/** Rejects if the bytes are cut short. */
export async function unpack(bytes: Uint8Array, clock: Clock, turnMs?: number): Promise<string> {
  const pieces: string[] = [];
  const decode = new DecodeUTF8((piece) => pieces.push(piece));
  const inflate = new Inflate((piece, isLast) => decode.push(piece, isLast));

  const slices = [...byteSlicesOf(bytes, SLICE.packedBytes)];
  await inTurns(slices, clock, (slice) => inflate.push(slice, slice === slices.at(-1)), turnMs);
  return pieces.join('');
}
