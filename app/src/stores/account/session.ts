import * as v from 'valibot';

export const sessionSchema = v.object({
  /** The cursor is kept with the sign-in, so that a new one can never inherit it. */
  user: v.nullable(
    v.object({ id: v.string(), address: v.string(), cursor: v.nullable(v.string()) }),
  ),
  /** Whose reading the device holds. It outlasts signing out, and the account itself. */
  ownerId: v.nullable(v.string()),
  /** That account is gone, so no server has a copy of the reading. */
  ownerDeleted: v.optional(v.boolean()),
  /** Someone else backed out of signing in, so what was read since may not be the owner's. */
  hadGuest: v.optional(v.boolean()),
  /** The address of a sign-in that ended without the reader asking. */
  expired: v.nullable(v.string()),
});

export type Session = v.InferOutput<typeof sessionSchema>;

/** What becomes of reading that may be someone else's. */
export type Choice = 'merge' | 'fresh';

/** The last step of signing in. Nothing syncs before it, and leaving it signs out. */
export function awaitsChoice({ user, ownerId, hadGuest = false }: Session): boolean {
  return user !== null && (user.id !== ownerId || hadGuest);
}

export function isSignedIn(session: Session): boolean {
  return session.user !== null && !awaitsChoice(session);
}
