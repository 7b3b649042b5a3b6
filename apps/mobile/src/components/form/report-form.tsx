import type { ReactElement, ReactNode } from 'react';
import { type Control, Controller, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { FormLayout } from '../../ui/form-layout';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AttachmentEditor } from '../attachments/attachment-editor';
import type { ReportFormController, ReportValues } from './use-report-form';

interface Props<Content> {
  controller: ReportFormController<Content>;
  /** The fields of one report type. */
  children: ReactNode;
}

/** Sits above the buttons, where it is in view wherever the form is scrolled. */
function AutosaveWarning(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-live="polite" style={{ width: '100%' }}>
      <Icon name="content-save-alert-outline" color="danger" />
      <Text role="alert" variant="captionStrong" color="danger">
        {t('forms.autosaveFailed')}
      </Text>
    </Row>
  );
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
