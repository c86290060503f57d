import { disk, native } from '../../test/nativeModules';
import { waitFor } from '@testing-library/react-native';
import { AppState, PixelRatio, Platform } from 'react-native';
import { phoneDevice } from './device';
import { documents } from './documents';
import { folderFiles } from './files';
import { keychainSecret } from './keychain';
import { mmkvStore } from './mmkv';
import { sharing } from './sharing';

const failure = (code: string) => Object.assign(new Error(code), { code });

beforeEach(() => {
  jest.clearAllMocks();
  disk.files.clear();
});

test('a key-value store lists and removes what it holds', () => {
  const store = mmkvStore('saved');
  store.set('en:1', 'one');
  store.set('en:2', 'two');
  store.remove('en:1');

  expect(store.keys()).toEqual(['en:2']);
  expect([store.get('en:1'), store.get('en:2')]).toEqual([undefined, 'two']);
});

describe('files', () => {
  const headers = { 'User-Agent': 'Ours' };
  const files = folderFiles('/documents/files', headers);
  const { appendFile, downloadFile, onDownloadResumable } = disk.module;
  const serve = (ending) =>
    downloadFile.mockImplementationOnce(async (job) => {
      disk.files.set(job.toFile, Buffer.from('bytes'));
      return ending(job);
    });

  const write = (text: string) => files.write('a.html', Buffer.from(text));

  test('every value of a byte comes back, from a file of several slices', async () => {
    const bytes = Uint8Array.from({ length: 300_000 }, (_, at) => at % 257);
    await files.write('a.deflated', bytes);
    expect(Buffer.from(await files.read('a.deflated')).equals(bytes)).toBe(true);
  });

  test('reads during a write see the old text or the new', async () => {
    await write('before');

    const seen = new Set();
    const writing = write('after'.repeat(60_000));
    for (let read = 0; read < 30; read++) seen.add((await files.readText('a.html')).length);
    await writing;
    expect(seen).toEqual(new Set([6, 300_000]));
  });

  test('a write to a full disk keeps the old text, and leaves nothing else', async () => {
    await write('old');
    appendFile.mockRejectedValueOnce(failure('ENOSPC'));

    await expect(write('new')).rejects.toThrow('ENOSPC');
    expect(await files.readText('a.html')).toBe('old');
    expect(disk.files.size).toBe(1);
  });

  test('a download carries our User-Agent, ends when it stalls, and gives its size', async () => {
    serve(() => ({ statusCode: 200, bytesWritten: 5 }));
    expect(await files.download('a.picture', 'https://pictures.invalid/a.jpg')).toBe(5);

    expect(downloadFile.mock.lastCall[0]).toMatchObject({ headers, readTimeout: 10_000 });
    expect(await files.uri('a.picture')).toBe('file:///documents/files/a.picture');
  });

  test.each([
    ['refused', () => ({ statusCode: 403 })],
    ['cut short', (job) => new Promise(() => onDownloadResumable.mock.lastCall[0](job))],
  ])('a download that is %s fails, and leaves no file', async (_name, ending) => {
    serve(ending);
    await expect(files.download('a.picture', 'https://pictures.invalid/a.jpg')).rejects.toThrow();
    expect(disk.files.size).toBe(0);
  });

  test('what is gone can be removed again, and written again', async () => {
    await write('text');
    await Promise.all([files.clear(), files.clear(), files.remove('a.html')]);
    expect(await files.read('a.html')).toBeNull();

    await write('');
    expect(await files.readText('a.html')).toBe('');
  });
});

describe('the keychain', () => {
  const secret = keychainSecret('tokens');
  const keychain = native.RNKeychainManager;

  test('keeps tokens on this device, behind no prompt', async () => {
    await secret.write('secret');
    expect(keychain.setGenericPasswordForOptions.mock.lastCall).toMatchObject([
      { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
      'tokens',
      'secret',
    ]);

    keychain.getGenericPasswordForOptions.mockResolvedValueOnce({ password: 'secret' });
    expect(await secret.read()).toBe('secret');

    await secret.clear();
    expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'tokens' });
  });

  test('is not taken for empty while it is out of reach, only once Android has lost its key', async () => {
    keychain.getGenericPasswordForOptions
      .mockRejectedValueOnce(failure('E_STORAGE_ACCESS_ERROR'))
      .mockRejectedValueOnce(failure('E_INTERNAL_ERROR'));
    const read = () => secret.read().catch(() => 'failed');

    expect(await read()).toBe('failed');
    expect(await read()).toBe(Platform.select({ ios: 'failed', android: null }));
  });
});

