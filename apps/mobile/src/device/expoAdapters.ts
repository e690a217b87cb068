import type { DeviceAdapters } from './DeviceAdapters';
import { assets } from './expo/assets';
import { backgroundTasks } from './expo/backgroundTasks';
import { browser } from './expo/browser';
import { caches } from './expo/caches';
import { camera } from './expo/camera';
import { connectivity } from './expo/connectivity';
import { DatePicker } from './expo/DatePicker';
import { links } from './expo/links';
import { location } from './expo/location';
import { map } from './expo/map';
import { notifications } from './expo/notifications';
import { Pager } from './expo/Pager';
import { photoPicker } from './expo/photoPicker';
import { print } from './expo/print';
import { secureStore } from './expo/secureStore';
import { share } from './expo/share';
import { uploadFiles } from './expo/uploadFiles';
import { videoInspector } from './expo/videoInspector';
import { videoPicker } from './expo/videoPicker';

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
  videoInspector,
  videoPicker,
  DatePicker,
  Pager,
};
