import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import type { Dialog, Dialogs } from '../src/platform/adapters';
import { createObservable } from '../src/services/observable';
import { useObservable } from '../src/state/use-observable';
import { Button } from '../src/ui/button';
import { Card } from '../src/ui/layout';
import { Text } from '../src/ui/text';

interface OpenDialog {
  title: string;
  message?: string;
  buttons: { label: string; isDestructive?: boolean; onPress: () => void }[];
}

export class FakeDialogs implements Dialogs {
  readonly openDialog = createObservable<OpenDialog | null>(null);

  showDialog<Choice extends string>({ title, message, choices, cancelLabel }: Dialog<Choice>): Promise<Choice | null> {
    return new Promise((resolve) => {
      const buttons = [...choices, { value: null, label: cancelLabel }].map(({ value, ...button }) => ({
        ...button,
        onPress: () => {
          this.openDialog.setValue(null);
          resolve(value);
        },
      }));
      this.openDialog.setValue({ title, message, buttons });
    });
  }
}

/** Draws the dialog that the operating system would. Render it beside `<App>`. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const dialog = useObservable(dialogs.openDialog);
  if (!dialog) return null;
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <Card gap="sm" testID="dialog">
          <Text variant="section">{dialog.title}</Text>
          {dialog.message ? <Text>{dialog.message}</Text> : null}
          {dialog.buttons.map(({ label, isDestructive, onPress }) => (
            <Button
              key={label}
              variant="plain"
              tone={isDestructive ? 'danger' : 'primary'}
              label={label}
              onPress={onPress}
            />
          ))}
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 40, backgroundColor: '#0008' },
});