describe('sharing', () => {
  const link = { url: 'https://en.wikipedia.org/wiki/Mars', title: 'Mars' };
  const { open } = native.RNShare;

  test('a capture is 1080×1350 pixels, whatever the density', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(Platform.select({ ios: 3, android: 2.75 }));
    await sharing.capture(7, { width: 1080, height: 1350 });

    expect(native.RNViewShot.captureRef.mock.lastCall[1]).toMatchObject(
      Platform.select({ ios: { width: 360, height: 450 }, android: { width: 1080, height: 1350 } }),
    );
  });

  test('a picture goes by its name, from the internal cache', async () => {
    disk.files.set('/external/snapshot.png', Buffer.from('png'));
    const uri = `${Platform.OS === 'android' ? 'file://' : ''}/external/snapshot.png`;
    const url = 'file:///caches/outgoing/mars.png';

    expect(await sharing.shareImage({ uri, fileName: 'mars.png', title: 'Mars' })).toBe('shared');
    expect(open.mock.lastCall[0]).toMatchObject(
      Platform.select({ ios: { urls: [url] }, android: { url, type: 'image/png' } }),
    );
    expect([...disk.files.keys()]).toEqual(['/caches/outgoing/mars.png']);
  });

  test('a link goes as a link on iOS, and as text on Android', async () => {
    await sharing.shareLink(link);
    expect(open.mock.lastCall[0]).toMatchObject(
      Platform.select({ ios: { urls: [link.url] }, android: { message: link.url } }),
    );
  });

  test('a closed sheet is no error, and only iOS can tell it from a share', async () => {
    open.mockResolvedValueOnce({ success: false });
    expect(await sharing.shareLink(link)).toBe(
      Platform.select({ ios: 'dismissed', android: 'shared' }),
    );
  });
});

describe('documents', () => {
  const { pick, writeDocuments } = native.RNDocumentPicker;

  test('a saved file holds the text, wherever its surrogate pairs fall, and no copy stays', async () => {
    const text = `İ${'𐰀'.repeat(70_000)}ı`;
    let handedOver;
    writeDocuments.mockImplementationOnce(async ({ sourceUris: [uri] }) => {
      handedOver = [uri, await (await fetch(uri)).text()];
      return [{ error: null }];
    });

    expect(await documents.save('backup.json', text)).toBe(true);
    expect(handedOver).toEqual(['file:///caches/outgoing/backup.json', text]);
    expect(disk.files.size).toBe(0);
  });

  test('a copy that failed is not reported as saved', async () => {
    writeDocuments.mockResolvedValueOnce([{ error: 'No space' }]);
    await expect(documents.save('backup.json', '{}')).rejects.toThrow('No space');
  });

  test('a picked file gives its size and its text', async () => {
    disk.files.set('content://picked', Buffer.from('{}'));
    pick.mockResolvedValueOnce([{ uri: 'content://picked', size: 2 }]);

    const picked = await documents.pick();
    expect([picked.bytes, await picked.text()]).toEqual([2, '{}']);
  });

  test('backing out is no error', async () => {
    for (const call of [pick, writeDocuments])
      call.mockRejectedValueOnce(failure('OPERATION_CANCELED'));
    expect([await documents.pick(), await documents.save('a.json', '{}')]).toEqual([null, false]);
  });
});

describe('the device', () => {
  test('falls back on English', () => {
    native.RNLocalize.getLocales.mockReturnValueOnce([
      { languageCode: 'ja', countryCode: 'JP', languageTag: 'ja-JP' },
    ]);
    expect(phoneDevice().language).toBe('en');
  });

  test('checks its connection again on return to the app', async () => {
    const heard = jest.fn();
    const stop = phoneDevice().onConnection(heard);
    await waitFor(() => expect(heard).toHaveBeenLastCalledWith({ online: true, metered: false }));

    const hotspot = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: true } };
    native.RNCNetInfo.getCurrentState.mockResolvedValueOnce(hotspot);
    AppState.addEventListener.mock.lastCall[1]('active');
    await waitFor(() => expect(heard).toHaveBeenLastCalledWith({ online: true, metered: true }));

    native.RNCNetInfo.getCurrentState.mockResolvedValueOnce({ type: 'none', isConnected: false });
    AppState.addEventListener.mock.lastCall[1]('active');
    await waitFor(() => expect(heard).toHaveBeenLastCalledWith({ online: false, metered: false }));
    stop();
  });

  test('is in front only while it is active', () => {
    const heard = jest.fn();
    phoneDevice().onForeground(heard);
    ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
    expect(heard.mock.calls.flat()).toEqual([false, false, true]);
  });

  test('copies a text', async () => {
    await phoneDevice().copyText('Ağrı');

    expect(native.RNCClipboard.setString).toHaveBeenCalledWith('Ağrı');
  });

  test('gives haptics only if the system allows them', () => {
    phoneDevice().haptic('success');
    expect(native.RNHapticFeedback.trigger.mock.lastCall).toMatchObject([
      'notificationSuccess',
      { ignoreAndroidSystemSettings: false },
    ]);
  });
});
