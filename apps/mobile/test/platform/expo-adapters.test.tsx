import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Network from 'expo-network';
import { I18nextProvider } from 'react-i18next';
import { Alert, Platform } from 'react-native';
import { createI18n } from '../../src/i18n/create-i18n';
import { parseApiUrl } from '../../src/platform/api-url';
import { DateTimePicker } from '../../src/platform/expo/date-time-picker';
import { dialogs } from '../../src/platform/expo/dialogs';
import { fileStore } from '../../src/platform/expo/file-store';
import { fileTransfer } from '../../src/platform/expo/file-transfer';
import { networkMonitor } from '../../src/platform/expo/network-monitor';

// These tests cover the adapters' own logic, and no native code. expo-file-system brings its own in-memory mock.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe('parseApiUrl', () => {
  test.each([undefined, '', 'http://reports.example.com', 'reports.example.com', 'https://'])(
    'refuses %j in a release build',
    (value) => {
      expect(() => parseApiUrl(value, true)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
    },
  );

  test('accepts http in a development build', () => {
    expect(parseApiUrl('http://localhost:3000', false)).toBe('http://localhost:3000');
  });

  test('drops a trailing slash', () => {
    expect(parseApiUrl('https://reports.example.com/', true)).toBe('https://reports.example.com');
  });
});

describe('fileStore', () => {
  test('moves a file into a directory that does not exist yet', async () => {
    await fileStore.moveFromCache(fileStore.writeCacheFile(new Uint8Array(3)), 'user/attachments/photo.jpg');

    expect(await fileStore.listFileNames('user/attachments')).toEqual(['photo.jpg']);
  });

  test('has no size for a missing file', async () => {
    expect(await fileStore.getSizeBytes(fileStore.getUri('missing.jpg'))).toBeNull();
  });

  test('lists no names for a missing directory', async () => {
    expect(await fileStore.listFileNames('missing')).toEqual([]);
  });
});

describe('a resumed upload', () => {
  function uploadFrom(bytes, offsetBytes) {
    return fileTransfer.uploadFile({ url: '/uploads', fileUri: fileStore.writeCacheFile(bytes), offsetBytes });
  }

  test('sends exactly the bytes after the offset', async () => {
    const bytes = Uint8Array.from({ length: 1_200_000 }, (_value, index) => index % 251);
    let sentBytes;
    jest.spyOn(File.prototype, 'upload').mockImplementationOnce(async function () {
      sentBytes = await this.bytes();
    });

    await uploadFrom(bytes, 1000);

    expect(Buffer.compare(Buffer.from(sentBytes), Buffer.from(bytes.slice(1000)))).toBe(0);
  });

  test('deletes its temporary file after a network error', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockRejectedValueOnce(new Error('Connection reset'));

    await expect(uploadFrom(new Uint8Array(10), 5)).rejects.toThrow('Connection reset');

    expect(upload.mock.contexts[0].exists).toBe(false);
  });
});

describe('networkMonitor', () => {
  const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

  function countNotifications(states) {
    const listener = jest.fn();
    networkMonitor.subscribe(listener);
    const [emitState] = Network.addNetworkStateListener.mock.lastCall;
    for (const state of states) emitState(state);
    return listener.mock.calls.length;
  }

  test('ignores a repeated state', () => {
    expect(countNotifications([WIFI, WIFI, WIFI])).toBe(1);
  });

  test("reports that a Wi-Fi network's uplink has returned", () => {
    expect(countNotifications([{ ...WIFI, isInternetReachable: false }, WIFI])).toBe(2);
  });
});

test("a dialog that Android's back button dismisses counts as cancelled", async () => {
  jest.spyOn(Alert, 'alert').mockImplementationOnce((_title, _message, _buttons, { onDismiss }) => onDismiss());

  expect(await dialogs.showDialog({ title: 'Remove?', choices: [], cancelLabel: 'Cancel' })).toBeNull();
});

describe('DateTimePicker', () => {
  /** Renders the picker, and confirms the instant that the native picker was given. */
  async function confirmShownValue(props) {
    render(
      <I18nextProvider i18n={await createI18n('en')}>
        <DateTimePicker label="When" locale="en" onClose={() => {}} {...props} />
      </I18nextProvider>,
    );
    if (Platform.OS === 'android') {
      const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
      onValueChange({}, value);
    } else {
      const picker = screen.UNSAFE_getByType(NativePicker);
      fireEvent(picker, 'valueChange', {}, picker.props.value);
    }
  }

  test.each([
    ['date', '2027-03-28'],
    ['time', '00:00'],
    ['time', '23:59'],
  ])('returns the %s %s unchanged', async (mode, value) => {
    const onChange = jest.fn();

    await confirmShownValue({ mode, value, onChange });

    expect(onChange).toHaveBeenCalledWith(value);
  });
});
