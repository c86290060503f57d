import type { Language } from '@learning-feed/core/model/language';

type Wording = [title: string, description: string, lead: string];

interface Flaw extends Record<Language, Wording> {
  disambiguation?: boolean;
  bytes?: number;
}

/** Each way in which a page can be unfit for the feed. The blanks are those of the phrases. */
export const FLAWS: Record<string, Flaw> = {
  disambiguation: {
    disambiguation: true,
    en: ['{name}', 'Topics referred to by the same term', '{name} may refer to:'],
    tr: ['{name}', '', '{name} şu anlamlara gelebilir:'],
  },
  list: {
    en: ['List of {name} records', '', 'This is a list of the records of the {title}.'],
    tr: ['{name} kayıtları listesi', '', 'Bu listede {title} ile ilgili kayıtlar yer alır.'],
  },
  year: {
    en: ['{serial}', 'Calendar year', '{serial} was a year of the Gregorian calendar.'],
    tr: ['{serial}', 'Yıl', '{serial}, miladi takvime göre bir yıldır.'],
  },
  stub: {
    bytes: 900,
    en: ['{title}', '{meaning}', 'The {title} is a {meaning}.'],
    tr: ['{title}', '{meaning}', '{title}, {country} kökenli {meaning}.'],
  },
  empty: {
    en: ['{title}', '{meaning}', ''],
    tr: ['{title}', '{meaning}', ''],
  },
  explicit: {
    en: [
      '{name} Nights',
      'Pornographic film',
      '{name} Nights is a pornographic film made in {country}.',
    ],
    tr: [
      '{name} Geceleri',
      'Pornografik film',
      '{name} Geceleri, {country} yapımı pornografik film.',
    ],
  },
  gory: {
    en: [
      '{name} Wheel',
      'Torture method',
      'The {name} Wheel was a method of torture and execution by dismemberment.',
    ],
    tr: ['{name} Çarkı', 'İşkence yöntemi', '{name} Çarkı, bir işkence ve idam yöntemidir.'],
  },
};
