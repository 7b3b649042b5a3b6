import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { Icon } from './icon';
import { Input } from './input';
import { SPACING, TOUCH_SIZE } from './theme';

export function SearchInput({ label, ...inputProps }: Omit<TextInputProps, 'style'> & { label: string }): ReactElement {
  return (
    <View style={styles.frame}>
      <Input
        label={label}
        placeholder={label}
        inputMode="search"
        enterKeyHint="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={200}
        style={{ paddingLeft: TOUCH_SIZE }}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
});
