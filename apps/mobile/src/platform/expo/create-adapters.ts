import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';
import type { Adapters, Gps } from '../adapters';
import { camera } from './camera';
import { createServiceAdapters } from './create-service-adapters';
import { DateTimePicker } from './date-time-picker';
import { dialogs } from './dialogs';
import { filePicker } from './file-picker';
import { imageResizer } from './image-resizer';
import { sharing } from './sharing';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

const gps: Gps = {
  async requestPermission() {
    const { granted, ios, android } = await requestForegroundPermissionsAsync();
    return granted && ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
  },
  async getPosition() {
    // A lower accuracy relies on mobile masts and Wi-Fi, which a wind farm lacks.
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lon: coords.longitude };
  },
};

async function dialPhoneNumber(phoneNumber: string): Promise<void> {
  // The trunk prefix in `+44 (0)20` is not dialled.
  const digits = phoneNumber.replace(/^(\+\d+) ?\(0\)/, '$1').replace(/[^\d+]/g, '');
  await Linking.openURL(`tel:${digits}`);
}

export function createAdapters(apiUrl: string): Adapters {
  const serviceAdapters = createServiceAdapters(apiUrl);
  return {
    ...serviceAdapters,
    appVersion: `${nativeApplicationVersion} (${nativeBuildVersion})`,
    dialogs,
    DateTimePicker,
    camera,
    filePicker,
    imageResizer,
    gps,
    sharing,
    dialPhoneNumber,
    openSystemSettings: () => Linking.openSettings(),
    playHaptic: (kind) => void HAPTICS[kind]().catch(serviceAdapters.logError),
    applyNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
