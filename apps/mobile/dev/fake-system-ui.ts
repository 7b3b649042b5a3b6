import type { Adapters } from '../src/platform/adapters';
import { FakeDateTimePicker } from './fake-date-time-picker';
import type { FakeDevice } from './fake-device';
import { FakeDialogs } from './fake-dialogs';
import { FakeMedia, type Media } from './fake-media';

/** The parts of a phone that its user interacts with: permissions, dialogs, pickers and the share sheet. */
export class FakeSystemUi {
  readonly dialogs = new FakeDialogs();
  readonly permissions = { camera: true, location: true };
  position = { lat: 53.2648, lon: 1.3788 };
  readonly sharedTexts: string[] = [];
  readonly sharedFileUris: string[] = [];
  readonly openedFileNames: string[] = [];
  readonly dialedNumbers: string[] = [];
  settingsOpenCount = 0;

  constructor(
    private readonly device: FakeDevice,
    readonly media: Media = new FakeMedia(device.files),
  ) {}

  /** Returns the adapters for one run of the app. */
  createAdapters(): Adapters {
    return {
      ...this.device.createServiceAdapters(),
      appVersion: '1.0.0 (dev)',
      dialogs: this.dialogs,
      DateTimePicker: FakeDateTimePicker,
      camera: { requestPermission: () => Promise.resolve(this.permissions.camera), Viewfinder: this.media.Viewfinder },
      filePicker: this.media,
      imageResizer: this.media,
      gps: {
        requestPermission: () => Promise.resolve(this.permissions.location),
        getPosition: () => Promise.resolve(this.position),
      },
      sharing: {
        shareText: (text) => Promise.resolve(void this.sharedTexts.push(text)),
        shareFile: (uri) => Promise.resolve(void this.sharedFileUris.push(uri)),
        openFile: (_uri, _mime, fileName) => Promise.resolve(void this.openedFileNames.push(fileName)),
      },
      dialPhoneNumber: (phoneNumber) => Promise.resolve(void this.dialedNumbers.push(phoneNumber)),
      openSystemSettings: () => Promise.resolve(void this.settingsOpenCount++),
      playHaptic: () => undefined,
      applyNativeTheme: () => undefined,
      hideSplashScreen: () => undefined,
    };
  }
}
