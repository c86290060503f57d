import { readRevocations } from '../auth/revocations';
import type { Connection, Database, Tables } from '../db/database';
import { renewEpoch } from '../sync/epoch';
import { SYNCED_TABLES } from '../sync/records';
import { copyTable } from './copyTable';

async function copyAccounts(from: Connection, to: Connection): Promise<number> {
  await copyTable(from, to, { name: 'revoked', key: ['hash'], keeps: () => true });
  const isRevoked = await readRevocations(to);

  const copy = (name: keyof Tables, key: string[], revocable: string[]): Promise<number> =>
    copyTable(from, to, {
      name,
      key,
      keeps: (row) => !revocable.some((field) => isRevoked(String(row[field]))),
    });

  const accounts = await copy('users', ['id'], ['id']);
  await copy('refreshToken', ['tokenHash'], ['tokenHash', 'userId']);
  for (const name of SYNCED_TABLES) await copy(name, ['userId', 'kind', 'id'], ['userId']);
  return accounts;
}

/**
 * Gives `to` the accounts of `from`, with their sign-ins and rows, and a new epoch, all or nothing.
 * What either side knows to be revoked is left out. Resolves to the number of accounts.
 */
export function replaceAccounts(from: Database, to: Database): Promise<number> {
  return from.snapshot((source) =>
    to.transaction(async (target) => {
      await target.db.delete(target.tables.users);
      await renewEpoch(target);
      return copyAccounts(source, target);
    }),
  );
}
