import type { DeviceAdapters } from '@/device/DeviceAdapters';

import { assets } from './assets';
import { backgroundTasks } from './backgroundTasks';
import { browser } from './browser';
import { caches } from './caches';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { links } from './links';
import { location } from './location';
import { map } from './map';
import { notifications } from './notifications';
import { Pager } from './Pager';
import { photoPicker } from './photoPicker';
import { print } from './print';
import { secureStore } from './secureStore';
import { share } from './share';
import { uploadFiles } from './uploadFiles';
import { videoFiles } from './videoFiles';
import { videoInspector } from './videoInspector';
import { videoPicker } from './videoPicker';

export const expoAdapters: DeviceAdapters = {
  assets,
  backgroundTasks,
  browser,
  caches,
  camera,
  connectivity,
  links,
  location,
  map,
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
