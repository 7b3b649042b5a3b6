import { Group, Modal, type ModalProps, Stack } from '@mantine/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './dialog.module.css';

interface DialogProps {
  title: string;
  size?: ModalProps['size'];
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while it is mounted, so each opening starts with fresh state. */
export function Dialog({ title, size = 500, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  // Mantine returns the focus when `opened` turns false, which an unmounted modal never sees.
  const [opener] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus();
    },
    [opener],
  );

  return (
    <Modal.Root opened size={size} onClose={onClose}>
      <Modal.Overlay />
      <Modal.Content>
        <Group justify="space-between" wrap="nowrap" px="lg" py="md">
          <Modal.Title fz="lg" fw={600} lh="xs">
            {title}
          </Modal.Title>
          <Modal.CloseButton aria-label={t('common.close')} />
        </Group>
        <Modal.Body px="lg" py={0}>
          {children}
        </Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}

/** Keeps a long dialog's buttons in view while its content scrolls. */
export function DialogFooter({ children }: { children: ReactNode }): ReactNode {
  return <Stack className={classes.footer}>{children}</Stack>;
}
