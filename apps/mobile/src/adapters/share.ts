import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareAdapter } from '@/device/types/share';

import { prepareSharedFile } from './files';

export const share: ShareAdapter = {
  shareFile: ({ uri, mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),

  // expo-sharing accepts only local files.
  async shareLink({ url, message }) {
    // Android ignores the url field.
    await Share.share(Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` });
  },

  async downloadFile({ url, fileName, headers }) {
    const target = prepareSharedFile(fileName);
    const file = await File.downloadFileAsync(url, target, { headers, idempotent: true });
    return file.uri;
  },

  async captureView(view, fileName) {
    const location = await captureRef(view);
    const target = prepareSharedFile(fileName);
    // iOS returns a path, and Android a file URI.
    const uri = location.startsWith('/') ? `file://${location}` : location;
    await new File(uri).move(target, { overwrite: true });
    return target.uri;
  },
};
