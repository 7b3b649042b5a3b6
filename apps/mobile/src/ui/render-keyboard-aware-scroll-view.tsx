import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/**
 * The `renderScrollComponent` of a searchable list, whose last rows must scroll clear of the keyboard.
 * `automaticallyAdjustKeyboardInsets` does that on iOS alone, and an edge-to-edge Android window does not shrink.
 */
export function renderKeyboardAwareScrollView(scrollViewProps: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...scrollViewProps} />;
}
