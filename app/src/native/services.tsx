import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import type { Services, WikipediaAddress } from '../platform/services';
import { systemClock } from '../platform/systemClock';
import { xhrFetch } from '../platform/xhrFetch';
import { onSite } from '../wikipedia/address';
import { phoneDevice } from './device';
import { documents } from './documents';
import { folderFiles } from './files';
import { keychainSecret } from './keychain';
import { mmkvStore } from './mmkv';
import { renderer } from './renderer';
import { sharing } from './sharing';
import { WebPage } from './WebPage';

interface PhoneSettings extends Omit<WikipediaAddress, 'headers'> {
  userAgent: string;
  accountServer: string | null;
  /** Entry points with different names share no stored data. */
  dataName: string;
}

export function phoneServices({
  site,
  imageOrigins,
  userAgent,
  accountServer,
  dataName,
}: PhoneSettings): Services {
  const headers = { 'User-Agent': userAgent };

  // Keeps the interest profile, and all else, out of iCloud. Android's manifest does the same.
  void mkdir(DocumentDirectoryPath, { NSURLIsExcludedFromBackupKey: true });

  return {
    wikipedia: { site, imageOrigins, headers },
    accountServer,
    fetch: xhrFetch,
    openStore: (name) => mmkvStore(`${dataName}.${name}`),
    files: folderFiles(`${DocumentDirectoryPath}/${dataName}.files`, headers),
    secrets: keychainSecret(`${dataName}.tokens`),
    clock: systemClock,
    random: Math.random,
    device: phoneDevice(),
    sharing,
    documents,
    renderer,
    WebPage: (props) => <WebPage {...props} url={onSite(site, props.url)} />,
    PagerTrack: null,
  };
}
