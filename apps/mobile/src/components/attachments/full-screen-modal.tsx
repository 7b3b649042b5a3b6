import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface Props {
  testID: string;
  /** Called for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A modal is a native window of its own, so it needs its own gesture root and safe area. */
export function FullScreenModal({ testID, onRequestClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView testID={testID}>
        <SafeAreaProvider>{children}</SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}
