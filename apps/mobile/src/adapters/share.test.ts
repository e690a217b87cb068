import { File } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { share } from './share';

it('puts a link in the url field on iOS and in the message on Android', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await share.shareLink({ url: 'https://lucarne.example/p/1', message: 'My profile' });

  expect(Share.share).toHaveBeenCalledWith(
    Platform.select({
      ios: { message: 'My profile', url: 'https://lucarne.example/p/1' },
      android: { message: 'My profile\nhttps://lucarne.example/p/1' },
    }),
  );
});

it('downloads to a file with the requested name', async () => {
  const url = 'https://lucarne.example/exports/1';

  const uri = await share.downloadFile({ url, fileName: 'lucarne-export.zip' });

  expect(new File(uri).name).toBe('lucarne-export.zip');
});
