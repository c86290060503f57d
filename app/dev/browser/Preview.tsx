import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { loadTheRest } from '../../src/platform/later';
import { App } from '../../src/shell/App';
import type { Launch } from '../../src/stores/launch';
import { linking } from './linking';

const SAMPLE_LABEL = { en: 'Sample content', tr: 'Örnek içerik' };

/** A phone holds all of the app from the start. A page says when it does, and can go offline. */
async function install(): Promise<void> {
  while (!(await loadTheRest()))
    await new Promise((resolve) => addEventListener('online', resolve, { once: true }));
  document.body.classList.add('installed');
}

/** The app, and the page around it. */
export function Preview({ launch, standIn }: { launch: Launch; standIn: boolean }): ReactElement {
  const { settings } = useStore(launch).stores;
  const language = useStore(settings, (state) => state.language);
  const theme = useStore(settings, (state) => state.theme);

  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  }, [language, theme]);

  return (
    <>
      <App launch={launch} linking={linking} onFeedMounted={install} />
      {standIn && <span className="sample-label">{SAMPLE_LABEL[language]}</span>}
    </>
  );
}
