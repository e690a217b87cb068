import '@expo/metro-runtime';

import { App } from '@lucarne/mobile/App';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { browserAdapters } from './adapters/browserAdapters';
import { restoreStoredFiles } from './adapters/storedFiles';

void restoreStoredFiles().then(() => {
  registerRootComponent(() => createElement(App, { device: browserAdapters }));
});
