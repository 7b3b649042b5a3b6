import { render, screen } from '@testing-library/react-native';
import { readSignInCode } from '../../../server/dev/read-sign-in-code';
import { FakeDevice } from '../../dev/fake-device';
import { FakeDialogHost } from '../../dev/fake-dialogs';
import { FakeSystemUi } from '../../dev/fake-system-ui';
import { App } from '../../src/app';
import { createServiceLoader } from '../../src/services/app-services';
import { server } from '../support/server';
import { pressButton, typeText } from './controls';

const runningPhones = new Set();

afterEach(async () => {
  for (const phone of runningPhones) await phone.quitApp();
});

/** A fake device that runs the whole app. */
export class Phone {
  device = new FakeDevice(server.url, globalThis.nodeFetch);
  systemUi = new FakeSystemUi(this.device);

  async launchApp() {
    const adapters = this.systemUi.createAdapters();
    const loadServices = createServiceLoader(adapters);
    this.view = render(
      <>
        <App adapters={adapters} loadServices={loadServices} />
        <FakeDialogHost dialogs={this.systemUi.dialogs} />
      </>,
    );
    this.services = await loadServices();
    runningPhones.add(this);
    await screen.findByTestId('app-root');
  }

  /** Ends the app as the system does, with no chance to clean up. */
  async quitApp() {
    runningPhones.delete(this);
    this.device.process.kill();
    this.view.unmount();
  }

  async restartApp() {
    await this.quitApp();
    await this.launchApp();
  }

  getSession() {
    return this.services.auth.session.getValue();
  }

  async signIn(user) {
    await typeText('Organisation e-mail', user.email);
    const code = await readSignInCode(server.outputFile, user.email, () => pressButton('Continue'));
    await typeText('Sign-in code', code);
  }
}

/** Returns a phone on Home, signed in as `member`, with their project synced. */
export async function launchSignedInPhone(member) {
  const phone = new Phone();
  await phone.launchApp();
  await phone.signIn(member);
  await pressButton(new RegExp(`^${member.project.name},`));
  await phone.getSession().waitUntilIdle();
  await screen.findByRole('button', { name: 'Report an event' });
  return phone;
}
