import { moveFile } from '@dr.pogodin/react-native-fs';
import { PixelRatio, Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { ShareOutcome, Sharing } from '../platform/services';
import { outgoingPath } from './disk';

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  // Android apps need not report back, and one that does not looks like a closed sheet.
  return success || Platform.OS === 'android' ? 'shared' : 'dismissed';
}

export const sharing: Sharing = {
  async capture(view, { width, height }) {
    // view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(view, { format: 'png', width: width / scale, height: height / scale });
  },

  async shareImage({ uri, fileName, title }) {
    const path = await outgoingPath(fileName);
    await moveFile(uri, path);
    return openSheet({ url: `file://${path}`, type: 'image/png', subject: title });
  },

  // iOS previews a link that it is given as one. Android shares only text and files.
  shareLink: ({ url, title }) =>
    openSheet({ subject: title, ...(Platform.OS === 'ios' ? { url } : { message: url }) }),
};
