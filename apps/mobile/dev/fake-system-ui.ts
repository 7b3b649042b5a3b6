import type { Adapters } from '../src/platform/adapters';
import { FakeDateTimePicker } from './fake-date-time-picker';
import type { FakeDevice } from './fake-device';
import { FakeDialogs } from './fake-dialogs';

/** The parts of a phone that its user interacts with: permissions, dialogs, pickers and the share sheet. */
export class FakeSystemUi {
  readonly dialogs = new FakeDialogs();
  readonly permissions = { camera: true, location: true };
  position = { lat: 53.2648, lon: 1.3788 };
  readonly sharedTexts: string[] = [];
  readonly sharedFileUris: string[] = [];
  settingsOpenCount = 0;

  constructor(private readonly device: FakeDevice) {}

  /** Returns the adapters for one run of the app. */
  createAdapters(): Adapters {
    return {
      ...this.device.createServiceAdapters(),
      dialogs: this.dialogs,
      DateTimePicker: FakeDateTimePicker,
      gps: {
        requestPermission: () => Promise.resolve(this.permissions.location),
        getPosition: () => Promise.resolve(this.position),
      },
      sharing: {
        shareText: (text) => Promise.resolve(void this.sharedTexts.push(text)),
        shareFile: (uri) => Promise.resolve(void this.sharedFileUris.push(uri)),
      },
      openSystemSettings: () => Promise.resolve(void this.settingsOpenCount++),
      playHaptic: () => undefined,
      applyNativeTheme: () => undefined,
      hideSplashScreen: () => undefined,
    };
  }
}
