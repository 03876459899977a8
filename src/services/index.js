import AsyncStorage from '@react-native-async-storage/async-storage';
import {getRandomValues, randomUUID} from 'expo-crypto';
import * as appearance from './appearance';
import * as billing from './billing';
import * as changeChannel from './change_channel';
import * as clipboard from './clipboard';
import * as config from './config';
import {createCrashReporter} from './crash_reporter';
import * as databases from './databases';
import * as documents from './documents';
import * as imageCapture from './image_capture';
import * as imageFiles from './image_files';
import * as imagePicker from './image_picker';
import * as keychain from './keychain';
import * as lifecycle from './lifecycle';
import * as locale from './locale';
import * as network from './network';
import * as pdf from './pdf';
import * as recoveryStorage from './recovery_storage';
import * as share from './share';
import * as syncLock from './sync_lock';
import {createUrlSource} from './url_source';

/** Returns the device adapters. The bundler picks `x.web.js` in browsers and `x.js` on phones. */
export function createServices() {
  // Hermes has no `crypto` global.
  globalThis.crypto ??= {getRandomValues, randomUUID};
  return {
    appearance,
    billing,
    changeChannel,
    clipboard,
    config,
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    databases,
    documents,
    imageCapture,
    imageFiles,
    imagePicker,
    keychain,
    keyValueStorage: AsyncStorage,
    lifecycle,
    locale,
    network,
    pdf,
    recoveryStorage,
    share,
    syncLock,
    urlSource: createUrlSource(),
  };
}
