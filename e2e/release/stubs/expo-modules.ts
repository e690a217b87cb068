import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { getBundlePath } from '../bundles';
import { createFileSystem } from './file-system';
import { createStub, type Host } from './host';
import { SharedObject } from './shared-object';

// Optional modules that the app does not link.
const ABSENT_MODULE_NAMES = ['ExpoGo', 'ExpoUpdates', 'ExpoObserve', 'ExpoAppMetrics'];

const getGrantedPermission = () =>
  Promise.resolve({ status: 'granted', granted: true, canAskAgain: true });

function createSecureStore() {
  const values = new Map<string, string>();
  return {
    getValueWithKeyAsync: (key: string) => values.get(key) ?? null,
    setValueWithKeyAsync: (value: string, key: string) => values.set(key, value),
    deleteValueWithKeyAsync: (key: string) => values.delete(key),
  };
}

function createVideoModule({ galleryVideo }: Host) {
  class VideoPlayer extends SharedObject {
    status = 'loading';
    duration = 0;

    constructor() {
      super();
      setImmediate(() => {
        this.status = 'readyToPlay';
        this.duration = galleryVideo.durationSec;
        this.emit('sourceLoad', { duration: this.duration });
        this.emit('statusChange', { status: this.status });
      });
    }
    play(): void {
      this.emit('playingChange', { isPlaying: true });
    }
    pause(): void {
      this.emit('playingChange', { isPlaying: false });
    }
  }
  return { VideoPlayer };
}

/** iOS returns the redirect. Android opens a tab, and the redirect arrives as a link. */
function createWebBrowser({ completeSignIn, emitDeviceEvent }: Host) {
  return {
    openAuthSessionAsync: async (url: string) => ({
      type: 'success',
      url: await completeSignIn(url),
    }),
    openBrowserAsync(authorizeUrl: string) {
      void completeSignIn(authorizeUrl).then((url) => emitDeviceEvent('url', { url }));
      return Promise.resolve({ type: 'opened' });
    },
  };
}

/** The `expo` global, through which Expo's packages reach their native modules. */
export function createExpoGlobal(host: Host) {
  const createTemporaryUrl = (extension: string) =>
    pathToFileURL(path.join(host.storageDirectory, randomUUID() + extension));

  const membersByName: Record<string, object> = {
    ExpoAsset: {
      // On Android, `url` is the name of a resource.
      downloadAsync: (url: string, _hash: string, extension: string) =>
        host.platform === 'ios'
          ? url
          : new URL(`raw/${url}.${extension}`, pathToFileURL(getBundlePath('android'))).href,
    },
    ExpoCamera: {
      getCameraPermissionsAsync: getGrantedPermission,
      requestMicrophonePermissionsAsync: getGrantedPermission,
    },
    ExpoCrypto: {
      randomUUID: () => randomUUID(),
      getRandomValues: randomFillSync,
      digestStringAsync: (
        algorithm: string,
        text: string,
        { encoding }: { encoding: 'hex' | 'base64' },
      ) => createHash(algorithm).update(text).digest(encoding),
    },
    ExpoCryptoAES: { EncryptionKey: SharedObject, SealedData: SharedObject },
    ExpoFetchModule: { NativeRequest: SharedObject, NativeResponse: SharedObject },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
    },
    ExpoLocation: { getForegroundPermissionsAsync: getGrantedPermission },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: getGrantedPermission },
    ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
    ExpoSecureStore: createSecureStore(),
    ExpoVideo: createVideoModule(host),
    ExpoVideoThumbnails: {
      getThumbnail: () => ({ uri: createTemporaryUrl('.jpg').href, width: 1280, height: 720 }),
    },
    ExpoWebBrowser: createWebBrowser(host),
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: { extra: { hasAndroidMapsKey: true } },
    },
    ExponentImagePicker: {
      async launchImageLibraryAsync() {
        const copyUrl = createTemporaryUrl('.mp4');
        await copyFile(host.galleryVideo.filePath, copyUrl);
        return { assets: [{ uri: copyUrl.href, duration: host.galleryVideo.durationSec * 1000 }] };
      },
    },
    FileSystem: createFileSystem(host),
  };

  function getModule(_modules: object, name: string) {
    if (ABSENT_MODULE_NAMES.includes(name)) return undefined;
    return createStub(Object.assign(new SharedObject(), membersByName[name]));
  }

  return {
    EventEmitter: SharedObject,
    NativeModule: SharedObject,
    SharedObject,
    SharedRef: SharedObject,
    modules: new Proxy({}, { get: getModule }),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
