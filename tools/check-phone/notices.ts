import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { writeThirdPartyNotices } from '@rnx-kit/third-party-notices';
import { noticeOf, type Found, type Notice } from './notice';
import { APP } from './reactNative';

const NOTICES = join(APP, 'src/screens/settings/about/notices.json');

async function packagesIn(bundle: string): Promise<Found[]> {
  const outputFile = `${bundle}.notices.json`;
  await writeThirdPartyNotices({
    rootPath: APP,
    sourceMapFile: `${bundle}.map`,
    outputFile,
    json: true,
    fullLicenseText: true,
  });
  return (JSON.parse(await readFile(outputFile, 'utf8')) as { packages: Found[] }).packages;
}

/** A notice for each package that has code in any of the bundles. */
async function noticesOf(bundles: string[]): Promise<Notice[]> {
  const found = (await Promise.all(bundles.map(packagesIn))).flat();
  const once = new Map(found.map((entry) => [entry.name, entry]));
  return [...once.values()].map(noticeOf).sort((a, b) => (a.name < b.name ? -1 : 1));
}

export async function writeNotices(bundles: string[]): Promise<void> {
  await writeFile(NOTICES, `${JSON.stringify(await noticesOf(bundles), null, 2)}\n`);
}

export async function checkNotices(bundles: string[]): Promise<string[]> {
  const shown = JSON.parse(await readFile(NOTICES, 'utf8')) as Notice[];
  const due = await noticesOf(bundles);

  const notIn = (some: Notice[], others: Notice[]): string[] =>
    some
      .filter((notice) => !others.some((other) => isDeepStrictEqual(notice, other)))
      .map(({ name }) => name);
  const stale = new Set([...notIn(due, shown), ...notIn(shown, due)]);
  return stale.size === 0 ? [] : [`Out of date for ${[...stale].join(', ')}: npm run notices`];
}
