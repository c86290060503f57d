/* global BUILD_SETTINGS */
import { registerApp } from '../../src/native/registerApp';
import { phoneServices } from '../../src/native/services';
// `npm run dev -- --phone` writes this file.
import devSettings from './devSettings.json';

registerApp(phoneServices({ ...BUILD_SETTINGS, ...devSettings }));
