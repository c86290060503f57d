/* global BUILD_SETTINGS -- Babel writes in what buildSettings.cjs reads. */
import { registerApp } from './src/native/registerApp';
import { phoneServices } from './src/native/services';
import { LIVE_WIKIPEDIA } from './src/wikipedia/address';

registerApp(phoneServices({ ...BUILD_SETTINGS, ...LIVE_WIKIPEDIA, dataName: 'app' }));
