// The twin of postgresSchema.ts, which says what the tables hold.
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const asBoolean = { mode: 'boolean' } as const;
const asJson = { mode: 'json' } as const;

export const epoch = sqliteTable('epoch', {
  id: integer('id').primaryKey(),
  value: text('value').notNull(),
});

export const users = sqliteTable('users', {
  id: text('id').primaryKey(),
  email: text('email').notNull().unique(),
  createdAt: integer('created_at').notNull(),
  revision: integer('revision').notNull().default(0),
  rowCount: integer('row_count').notNull().default(0),
  byteCount: integer('byte_count').notNull().default(0),
});

export const otp = sqliteTable('otp', {
  email: text('email').primaryKey(),
  codeHash: text('code_hash').notNull(),
  sentAt: integer('sent_at').notNull(),
  expiresAt: integer('expires_at').notNull(),
  attempts: integer('attempts').notNull(),
  earlier: text('earlier', asJson).$type<{ codeHash: string; sentAt: number }[]>().notNull(),
});

const owned = {
  userId: text('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const refreshToken = sqliteTable(
  'refresh_token',
  {
    ...owned,
    tokenHash: text('token_hash').primaryKey(),
    generation: integer('generation').notNull(),
    expiresAt: integer('expires_at').notNull(),
  },
  (table) => [index('refresh_token_user').on(table.userId)],
);

export const revoked = sqliteTable('revoked', {
  hash: text('hash').primaryKey(),
  expiresAt: integer('expires_at'),
});

const synced = {
  ...owned,
  revision: integer('revision').notNull(),
  rest: text('rest_json', asJson).$type<object>(),
};

const aboutArticle = {
  ...synced,
  id: text('article_id').notNull(),
  stamp: integer('stamp').notNull(),
  deleted: integer('deleted', asBoolean).notNull(),
  card: text('snapshot_json', asJson),
};

export const saved = sqliteTable(
  'saved',
  { ...aboutArticle, savedAt: integer('saved_at') },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('saved_revision').on(table.userId, table.revision),
  ],
);

export const recent = sqliteTable(
  'recent',
  {
    ...aboutArticle,
    readAt: integer('read_at'),
    progress: real('progress'),
    counted: integer('counted', asBoolean),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('recent_revision').on(table.userId, table.revision),
    index('recent_rank').on(table.userId, table.stamp, table.id),
  ],
);

export const dailyStat = sqliteTable(
  'daily_stat',
  {
    ...synced,
    id: text('date').notNull(),
    articlesRead: integer('articles_read').notNull(),
    articleIds: text('article_ids', asJson).notNull(),
    categories: text('categories', asJson).notNull(),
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

export const syncedRow = sqliteTable(
  'synced_row',
  {
    ...synced,
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    stamp: integer('stamp'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('synced_row_revision').on(table.userId, table.revision),
    index('synced_row_rank').on(table.userId, table.kind, table.stamp, table.id),
  ],
);
