import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Card } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from '../adapters';

type Mode = DateTimePickerProps['mode'];

// The native pickers work on instants in the phone's zone. A date is carried at noon, and a time on a
// day without a clock change, so that each exists in every zone and comes back unchanged.
function convertToInstant(mode: Mode, value: string): Date {
  return DateTime.fromISO(mode === 'date' ? `${value}T12:00` : `2025-01-15T${value}`).toJSDate();
}

function convertToValue(mode: Mode, instant: Date): string {
  // Unlike toFormat, this writes Latin digits in any locale.
  const timestamp = DateTime.fromJSDate(instant).toString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}

function getMaxInstant({ mode, maxDate }: DateTimePickerProps): Date | undefined {
  return mode === 'date' && maxDate ? DateTime.fromISO(maxDate).endOf('day').toJSDate() : undefined;
}

/** Opens the dialog once. The library's component would reset the user's choice at every render of the form. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, value, onChange, onClose } = props;
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: convertToInstant(mode, value),
      maximumDate: getMaxInstant(props),
      is24Hour: true,
      onValueChange(_event, instant) {
        onChange(convertToValue(mode, instant));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** iOS has no dialog for this: the picker is part of the form. */
function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, locale, onChange, onClose } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);

  function changeValue(instant: Date): void {
    const nextValue = convertToValue(mode, instant);
    setValue(nextValue);
    onChange(nextValue);
  }

  // An untouched picker reports no change, but Done accepts the value that it shows.
  function acceptValue(): void {
    onChange(value);
    onClose();
  }

  return (
    <Card isPadded={false}>
      <NativePicker
        aria-label={label}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={convertToInstant(mode, value)}
        maximumDate={getMaxInstant(props)}
        // Both of these have the 24-hour clock that the app shows.
        locale={locale === 'es' ? 'es-ES' : 'en-GB'}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, instant) => changeValue(instant)}
        style={styles.picker}
      />
      <Button variant="plain" label={t('common.done')} onPress={acceptValue} />
    </Card>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
