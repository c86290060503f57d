import type { Language } from '@learning-feed/core/model/language';
import { useStore } from 'zustand';
import { en, type Messages } from '../i18n/en';
import { tr } from '../i18n/tr';
import { useStores } from './storesContext';

export const MESSAGES: Record<Language, Messages> = { en, tr };

/** Each in its own language, so that a reader can find theirs from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', tr: 'Türkçe' };

export function useLanguage(): Language {
  return useStore(useStores().settings, (state) => state.language);
}

export function useMessages(): Messages {
  return MESSAGES[useLanguage()];
}
