import type { ComponentType } from 'react';

import type { AssetsAdapter } from './types/assets';
import type { BackgroundTasksAdapter } from './types/backgroundTasks';
import type { BrowserAdapter } from './types/browser';
import type { CachesAdapter } from './types/caches';
import type { CameraAdapter } from './types/camera';
import type { ConnectivityAdapter } from './types/connectivity';
import type { DatePickerProps } from './types/datePicker';
import type { LinksAdapter } from './types/links';
import type { LocationAdapter } from './types/location';
import type { MapAdapter } from './types/map';
import type { NotificationsAdapter } from './types/notifications';
import type { PagerProps } from './types/pager';
import type { PhotoPickerAdapter } from './types/photoPicker';
import type { PrintAdapter } from './types/print';
import type { SecureStoreAdapter } from './types/secureStore';
import type { ShareAdapter } from './types/share';
import type { UploadFilesAdapter } from './types/uploadFiles';
import type { VideoFilesAdapter } from './types/videoFiles';
import type { VideoInspectorAdapter } from './types/videoInspector';
import type { VideoPickerAdapter } from './types/videoPicker';

/** Everything that needs the phone's hardware or OS. The entry point passes it to `App`. */
export interface DeviceAdapters {
  assets: AssetsAdapter;
  backgroundTasks: BackgroundTasksAdapter;
  browser: BrowserAdapter;
  caches: CachesAdapter;
  camera: CameraAdapter;
  connectivity: ConnectivityAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  notifications: NotificationsAdapter;
  photoPicker: PhotoPickerAdapter;
  print: PrintAdapter;
  secureStore: SecureStoreAdapter;
  share: ShareAdapter;
  uploadFiles: UploadFilesAdapter;
  videoFiles: VideoFilesAdapter;
  videoInspector: VideoInspectorAdapter;
  videoPicker: VideoPickerAdapter;
  DatePicker: ComponentType<DatePickerProps>;
  Pager: ComponentType<PagerProps>;
}
