import type { DeviceAdapters } from '@/device/DeviceAdapters';
import type { ConnectivityState } from '@/device/types/connectivity';
import type { PermissionAdapter } from '@/device/types/permission';
import type { SecureStoreAdapter } from '@/device/types/secureStore';
import type { UploadFilesAdapter } from '@/device/types/uploadFiles';

import { FakeCameraRecorder, FakeDatePicker, FakeMapView, FakePager } from './fakeAdaptersViews';

export interface FakeAdapters extends DeviceAdapters {
  emitConnectivity: (state: ConnectivityState) => void;
  emitLink: (url: string) => void;
}

function mockAsync<Result = void>(result?: Result) {
  return jest.fn(() => Promise.resolve(result as Result));
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createGrantedPermission(): PermissionAdapter {
  return {
    getPermission: mockAsync('granted' as const),
    requestPermission: mockAsync('granted' as const),
  };
}

function createFakeSecureStore(): SecureStoreAdapter {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn((key) => Promise.resolve(items.get(key) ?? null)),
    setItem: jest.fn((key, value) => Promise.resolve(void items.set(key, value))),
    deleteItem: jest.fn((key) => Promise.resolve(void items.delete(key))),
  };
}

function createFakeUploadFiles(): UploadFilesAdapter {
  const paths = new Set<string>();
  return {
    storeFile: jest.fn((temporaryUri) => {
      const path = `uploads/${temporaryUri.split('/').at(-1)}`;
      paths.add(path);
      return Promise.resolve(path);
    }),
    resolveUri: (path) => `file:///documents/${path}`,
    hasFile: jest.fn((path) => Promise.resolve(paths.has(path))),
    deleteFile: jest.fn((path) => Promise.resolve(void paths.delete(path))),
    deleteAllFiles: jest.fn(() => Promise.resolve(paths.clear())),
    maxRangeBytes: 4 * 1024 * 1024,
    sendRange: jest.fn(() => Promise.reject(new Error('sendRange has no mock implementation'))),
    createImageFormData: jest.fn(() => Promise.resolve(new FormData())),
  };
}

/**
 * A phone on Wi-Fi with every permission granted, whose user cancels every picker. The async
 * functions are Jest mocks: `jest.mocked(device.videoPicker.pickVideo).mockResolvedValue(video)`.
 */
export function createFakeAdapters(): FakeAdapters {
  const connectivityEmitter = createEmitter<ConnectivityState>();
  const linkEmitter = createEmitter<string>();
  let connectivityState: ConnectivityState = { isOnline: true, isCellular: false };

  return {
    assets: { readText: mockAsync(''), readFontDataUri: mockAsync('data:font/ttf;base64,') },
    backgroundTasks: { registerTask: mockAsync(), unregisterTask: mockAsync() },
    browser: {
      redirectUri: 'lucarne://auth/callback',
      openAuthSession: mockAsync(null),
      openPage: mockAsync(),
    },
    caches: { clearAll: mockAsync() },
    camera: { ...createGrantedPermission(), Recorder: FakeCameraRecorder },
    connectivity: {
      getState: jest.fn(() => Promise.resolve(connectivityState)),
      subscribe: connectivityEmitter.subscribe,
    },
    links: {
      prefixes: ['lucarne://'],
      getInitialUrl: mockAsync(null),
      subscribe: linkEmitter.subscribe,
      openSystemSettings: mockAsync(),
    },
    location: { ...createGrantedPermission(), getPosition: mockAsync(null) },
    map: { isAvailable: true, View: FakeMapView },
    notifications: {
      ...createGrantedPermission(),
      configureChannel: mockAsync(),
      showAlert: mockAsync(),
      subscribeToTaps: () => () => undefined,
      dismissAllAlerts: mockAsync(),
    },
    photoPicker: { pickPhoto: mockAsync(null), pickLogo: mockAsync(null) },
    print: {
      readImageDataUri: mockAsync('data:image/jpeg;base64,'),
      createPdf: jest.fn(({ fileName }) => Promise.resolve(`file:///cache/${fileName}`)),
    },
    secureStore: createFakeSecureStore(),
    share: {
      shareFile: mockAsync(),
      shareLink: mockAsync(),
      captureView: mockAsync('file:///cache/view.png'),
      downloadFile: jest.fn(({ fileName }) => Promise.resolve(`file:///cache/${fileName}`)),
    },
    uploadFiles: createFakeUploadFiles(),
    videoFiles: {
      readBytes: mockAsync(new Uint8Array()),
      createTemporaryFile: jest.fn(() => ({
        writeBytes: mockAsync(),
        close: mockAsync('file:///cache/cut.mp4'),
      })),
      deleteTemporaryFile: jest.fn(),
    },
    videoInspector: { createThumbnail: mockAsync(null) },
    videoPicker: {
      ...createGrantedPermission(),
      pickVideo: mockAsync(null),
      pickMatch: mockAsync(null),
    },
    DatePicker: FakeDatePicker,
    Pager: FakePager,

    emitConnectivity: (state) => {
      connectivityState = state;
      connectivityEmitter.emit(state);
    },
    emitLink: linkEmitter.emit,
  };
}
