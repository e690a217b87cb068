import type { DeviceAdapters } from '@/device/DeviceAdapters';

import { assets } from './assets';
import { browser } from './browser';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { links } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { notifications } from './notifications';
import { Pager } from './Pager';
import { photoPicker } from './photoPicker';
import { print } from './print';
import { secureStore } from './secureStore';
import { share } from './share';
import { deleteTemporaryFiles } from './temporaryFiles';
import { uploadFiles } from './uploadFiles';
import { videoFiles } from './videoFiles';
import { videoInspector } from './videoInspector';
import { videoPicker } from './videoPicker';

/** The entry point awaits `restoreStoredFiles` of ./storedFiles before it renders the app. */
export const browserAdapters: DeviceAdapters = {
  assets,
  // A closed tab runs no code.
  backgroundTasks: {
    registerTask: () => Promise.resolve(),
    unregisterTask: () => Promise.resolve(),
  },
  browser,
  caches: { clearAll: () => Promise.resolve(deleteTemporaryFiles()) },
  camera,
  connectivity,
  links,
  location,
  map: { isAvailable: true, View: MapView },
  notifications,
  photoPicker,
  print,
  secureStore,
  share,
  uploadFiles,
  videoFiles,
  videoInspector,
  videoPicker,
  DatePicker,
  Pager,
};
