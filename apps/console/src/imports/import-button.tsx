import type { ImportKind } from '@field-reporting/domain/imports';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconFileImport } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportDialog } from './import-dialog';

export function ImportButton({ kind, projectId }: { kind: ImportKind; projectId: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<IconFileImport size={18} />} onClick={open}>
        {t('imports.open')}
      </Button>
      {isOpen && <ImportDialog kind={kind} projectId={projectId} onClose={close} />}
    </>
  );
}
