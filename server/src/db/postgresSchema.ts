// The twin of sqliteSchema.ts: same tables, columns and types, so that one query serves both.
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

const asNumber = { mode: 'number' } as const;

/** One row. A restore changes its value, which makes every cursor stale. */
export const epoch = pgTable('epoch', {
  id: integer('id').primaryKey(),
  value: text('value').notNull(),
});

export const users = pgTable('users', {
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  createdAt: bigint('created_at', asNumber).notNull(),
  /** The last revision given to one of the account's rows. */
  revision: bigint('revision', asNumber).notNull().default(0),
  rowCount: integer('row_count').notNull().default(0),
  byteCount: bigint('byte_count', asNumber).notNull().default(0),
});

/** The newest code of each address. */
export const otp = pgTable('otp', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  sentAt: bigint('sent_at', asNumber).notNull(),
  expiresAt: bigint('expires_at', asNumber).notNull(),
  attempts: integer('attempts').notNull(),
  /** The codes of the 24 hours before it, oldest first. */
  earlier: json('earlier').$type<{ codeHash: string; sentAt: number }[]>().notNull(),
});

const owned = {
  userId: text('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

/** One row for each sign-in, however often its token rotates. */
export const refreshToken = pgTable(
  'refresh_token',
  {
    ...owned,
    tokenHash: text('token_hash').primaryKey(),
    generation: integer('generation').notNull(),
    expiresAt: bigint('expires_at', asNumber).notNull(),
  },
  (table) => [index('refresh_token_user').on(table.userId)],
);

/** Hashes of the random ids of what a restore must not bring back. */
export const revoked = pgTable('revoked', {
  hash: text('hash').primaryKey(),
  expiresAt: bigint('expires_at', asNumber),
});

const synced = {
  ...owned,
  revision: bigint('revision', asNumber).notNull(),
  /** The fields of a row that have no column. */
  rest: json('rest_json').$type<object>(),
};

const aboutArticle = {
  ...synced,
  id: text('article_id').notNull(),
  stamp: bigint('stamp', asNumber).notNull(),
  deleted: boolean('deleted').notNull(),
  // Not jsonb, which refuses NUL and half an emoji.
  card: json('snapshot_json'),
};

export const saved = pgTable(
  'saved',
  { ...aboutArticle, savedAt: bigint('saved_at', asNumber) },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('saved_revision').on(table.userId, table.revision),
  ],
);

export const recent = pgTable(
  'recent',
  {
    ...aboutArticle,
    readAt: bigint('read_at', asNumber),
    progress: doublePrecision('progress'),
    counted: boolean('counted'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('recent_revision').on(table.userId, table.revision),
    index('recent_rank').on(table.userId, table.stamp, table.id),
  ],
);

export const dailyStat = pgTable(
  'daily_stat',
  {
    ...synced,
    id: text('date').notNull(),
    articlesRead: integer('articles_read').notNull(),
    articleIds: json('article_ids').notNull(),
    categories: json('categories').notNull(),
    quizXp: integer('quiz_xp'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('daily_stat_revision').on(table.userId, table.revision),
    index('daily_stat_with_ids')
      .on(table.id)
      .where(sql`cast(article_ids as text) <> '[]'`),
  ],
);

/** The rows of every kind that has no table of its own. */
export const syncedRow = pgTable(
  'synced_row',
  {
    ...synced,
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    stamp: bigint('stamp', asNumber),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('synced_row_revision').on(table.userId, table.revision),
    index('synced_row_rank').on(table.userId, table.kind, table.stamp, table.id),
  ],
);
