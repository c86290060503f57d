import type { Services } from '../../src/platform/services';
import { systemClock } from '../../src/platform/systemClock';
import { xhrFetch } from '../../src/platform/xhrFetch';
import { onSite } from '../../src/wikipedia/address';
import type { DevSettings } from '../devSettings';
import { device } from './device';
import { documents, sharing } from './handOver';
import { longPress } from './longPress';
import { SlidingTrack } from './SlidingTrack';
import { indexedFiles, localSecret, localStores } from './storage';

export function browserServices({
  site,
  imageOrigins,
  accountServer,
  dataName,
}: DevSettings): Services {
  return {
    // A browser sends its own User-Agent, and any header of ours would cost a preflight.
    wikipedia: { site, imageOrigins, headers: {} },
    accountServer,
    fetch: xhrFetch,
    openStore: localStores(dataName),
    files: indexedFiles(dataName),
    secrets: localSecret(`${dataName}/secret`),
    clock: systemClock,
    random: Math.random,
    device,
    sharing,
    documents,
    renderer: {
      typefaces: { serif: 'Georgia, "Noto Serif", serif', monospace: 'monospace' },
      linesGrow: true,
      nativeDriver: false,
      listUnderKeyboard: {},
      listOfTexts: {},
      longPress,
    },
    PagerTrack: SlidingTrack,
    WebPage: ({ url, title, onLoad }) => (
      <iframe
        src={onSite(site, url)}
        title={title}
        sandbox="allow-same-origin allow-scripts"
        onLoad={onLoad}
        style={{ flex: 1, border: 0, background: 'white' }}
      />
    ),
  };
}
