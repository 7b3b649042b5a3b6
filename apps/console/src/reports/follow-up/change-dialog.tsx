import { FollowUpChangeSchema } from '@field-reporting/domain/follow-up/change';
import { Alert, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { IconAlertTriangle } from '@tabler/icons-react';
import { createContext, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDialog } from '../../components/form/form-dialog';
import { FilesField } from '../attachments/files-field';
import { UserText } from '../user-text';
import type { ChangeDraft, ChangeRequest } from './change-draft';
import { ChangeFields } from './change-fields';
import { useRecordChange } from './use-record-change';

/** Their dialogs end with Save. The others repeat their title. */
const EDIT_TYPES: ChangeDraft['type'][] = ['set_root_cause', 'classify_injuries', 'correct_event_type', 'edit_action'];

function ChangeDialog({
  reportId,
  draft,
  subject,
  warnings = [],
  onClose,
}: ChangeRequest & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const recordChange = useRecordChange(reportId);
  const form = useForm<ChangeDraft>({ initialValues: draft });
  const [files, setFiles] = useState<File[]>([]);
  const title = t(`change.titles.${draft.type}`);
  return (
    <FormDialog
      title={title}
      submitLabel={EDIT_TYPES.includes(draft.type) ? t('common.save') : title}
      cancelLabel={draft.type === 'cancel_action' ? t('change.keepAction') : undefined}
      isDestructive={draft.type === 'cancel_action' || draft.type === 'void'}
      successMessage={t(`followUp.entry.${draft.type}`)}
      form={form}
      hasOtherInput={files.length > 0}
      schema={FollowUpChangeSchema}
      onSubmit={(change) => recordChange(change, files)}
      onClose={onClose}
    >
      {subject && <UserText fw={600}>{subject}</UserText>}
      <Text size="sm" c="dimmed">
        {t(`change.hints.${draft.type}`)}
      </Text>
      {warnings.length > 0 && (
        <Alert color="yellow" icon={<IconAlertTriangle />} p="sm">
          {warnings.join(' ')}
        </Alert>
      )}
      <ChangeFields form={form} />
      {draft.type === 'complete_action' && <FilesField files={files} onChange={setFiles} />}
    </FormDialog>
  );
}

type OpenChangeDialog = (request: ChangeRequest) => void;

const ChangeDialogContext = createContext<OpenChangeDialog | null>(null);

/** Holds the dialog above the buttons that open it, so typed text survives a reload that removes its button. */
export function ChangeDialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ChangeRequest | null>(null);
  return (
    <ChangeDialogContext value={setRequest}>
      {children}
      {request && <ChangeDialog {...request} onClose={() => setRequest(null)} />}
    </ChangeDialogContext>
  );
}

export function useOpenChangeDialog(): OpenChangeDialog {
  const openDialog = use(ChangeDialogContext);
  if (!openDialog) throw new Error('useOpenChangeDialog was called outside ChangeDialogProvider');
  return openDialog;
}
