import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { useAdapters } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import type { IconName } from '../../ui/icon';
import { PickerButton } from '../../ui/input';
import { Row } from '../../ui/layout';
import { useDayFormatter } from '../dates/use-day-formatter';

/** Values are `YYYY-MM-DD` or `HH:mm` in the project's time zone. */
interface DateTimeInput {
  mode: 'date' | 'time';
  label: string;
  icon: IconName;
  value: string | null;
  /** Where the picker starts while `value` is null. The default is today. */
  initialValue?: string;
  isInvalid?: boolean;
  /** Not called when the user confirms the current value. */
  onChange: (value: string) => void;
}

/** Date and time buttons side by side, with the open one's picker below them. No date is after today. */
export function DateTimeRow({ inputs }: { inputs: DateTimeInput[] }): ReactElement {
  const { DateTimePicker } = useAdapters();
  const locale = useLocale();
  const today = useToday();
  const formatDay = useDayFormatter();
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const openInput = inputs.find(({ label }) => label === openLabel);

  function togglePicker(label: string): void {
    Keyboard.dismiss();
    setOpenLabel(label === openLabel ? null : label);
  }

  return (
    <>
      <Row isWrapping>
        {inputs.map(({ mode, label, icon, value, isInvalid }) => (
          <PickerButton
            key={label}
            label={label}
            icon={icon}
            valueText={value && mode === 'date' ? formatDay(value) : value}
            placeholder={label}
            isInvalid={isInvalid}
            onPress={() => togglePicker(label)}
          />
        ))}
      </Row>
      {openInput && (
        <DateTimePicker
          key={openInput.label}
          mode={openInput.mode}
          label={openInput.label}
          value={openInput.value ?? openInput.initialValue ?? today}
          maxDate={openInput.mode === 'date' ? today : undefined}
          locale={locale}
          onChange={(value) => value !== openInput.value && openInput.onChange(value)}
          onClose={() => setOpenLabel(null)}
        />
      )}
    </>
  );
}
