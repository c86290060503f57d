import { LANGUAGES } from '@learning-feed/core/model/language';
import { readBuildSettings } from '../../app/buildSettings.cjs';
import type { DevSettings } from '../../app/dev/devSettings';
import { LIVE_WIKIPEDIA } from '../../app/src/wikipedia/address';
import type { Content } from '../wikipedia/content';
import { md5 } from '../wikipedia/seeded';
import { LaunchError } from './launchError';
import { imageOriginsOf } from './liveSite';
import type { Options } from './options';

/** With the time that Node takes to start, the developer has the answer within 3 s. */
const PATIENCE_MS = 1500;
const PROBE = '/w/api.php?action=query&format=json&formatversion=2';
const MOST_SKIPPED_NAMED = 3;

interface RunningWikipedia {
  settings: Omit<DevSettings, 'accountServer'>;
  /** What is being served, in a few words. */
  label: string;
  close(): Promise<void>;
}

type Choice = Pick<Options, 'source' | 'host' | 'port'>;
type Tell = (notice: string) => void;

const shortHash = (text: string): string => md5(text).slice(0, 8);

/** The browser preview needs no contact, so the probe goes without one until it is set. */
function userAgent(): string {
  try {
    return readBuildSettings().userAgent;
  } catch {
    return 'LearningFeed (development launcher)';
  }
}

/** A sign-in page of a hotel's network answers too, so the reply must be the API's own. */
async function isReachable(site: string): Promise<boolean> {
  try {
    const reply = await fetch(site.replace('{lang}', 'en') + PROBE, {
      headers: { 'User-Agent': userAgent() },
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    return reply.status === 429 || 'batchcomplete' in (await reply.json());
  } catch {
    return false;
  }
}

function live(site: string): RunningWikipedia {
  return {
    settings: {
      site,
      imageOrigins: imageOriginsOf(site),
      standIn: false,
      dataName: site === LIVE_WIKIPEDIA.site ? 'live' : `live-${shortHash(site)}`,
    },
    label: 'live Wikipedia',
    close: async () => {},
  };
}

async function readFolder(path: string, tell: Tell): Promise<Content> {
  const { folderContent } = await import('../wikipedia/folder/folderContent');
  const { skipped, ...content } = await folderContent(path);

  if (skipped.length > 0) {
    const more = skipped.length - MOST_SKIPPED_NAMED;
    const named = skipped.slice(0, MOST_SKIPPED_NAMED).join(', ');
    tell(`Skipped as unreadable: ${named}${more > 0 ? ` and ${more} more` : ''}.`);
  }

  const empty = LANGUAGES.filter((lang) => content.pages(lang).length === 0);
  if (empty.length === LANGUAGES.length) {
    throw new LaunchError(
      `--content: ${path} has no articles. It needs leads/LANG.jsonl or articles/LANG-Title.FORM.html, where LANG is en or tr.`,
    );
  }
  for (const lang of empty)
    tell(`The folder has no "${lang}" articles, so that feed will be empty.`);
  return content;
}

// The stand-in and its contents load only when they are chosen, so that the probe starts at once.
async function standIn(
  content: Content,
  names: { label: string; dataName: string },
  { host, port }: Choice,
): Promise<RunningWikipedia> {
  const { startStandIn } = await import('../wikipedia/standIn');
  const { site, origin, close } = await startStandIn({ content, host, port });
  const { label, dataName } = names;
  return { settings: { site, imageOrigins: [origin], standIn: true, dataName }, label, close };
}

/** Chooses what the app reads, and starts the stand-in on `options.port` if that needs it. */
export async function startWikipedia(options: Choice, tell: Tell): Promise<RunningWikipedia> {
  const { source } = options;

  if (source.kind === 'folder') {
    const names = { label: source.path, dataName: `folder-${shortHash(source.path)}` };
    return standIn(await readFolder(source.path, tell), names, options);
  }
  if (source.kind === 'live') {
    if (await isReachable(source.site)) return live(source.site);
    tell('Wikipedia cannot be reached, so the app will show sample content.');
  }

  const { sampleContent } = await import('../wikipedia/sample/sampleContent');
  return standIn(sampleContent(), { label: 'sample content', dataName: 'sample' }, options);
}
