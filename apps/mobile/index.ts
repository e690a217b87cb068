import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { defineBackgroundTask } from '@/device/expo/backgroundTasks';
import { expoAdapters } from '@/device/expoAdapters';
import { runBackgroundServices } from '@/services/serviceRunner';
import { loadAppStore } from '@/store/loadAppStore';

import { App } from './App';

defineBackgroundTask(async () => {
  await runBackgroundServices(await loadAppStore(expoAdapters), expoAdapters);
});

registerRootComponent(() => createElement(App, { device: expoAdapters }));
