import { createContext, type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from './layout';
import { SPACING, useTheme } from './theme';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** Buttons at the bottom of the screen, which rise with the keyboard. */
export function ActionBar({
  children,
  onHeightChange,
}: {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <Row
        isWrapping
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height - insets.bottom)}
        style={[
          styles.actionBar,
          { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: insets.bottom + SPACING.md },
        ]}
      >
        {children}
      </Row>
    </KeyboardStickyView>
  );
}

/** A scrolling form that keeps the focused input and `actions` above the keyboard. */
export function FormLayout({ children, actions }: { children: ReactNode; actions: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current)
      view.measureLayout(contentRef.current, (_left, top) => scrollViewRef.current?.scrollTo({ y: top - SPACING.lg }));
  }, []);

  return (
    <Column isFlexible>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={actionBarHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      <ActionBar onHeightChange={setActionBarHeight}>{actions}</ActionBar>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.xl },
  actionBar: { alignItems: 'stretch', borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
