import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';
import { SPACING, useTheme } from './theme';

/** Beside the close button, a larger title would break inside a word. */
const MAX_TITLE_SCALE = 1.3;

interface Props {
  title: string;
  closeLabel: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A page over the current screen: a sheet on iOS, and full screen on Android. */
export function PageModal({ title, closeLabel, isOpen, onClose, children }: Props): ReactElement {
  const { colors } = useTheme();
  // A field that kept the focus would bring back the keyboard, and scroll the form to itself, when the page closes.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      onRequestClose={onClose}
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
    >
      {/* A modal is a native window of its own, with its own safe area. */}
      <SafeAreaProvider style={{ backgroundColor: colors.surface }}>
        <SafeAreaView style={styles.page}>
          <Row style={styles.header}>
            <Text role="heading" variant="section" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
              {title}
            </Text>
            <Button variant="plain" label={closeLabel} onPress={onClose} />
          </Row>
          {children}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { justifyContent: 'space-between', paddingLeft: SPACING.lg, padding: SPACING.sm },
});
