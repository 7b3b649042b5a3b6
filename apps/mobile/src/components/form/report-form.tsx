import type { ReactElement, ReactNode } from 'react';
import { type Control, Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { FormLayout } from '../../ui/form-layout';
import { AttachmentEditor } from '../attachments/attachment-editor';
import type { ReportFormController, ReportValues } from './use-report-form';

interface Props<Content> {
  controller: ReportFormController<Content>;
  /** The fields of one report type. */
  children: ReactNode;
}

/** What every report form has around its own fields: attachments, Save draft and Submit. */
export function ReportForm<Content>({ controller, children }: Props<Content>): ReactElement | null {
  const { t } = useTranslation();
  const control = controller.form.control as unknown as Control<ReportValues<unknown>>;
  const { isLoading } = useFormState({ control });
  if (isLoading) return null;

  return (
    <FormLayout
      actions={
        <>
          <Button label={t('forms.saveDraft')} onPress={controller.handleSaveDraft} style={{ flexGrow: 1 }} />
          <Button
            variant="filled"
            icon="send"
            label={t('forms.submit')}
            onPress={controller.handleSubmit}
            style={{ flexGrow: 3 }}
          />
        </>
      }
    >
      {children}
      <Controller
        control={control}
        name="attachmentIds"
        render={({ field }) => (
          <Field label={t('labels.field.attachments')} note={t('forms.optional')}>
            <AttachmentEditor
              reportId={controller.reportId}
              attachmentIds={field.value}
              onChange={field.onChange}
              runTask={controller.runFormTask}
            />
          </Field>
        )}
      />
    </FormLayout>
  );
}
