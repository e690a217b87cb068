import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { defineBackgroundTask } from '@/adapters/backgroundTasks';
import { expoAdapters } from '@/adapters/expoAdapters';
import { loadAppStore } from '@/root/loadAppStore';
import { runBackgroundServices } from '@/root/serviceRunner';

import { App } from './App';

defineBackgroundTask(async () => {
  await runBackgroundServices(await loadAppStore(expoAdapters), expoAdapters);
});

registerRootComponent(() => createElement(App, { device: expoAdapters }));
