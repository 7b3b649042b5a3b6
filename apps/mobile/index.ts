import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/app';
import { parseApiUrl } from './src/platform/api-url';
import { defineBackgroundTask, scheduleBackgroundTask } from './src/platform/expo/background-task';
import { createAdapters } from './src/platform/expo/create-adapters';
import { deleteSharedCopies } from './src/platform/expo/sharing';
import { createServiceLoader } from './src/services/app-services';
import { runBackgroundTask } from './src/services/background-task';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL as string | undefined, !__DEV__);
const adapters = createAdapters(apiUrl);
const loadServices = createServiceLoader(adapters);

defineBackgroundTask((expirySignal) => runBackgroundTask(loadServices, expirySignal), adapters.logError);
scheduleBackgroundTask().catch(adapters.logError);

deleteSharedCopies().catch(adapters.logError);
preventAutoHideAsync().catch(adapters.logError);
registerRootComponent(() => createElement(App, { adapters, loadServices }));
