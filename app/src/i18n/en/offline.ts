import { byteSize } from '../byteSize';
import { roughAge } from '../roughAge';

export const offline = {
  age(days: number): string {
    const { count, unit } = roughAge(days);
    return `This copy is ${count} ${unit}${count === 1 ? '' : 's'} old`;
  },
  renew: 'Update',
  renewed: 'The article is up to date',
  gone: 'Wikipedia has removed or merged this article. Your copy stays.',
  statuses: {
    downloading: 'Downloading',
    onMobileData: 'Using mobile data',
    waitingForWifi: 'Waiting for Wi-Fi',
    offline: 'Waiting for a connection',
    noRoom: 'This device is full. Free some space to go on.',
  },
  counts: {
    articles: (done: string, total: string) => `${done} of ${total} downloaded`,
    pictures: (done: string, total: string) =>
      `All can be read offline. Pictures: ${done} of ${total}`,
  },
  useMobileData: 'Use mobile data',
  waitForWifi: 'Wait for Wi-Fi',
  title: 'Storage',
  hint: 'Saved articles are downloaded with their pictures, to read offline. Many at once wait for Wi-Fi.',
  size: (bytes: number) => byteSize(bytes, 'en-US'),
  downloaded: 'Downloads',
  opened: 'Recently opened',
  downloadAgain: (count: number) =>
    count === 1 ? 'Download 1 article' : `Download ${count.toLocaleString('en-US')} articles`,
  free: {
    title: 'Free up space',
    openedHint: "Copies of articles that you opened but didn't save. Your history stays.",
    removeOpened: (size: string) => `Remove these (${size})`,
    all: 'All offline copies',
    allHint:
      "Your library and progress stay, but you'll need a connection to read. An article that Wikipedia has since removed can't be downloaded again.",
    removeAll: (size: string) => `Remove all (${size})`,
  },
};
