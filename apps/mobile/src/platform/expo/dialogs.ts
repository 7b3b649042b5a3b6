import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../adapters';

export const dialogs: Dialogs = {
  showDialog({ title, message, choices, cancelLabel }) {
    return new Promise((resolve) => {
      const cancelButton: AlertButton = { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) };
      const choiceButtons = choices.map(({ value, label, isDestructive }): AlertButton => ({
        text: label,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(value),
      }));
      // Android's back button calls onDismiss, and no button's onPress.
      Alert.alert(title, message, [cancelButton, ...choiceButtons], {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    });
  },
};
