import { TextInput, type TextInputProps } from '@mantine/core';
import { useDebouncedCallback, useWindowEvent } from '@mantine/hooks';
import { type ReactNode, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

interface DebouncedInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: string | undefined;
  onChange: (value: string) => void;
}

/** For a value kept in the URL. It shows the typed text until it loses the focus or the user navigates back. */
export function DebouncedInput({ value = '', onChange, ...props }: DebouncedInputProps): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);
  const notifyChange = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS);
  useWindowEvent('popstate', () => setTypedText(null));
  return (
    <TextInput
      {...props}
      value={typedText ?? value}
      onChange={(event) => {
        setTypedText(event.currentTarget.value);
        notifyChange(event.currentTarget.value);
      }}
      onBlur={() => {
        notifyChange.flush();
        setTypedText(null);
      }}
    />
  );
}
