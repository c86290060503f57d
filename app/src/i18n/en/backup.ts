import { BACKUP_BYTES, MEGABYTE } from '@learning-feed/core/backup/limits';
import { common } from './common';

const leftOut = (one: string, many: string) => (count: number) =>
  count === 1
    ? `One ${one} was left out, because you removed it after this backup was made.`
    : `${common.number(count)} ${many} were left out, because you removed them after this backup was made.`;

export const backup = {
  title: 'Backup',
  hint: 'Your library, progress, reviews, taste and settings in one file, to keep or to take to a new phone.',
  export: 'Export',
  import: 'Import',
  exported: 'Backup exported',

  ask: 'Import this backup?',
  madeOn: (date: string) =>
    new Date(date).toLocaleDateString('en-GB', {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    }),
  holds: {
    saved: 'Saved articles',
    lists: 'Lists',
    highlights: 'Highlights',
    recent: 'Recent reads',
    days: 'Days of progress',
    reviews: 'Articles in review',
    paths: 'Paths',
    muted: 'Muted articles',
  },
  effect:
    "These are merged with what is here, and nothing is removed. The backup's settings and taste replace yours.",
  confirm: 'Import backup',
  imported: 'Backup imported',
  skipped: {
    why: {
      saved: leftOut('saved article', 'saved articles'),
      list: leftOut('list', 'lists'),
      highlight: leftOut('highlight', 'highlights'),
    },
    restore: (count: number): string => (count === 1 ? 'Restore it' : 'Restore them'),
    decline: 'Keep removed',
    restored: 'Restored from the backup',
  },

  wrongField: (field: string) => `The first wrong value is at ${field}`,
  understood: 'OK',
  problems: {
    empty: {
      title: 'This file is empty',
      advice: 'Nothing was changed. Copy the file again, or export a new backup.',
    },
    not_backup: {
      title: "This isn't a Learning Feed backup",
      advice: 'Nothing was changed. Look for a .json file whose name starts with “learning-feed”.',
    },
    cut: {
      title: 'This backup is cut short',
      advice: 'Nothing was changed. Download or copy the whole file, and try again.',
    },
    damaged: {
      title: 'This backup is damaged',
      advice: 'Nothing was changed. Use the file as it was exported, or export a new one.',
    },
    newer: {
      title: 'This backup is from a newer version',
      advice: 'Nothing was changed. Update Learning Feed, and try again.',
    },
    too_large: {
      title: 'This file is too large',
      advice: `Nothing was changed. No backup is over ${BACKUP_BYTES.read / MEGABYTE} MB, so check that this is the right file.`,
    },
    pick_failed: {
      title: "The file couldn't be read",
      advice: 'Nothing was changed. If it is in cloud storage, download it first.',
    },
    import_failed: {
      title: "The import couldn't finish",
      advice:
        'Free some space on this device and import the file again. Nothing will be counted twice.',
    },
    too_much: {
      title: 'Too much for one backup',
      advice: `A backup holds up to ${BACKUP_BYTES.written / MEGABYTE} MB. Remove some saved articles, and try again.`,
    },
    export_failed: {
      title: "The backup couldn't be saved",
      advice: 'Free some space or choose another place, and try again.',
    },
  },
};
