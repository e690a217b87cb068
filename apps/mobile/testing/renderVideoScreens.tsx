import type { Video } from '@lucarne/contracts';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountContext } from '@/context/AccountContext';
import { MomentEditorScreen } from '@/screens/videos/MomentEditorScreen';
import { NewVideoScreen } from '@/screens/videos/NewVideoScreen';
import { VideoManagerScreen } from '@/screens/videos/VideoManagerScreen';
import { VideoRecorderScreen } from '@/screens/videos/VideoRecorderScreen';
import { selectVideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import { uploadWrite } from '@/services/videos/uploads/uploadWrite';

import { createTestAccount } from './fixtures/account';
import { createTestPage } from './fixtures/page';
import { type RenderOptions, renderWithStore } from './renderScreen';

const Stack = createNativeStackNavigator();

/** The Video Manager, with the screens that add a video. The outbox does not run. */
export async function renderVideoScreens({
  videos = [],
  ...options
}: RenderOptions & { videos?: Video[] } = {}) {
  const context = await renderWithStore(
    <AccountContext value={createTestAccount()}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="VideoManager" component={VideoManagerScreen} />
          <Stack.Screen name="VideoRecorder" component={VideoRecorderScreen} />
          <Stack.Screen name="MomentEditor" component={MomentEditorScreen} />
          <Stack.Screen name="NewVideo" component={NewVideoScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>,
    { handlers: { 'GET /videos': createTestPage(videos) }, ...options },
  );
  return {
    ...context,
    getDraft: () => selectVideoDraft(context.store.getState()),
    getUploads: () =>
      uploadWrite.selectEntries(context.store.getState()).map(({ payload }) => payload),
  };
}
