import { FakeDevice } from '@field-reporting/mobile/dev/fake-device';
import { FakeDialogHost } from '@field-reporting/mobile/dev/fake-dialogs';
import { FakeSystemUi } from '@field-reporting/mobile/dev/fake-system-ui';
import { App } from '@field-reporting/mobile/src/app';
import { createServiceLoader } from '@field-reporting/mobile/src/services/app-services';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

const apiPort = Number(new URLSearchParams(location.search).get('apiPort') ?? 3000);
const device = new FakeDevice(`http://127.0.0.1:${apiPort}`, (url, init) => fetch(url, init));
device.languageTag = navigator.language;
addEventListener('online', () => device.network.setConnected(true));
addEventListener('offline', () => device.network.setConnected(false));

const systemUi = new FakeSystemUi(device);
const adapters = systemUi.createAdapters();
const loadServices = createServiceLoader(adapters);

function Preview(): ReactElement {
  return (
    <>
      <App adapters={adapters} loadServices={loadServices} />
      <FakeDialogHost dialogs={systemUi.dialogs} />
    </>
  );
}

registerRootComponent(Preview);
