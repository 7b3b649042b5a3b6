import { notifications } from '@mantine/notifications';
import { IconAlertCircle, IconCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';

const APPEARANCE = {
  withBorder: true,
  withCloseButton: false,
  styles: { icon: { color: 'var(--mantine-primary-color-contrast)' } },
};

/** Replaces any earlier notification, so that a run of saves does not cover the page. */
export function showSuccess(message: ReactNode, durationMs = 4000): void {
  notifications.clean();
  notifications.show({ ...APPEARANCE, message, color: 'green', icon: <IconCheck size={18} />, autoClose: durationMs });
}

export function showFailure(message: string): void {
  notifications.show({ ...APPEARANCE, message, color: 'red', icon: <IconAlertCircle size={18} />, autoClose: 10_000 });
}
