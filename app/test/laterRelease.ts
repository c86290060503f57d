import { selfVersioned } from '@learning-feed/core/format/format';
import { cardSchema } from '@learning-feed/core/model/card';
import { live, tombstone } from '@learning-feed/core/sync/kinds/aboutArticle';
import * as registry from '@learning-feed/core/sync/registry';
import { instantSchema } from '@learning-feed/core/sync/stamp';
import { later } from '@learning-feed/core/sync/versions';
import * as v from 'valibot';
import type { startRealServer } from '../../server/test/realServer';
import type { createPhone, Phone } from './accountRig';

export const STICKERS_KEPT = 20;

const sticker = {
  table: 'stickers',
  schema: selfVersioned({
    version: 1,
    schema: v.object({
      kind: v.literal('sticker'),
      id: v.string(),
      stamp: instantSchema,
      text: v.string(),
    }),
  }),
  merge: later,
  stamp: { times: [] },
  retention: { cap: STICKERS_KEPT },
};

const kind = v.literal('saved');
const card = v.intersect([cardSchema, v.object({ motto: v.optional(v.string()) })]);

const saved = {
  ...registry.saved,
  schema: v.variant('deleted', [
    v.object({ kind, ...live, card, savedAt: instantSchema, colour: v.optional(v.string()) }),
    v.object({ kind, ...tombstone }),
  ]),
};

/** Today's code under a registry with one more kind, and one more field in a save and in its card. */
export const laterRelease = {} as {
  createPhone: typeof createPhone;
  startRealServer: typeof startRealServer;
};

jest.doMock('@learning-feed/core/sync/registry', () =>
  Object.defineProperty({ ...registry, saved, sticker }, '__esModule', { value: true }),
);
jest.isolateModules(() => {
  laterRelease.createPhone = jest.requireActual('./accountRig').createPhone;
  laterRelease.startRealServer = jest.requireActual('../../server/test/realServer').startRealServer;
});
jest.dontMock('@learning-feed/core/sync/registry');

/** Stops the phone, and starts the later release on what it stored. */
export function updated(phone: Phone, server: Parameters<typeof createPhone>[0]): Phone {
  const { openStore, secrets } = phone.services;
  phone.stop();
  return laterRelease.createPhone(server, { openStore, secrets });
}
