import { NativeModules } from 'react-native';
import { createNativeDisk } from './nativeDisk';
import { createNativeNetwork } from './nativeNetwork';
import { searchReplies } from './searchReplies';

// Only native halves are replaced, so every library's JavaScript runs. Under jest, MMKV uses memory.
jest.mock('react-native-nitro-modules', () => ({}));

export const disk = createNativeDisk();
export const network = createNativeNetwork(searchReplies());

const events = { addListener() {}, removeListeners() {} };

export const native = {
  ReactNativeFs: disk.module,
  Appearance: { ...events, getColorScheme: () => 'light', setColorScheme: jest.fn() },
  Networking: { ...events, ...network.module, clearCookies: jest.fn() },
  RNCClipboard: { ...events, setString: jest.fn() },
  RNCNetInfo: {
    ...events,
    configure() {},
    getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDocumentPicker: {
    pick: jest.fn(),
    saveDocument: jest.fn(async (options) => options),
    writeDocuments: jest.fn(),
    isKnownType: () => ({}),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(async () => false),
    setGenericPasswordForOptions: jest.fn(async () => ({})),
    resetGenericPasswordForOptions: jest.fn(async () => true),
  },
  RNLocalize: {
    getLocales: jest.fn(() => [
      { languageCode: 'de', countryCode: 'DE', languageTag: 'de-DE' },
      { languageCode: 'tr', countryCode: 'TR', languageTag: 'tr-TR' },
    ]),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
  },
  RNViewShot: { captureRef: jest.fn() },
};
Object.assign(NativeModules, native);

// A phone sets this up at launch, and the preset does not.
globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;

jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
  const bytes = disk.files.get(url.replace('file://', ''));
  if (!bytes) throw new TypeError('Network request failed');
  return new Response(bytes);
});
