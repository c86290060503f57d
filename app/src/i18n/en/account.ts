import { common } from './common';

const changes = (count: number): string =>
  count === 1 ? '1 change' : `${common.number(count)} changes`;

export const account = {
  title: 'Account',
  pitch:
    'Sign in to have your saved articles, recent reads, reviews under way and streak on all your devices.',
  promptTitle: 'Keep what you learn',
  promptText: 'An account is optional. You can read, save and build a streak without one.',
  benefits: {
    library: 'Your saved articles and recent reads, on every device',
    streak: 'Your streak and reviews under way survive a new phone',
    privacy: 'No password. What your feed learns stays on this device',
  },
  signIn: 'Sign in',
  skip: 'Skip',

  addressText:
    "We'll e-mail you a six-digit code. If you're new, that also creates your account. It syncs your library, progress and reviews under way.",
  lapsedText: 'The code we sent has expired. Send a new one to sign in.',
  address: 'E-mail address',
  addressExample: 'name@example.com',
  addressUse: 'Your address is used only to sign you in.',
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeText: (address: string, minutes: number) =>
    `We sent a code to ${address}. It expires in ${minutes === 1 ? '1 minute' : `${minutes} minutes`}.`,
  code: 'Six-digit code',
  resend: 'Send a new code',
  resendIn: (seconds: number) => `You can ask for a new code in ${seconds} s`,
  resent: 'A new code is on its way. Earlier ones no longer work.',
  changeAddress: 'Use another address',
  triesLeft: (count: number) => (count === 1 ? '1 try left.' : `${count} tries left.`),
  problems: {
    empty: 'Enter your e-mail address.',
    too_long: 'That is too long for an e-mail address.',
    dotless_i: 'The address has a dotless “ı”. Did you mean “i”?',
    not_ascii: 'Write the address with the letters a to z, without accents.',
    malformed: 'Write the address in the form name@example.com.',
    invalid_code: 'Enter all six digits.',
    wrong_code: "That code isn't right.",
    superseded_code: 'That code is from an earlier e-mail. Use the newest one.',
    expired_code: 'That code has expired or was used. Ask for a new one.',
    no_tries_left: 'Too many wrong tries. Ask for a new code.',
    code_too_soon:
      'A code went out less than a minute ago. Enter it if it is unused, or wait for a new one.',
    too_many_codes: 'This address has had too many codes today. Try again tomorrow.',
    too_many_requests: 'Too many sign-in attempts came from this network. Try again in an hour.',
    mail_failed: "The e-mail couldn't be sent. Check the address and try again.",
    unreachable: "Couldn't reach the server. Try again later; everything else still works.",
    not_kept:
      "The sign-in couldn't be stored on this device. Free some space and ask for a new code.",
  },
  signedInAs: (address: string) => `Signed in as ${address}`,

  status: {
    synced: 'Everything is synced',
    syncing: 'Syncing…',
    offline: 'Offline. Changes will sync when you reconnect.',
    failed: "Can't sync right now. Your changes are safe here, and we'll keep trying.",
  },
  setAside: (count: number) =>
    `Synced, except for ${changes(count)} that the server refused. Nothing is lost on this device.`,
  full: (count: number) =>
    `Your account is full, so this device is keeping ${changes(count)} for it. Remove some saved articles to make room.`,
  syncNow: 'Sync now',

  signOut: 'Sign out',
  signOutAnyway: 'Sign out anyway',
  signOutTitle: 'Sign out now?',
  signOutText: 'Your reading stays on this device, and syncs when you sign in again.',
  unsent: (count: number) =>
    `${changes(count)} on this device ${count === 1 ? 'has' : 'have'} not been synced.`,
  signedOut: 'Signed out. Your reading stays on this device.',
  expired: 'You were signed out. Your reading is still here; sign in again to keep it in sync.',
  expiredNotice: 'You were signed out. Sign in again in Settings to keep syncing.',

  delete: 'Delete account',
  deleteForGood: 'Delete for good',
  deleteTitle: 'Delete your account?',
  deleteText: (address: string) =>
    `The account for ${address} and all that it holds will be erased from the server for good. Your reading stays on this device.`,
  deleting: 'Deleting…',
  deleteFailed: "The server didn't confirm the deletion. Check your connection and try again.",
  notDeleted:
    'Your account was not deleted, because your sign-in had ended. Sign in again, then delete it.',
  notDeletedNotice: 'Not deleted: sign in again.',
  deleted: 'Account deleted. Your reading stays on this device.',

  choiceTitle: 'Keep the reading on this device?',
  readingOf: {
    another: 'It belongs to an earlier account. Choose to finish signing in.',
    deleted: 'Its account was deleted, so this is the only copy.',
    guest: 'Someone else began to sign in here, so some of it may be theirs.',
  },
  mergeTitle: "It's mine",
  mergeText: (address: string) => `Add its library and progress to ${address}.`,
  merge: 'Merge into this account',
  freshTitle: "I don't want it",
  freshText: 'Erase it, and keep only what your account holds.',
  fresh: 'Start fresh',
  eraseTitle: 'Erase the reading on this device?',
  eraseText:
    'Its library, XP, streak and all that the feed has learned will go. Whatever no account holds is lost for good.',
  onlyCopy: 'This is the only copy: the account that held it was deleted.',
  erase: 'Erase and start fresh',
  signInCancelled: 'Not signed in. Nothing on this device was changed.',
};
