import { canHaveAttachments } from '@field-reporting/domain/follow-up/entry';
import type { PhoneChangeType } from '@field-reporting/domain/follow-up/phone-change';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '../../components/follow-up/entry-icons';
import { AttachmentsField } from '../../components/form/attachments-field';
import { AutosaveWarning } from '../../components/form/autosave-warning';
import { TextField } from '../../components/form/text-field';
import { Button } from '../../ui/button';
import { FormLayout } from '../../ui/form-layout';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ScreenProps } from '../route-params';
import { useEntryForm } from './use-entry-form';

function describeTextField(
  changeType: PhoneChangeType,
  t: TFunction,
): { label: string; placeholder?: string; isOptional?: boolean } {
  switch (changeType) {
    case 'comment':
      return { label: t('followUp.type.comment') };
    case 'complete_action':
      return { label: t('followUpLabels.field.note'), placeholder: t('followUp.completionPlaceholder') };
    case 'return':
    case 'reject_action':
      return { label: t('followUpLabels.field.reason'), placeholder: t('followUp.reasonPlaceholder') };
    default:
      return { label: t('followUpLabels.field.note'), isOptional: true };
  }
}

/** Takes the comment, note or reason of a follow-up entry. */
export function EntryFormScreen({ route }: ScreenProps<'EntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { id, reportNumber, subject, change } = route.params.input;
  const { form, hasAutosaveFailed, isSubmitting, runFormTask, handleSubmit } = useEntryForm(route.params.input);
  const isComment = change.type === 'comment';

  return (
    <FormLayout
      actions={
        <>
          {hasAutosaveFailed && <AutosaveWarning />}
          <Button
            variant="filled"
            icon={isComment ? 'send' : ENTRY_ICONS[change.type]}
            label={isComment ? t('followUp.send') : t(`followUpLabels.button.${change.type}`)}
            isBusy={isSubmitting}
            onPress={handleSubmit}
            style={{ flexGrow: 1 }}
          />
        </>
      }
    >
      <Card gap="xs">
        <Text variant="caption" color="textSecondary">
          {reportNumber}
        </Text>
        <Text variant="strong">{subject}</Text>
      </Card>
      <TextField control={form.control} name="text" multiline {...describeTextField(change.type, t)} />
      {canHaveAttachments(change) && (
        <AttachmentsField control={form.control} name="attachmentIds" reportId={id} runTask={runFormTask} />
      )}
    </FormLayout>
  );
}
