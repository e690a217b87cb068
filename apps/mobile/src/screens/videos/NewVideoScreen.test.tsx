import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { restartTestStore } from '../../../testing/createTestStore';
import { getVideoPlayer } from '../../../testing/fakeExpoVideo';
import { createTestVideo } from '../../../testing/fixtures/player';
import { pressButtons } from '../../../testing/pressButtons';
import { renderVideoScreens } from '../../../testing/renderVideoScreens';

const CLIP = { uri: 'file:///cache/clip.mp4', sizeBytes: 42_000_000, durationSec: 120 };

async function pickClip(options?: Parameters<typeof renderVideoScreens>[0]) {
  const context = await renderVideoScreens(options);
  jest.mocked(context.device.videoPicker.pickVideo).mockResolvedValue(CLIP);
  await pressButtons('Add a highlight', /^Choose from gallery/);
  await screen.findByLabelText('Title');
  return context;
}

async function recordClip() {
  const context = await renderVideoScreens();
  await pressButtons('Add a highlight', 'Record a video', 'Start recording');
  act(() => jest.advanceTimersByTime(5000));
  await pressButtons('Stop recording');
  await screen.findByLabelText('Title');
  return context;
}

it('queues a picked video while offline', async () => {
  await pickClip({ isOnline: false });

  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Cup final');
  await pressButtons('Upload later (42 MB)');

  expect(await screen.findByText('Paused until you’re online')).toBeOnTheScreen();
  expect(screen.queryByText('Continue your draft')).toBeNull();
});

it('starts with the details of the latest video, except its title', async () => {
  await pickClip({
    videos: [
      createTestVideo({ id: 'a', shirtNumber: 4, createdAt: '2030-01-01T00:00:00.000Z' }),
      createTestVideo({
        id: 'b',
        shirtNumber: 9,
        description: 'In red',
        createdAt: '2030-02-01T00:00:00.000Z',
      }),
    ],
  });

  expect(screen.getByDisplayValue('9')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('In red')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

it('plays the stored file before it is sent', async () => {
  await pickClip();

  await pressButtons('Watch before sending');

  expect(getVideoPlayer().uri).toBe('file:///documents/uploads/clip.mp4');
});

it('sends a recording and its typed title after a restart', async () => {
  const context = await recordClip();
  await fireEventAsync.changeText(screen.getByLabelText('Title'), 'Free kick');

  await screen.unmountAsync();
  const { device, getUploads } = await renderVideoScreens({
    context: await restartTestStore(context),
  });
  await pressButtons(/^Continue your draft/, 'Upload (5 MB)');

  expect(getUploads()).toMatchObject([{ details: { title: 'Free kick' } }]);
  expect(await device.uploadFiles.hasFile(getUploads()[0]?.filePath ?? '')).toBe(true);
});

it('says on Back that a recording has no other copy', async () => {
  await recordClip();

  await pressButtons('Back');

  expect(await screen.findByText(/This is its only copy/)).toBeOnTheScreen();
});

it('keeps a recording as a draft', async () => {
  await recordClip();

  await pressButtons('Back', /^Keep as a draft/);

  expect(await screen.findByText('Continue your draft')).toBeOnTheScreen();
});

it('deletes the file of a discarded recording', async () => {
  const { device, getDraft } = await recordClip();
  const filePath = getDraft()?.clip?.filePath;

  await pressButtons('Back', /^Discard the recording/);
  await screen.findByRole('button', { name: 'Add a highlight' });

  expect(device.uploadFiles.deleteFile).toHaveBeenCalledWith(filePath);
});

it('asks before another video replaces an unsent recording', async () => {
  const { device } = await recordClip();

  await pressButtons('Back', /^Keep as a draft/, 'Add a highlight', /^Choose from gallery/);

  expect(await screen.findByText('Discard your unsent recording?')).toBeOnTheScreen();
  expect(device.videoPicker.pickVideo).not.toHaveBeenCalled();
});
