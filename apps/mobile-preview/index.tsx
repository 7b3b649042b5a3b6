import { BrowserFileStore } from '@field-reporting/mobile/dev/browser-file-store';
import { BrowserMedia } from '@field-reporting/mobile/dev/browser-media';
import { FakeDevice } from '@field-reporting/mobile/dev/fake-device';
import { FakeDialogHost } from '@field-reporting/mobile/dev/fake-dialogs';
import { FakeSystemUi } from '@field-reporting/mobile/dev/fake-system-ui';
import { App } from '@field-reporting/mobile/src/app';
import { createServiceLoader } from '@field-reporting/mobile/src/services/app-services';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { ControlBar } from './src/control-bar';
import { createPersistentOpener, restoreFilesAndKeychain } from './src/persistence';

const searchParams = new URLSearchParams(location.search);
const apiUrl = `http://127.0.0.1:${Number(searchParams.get('apiPort') ?? 3000)}`;

const device = new FakeDevice(apiUrl, (url, init) => fetch(url, init), new BrowserFileStore());
device.languageTag = navigator.language;
addEventListener('online', () => device.network.setConnected(true));
addEventListener('offline', () => device.network.setConnected(false));
addEventListener('visibilitychange', () => device.isForeground.setValue(!document.hidden));

const systemUi = new FakeSystemUi(device, new BrowserMedia(device.files));
const adapters = { ...systemUi.createAdapters(), openSqlite: createPersistentOpener(device) };
const loadServices = createServiceLoader(adapters);

function Preview(): ReactElement {
  return (
    <>
      {!searchParams.has('hideControls') && <ControlBar device={device} systemUi={systemUi} />}
      <App adapters={adapters} loadServices={loadServices} />
      <FakeDialogHost dialogs={systemUi.dialogs} />
    </>
  );
}

void restoreFilesAndKeychain(device).then(() => registerRootComponent(Preview));
