import type { Locale } from '@field-reporting/domain/locale';
import type { ComponentType } from 'react';
import type { Camera, FilePicker, ImageResizer } from './media-adapters';
import type { ServiceAdapters } from './service-adapters';

export interface Dialog<Choice extends string> {
  title: string;
  message?: string;
  /** At most two, since Android shows three buttons. */
  choices: { value: Choice; label: string; isDestructive?: boolean }[];
  cancelLabel: string;
}

export interface Dialogs {
  /** Resolves to null when the user cancels. */
  showDialog<Choice extends string>(dialog: Dialog<Choice>): Promise<Choice | null>;
}

/** Values are wall-clock text, `YYYY-MM-DD` or `HH:mm`, so the phone's own time zone cannot move them. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  maxDate?: string;
  locale: Locale;
  onChange: (value: string) => void;
  onClose: () => void;
}

export interface Gps {
  /** Also resolves to false when only an approximate position is allowed, which can be kilometres off. */
  requestPermission(): Promise<boolean>;
  getPosition(): Promise<{ lat: number; lon: number }>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** The recipient sees `fileName` instead of the stored name. */
  shareFile(uri: string, mime: string, fileName?: string): Promise<void>;
  /** Shows a document in another app or in the system's preview. */
  openFile(uri: string, mime: string, fileName: string): Promise<void>;
}

/** Every device function of the app. An entry point passes them to `<App>`. */
export interface Adapters extends ServiceAdapters {
  /** As `1.0.0 (12)`: the version and the build number. */
  appVersion: string;
  dialogs: Dialogs;
  /** Mounted below its field for as long as the picker is open. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  camera: Camera;
  filePicker: FilePicker;
  imageResizer: ImageResizer;
  gps: Gps;
  sharing: Sharing;
  dialPhoneNumber: (phoneNumber: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  playHaptic: (kind: 'selection' | 'success' | 'error') => void;
  /** Makes native dialogs, pickers and the keyboard follow the chosen theme. */
  applyNativeTheme: (theme: 'system' | 'light' | 'dark') => void;
  hideSplashScreen: () => void;
}
