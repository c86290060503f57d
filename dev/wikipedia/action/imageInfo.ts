import { escapeText } from 'entities';
import { originalOf, type MediaFile } from '../pictures/mediaFile';
import { titlePath } from '../titles';
import { values, type ApiCall, type Json } from './apiCall';
import type { Entry } from './pageSet';

function extmetadata(
  { free, categories = ['Stand-in pictures'], artwork: { credit } }: MediaFile,
  wanted: string[],
): Json {
  const licence = free
    ? { LicenseShortName: credit.licence, LicenseUrl: credit.licenceUrl }
    : { LicenseShortName: 'Fair use', NonFree: 'true' };

  return Object.fromEntries(
    Object.entries({
      Artist: credit.artist && escapeText(credit.artist),
      Categories: categories.join('|'),
      ...licence,
    })
      .filter(([name, value]) => value && (wanted.length === 0 || wanted.includes(name)))
      .map(([name, value]) => [name, { value, source: 'commons-desc-page' }]),
  );
}

export function addImageInfo(call: ApiCall, entries: Entry[]): void {
  const asked = values(call, 'iiprop');

  for (const { json, file } of entries) {
    if (!file) continue;
    const { source: url, width, height } = originalOf(file);
    const host = file.free ? 'commons.wikimedia.org' : 'en.wikipedia.org';
    const descriptionurl = `https://${host}/wiki/File:${titlePath(file.name)}`;

    if (asked.includes('badfile')) json.badfile = file.listed === true;
    json.imageinfo = [
      {
        ...(asked.includes('size') && { width, height }),
        ...(asked.includes('url') && { url, descriptionurl }),
        ...(asked.includes('extmetadata') && {
          extmetadata: extmetadata(file, values(call, 'iiextmetadatafilter')),
        }),
      },
    ];
  }
}
