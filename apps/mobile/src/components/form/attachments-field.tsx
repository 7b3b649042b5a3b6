import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../ui/field';
import { AttachmentEditor } from '../attachments/attachment-editor';
import type { AttachmentEditorProps } from '../attachments/use-attachment-controller';
import type { FieldProps } from './field-props';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'> &
  Pick<AttachmentEditorProps, 'reportId' | 'runTask'>;

export function AttachmentsField<Values extends FieldValues>({
  control,
  name,
  ...editorProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <Field label={t('labels.field.attachments')} note={t('forms.optional')}>
          <AttachmentEditor {...editorProps} attachmentIds={field.value} onChange={field.onChange} />
        </Field>
      )}
    />
  );
}
