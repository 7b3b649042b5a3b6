import type { ReactElement, ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormLayout } from '../../ui/form-layout';
import { CorrectionNotice } from '../follow-up/correction-notice';
import { AttachmentsField } from './attachments-field';
import { AutosaveWarning } from './autosave-warning';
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
          {controller.hasAutosaveFailed && <AutosaveWarning />}
          <Button label={t('forms.saveDraft')} onPress={controller.handleSaveDraft} style={{ flexGrow: 1 }} />
          <Button
            variant="filled"
            icon="send"
            label={t('forms.submit')}
            isBusy={controller.isSubmitting}
            onPress={controller.handleSubmit}
            style={{ flexGrow: 3 }}
          />
        </>
      }
    >
      <CorrectionNotice reportId={controller.reportId} />
      {children}
      <AttachmentsField
        control={control}
        name="attachmentIds"
        reportId={controller.reportId}
        runTask={controller.runFormTask}
      />
    </FormLayout>
  );
}
