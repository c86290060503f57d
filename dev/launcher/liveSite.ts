import { LANGUAGES } from '@learning-feed/core/model/language';
import { LIVE_WIKIPEDIA } from '../../app/src/wikipedia/address';
import { LaunchError } from './launchError';

/** Wikipedia's address, by the `WIKIPEDIA_URL` setting. */
export function siteOf(env: NodeJS.ProcessEnv): string {
  const site = env.WIKIPEDIA_URL?.trim().replace(/\/+$/, '') || LIVE_WIKIPEDIA.site;
  if (/^https?:\/\/.*\{lang\}/.test(site) && URL.canParse(site.replace('{lang}', 'en'))) {
    return site;
  }
  throw new LaunchError(
    `WIKIPEDIA_URL must be an address with {lang} for the edition, such as ${LIVE_WIKIPEDIA.site}, not "${site}".`,
  );
}

/** Another site than the real one may serve pictures itself. */
export function imageOriginsOf(site: string): string[] {
  const own =
    site === LIVE_WIKIPEDIA.site
      ? []
      : LANGUAGES.map((lang) => new URL(site.replace('{lang}', lang)).origin);
  return [...new Set([...LIVE_WIKIPEDIA.imageOrigins, ...own])];
}
