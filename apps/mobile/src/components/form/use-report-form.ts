import type { Labels } from '@field-reporting/domain/reports/references';
import { createContentRules, type ReportType } from '@field-reporting/domain/reports/report-content';
import { createDraftRules } from '@field-reporting/domain/validation/draft-rules';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { type Resolver, set, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { findSnapshot } from '../../database/local/form-snapshots';
import { findLocalReport } from '../../database/local/local-reports';
import type { ReportInput } from '../../database/user-database';
import { useLocale } from '../../i18n/use-locale';
import { getCurrentTimestamp } from '../../services/current-time';
import { discardChanges, saveDraft, saveSnapshot, submitReport } from '../../services/reports/drafts';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { type FormLifecycle, useFormLifecycle } from './use-form-lifecycle';

export interface ReportValues<Content> {
  content: Content;
  attachmentIds: string[];
  replacesReportId: string | null;
}

interface ReportFormOptions<Content> {
  type: ReportType;
  reportId: string;
  /** Used when the report has neither a snapshot nor a draft. */
  createContent: () => Content | Promise<Content>;
  /** A rule that needs the phone's other reports. Its error blocks Save draft and Submit alike. */
  findConflict?: (content: Content) => Promise<{ field: keyof Content & string; message: string } | null>;
}

export interface ReportFormController<Content> extends Pick<
  FormLifecycle,
  'hasAutosaveFailed' | 'isSubmitting' | 'runFormTask'
> {
  reportId: string;
  form: UseFormReturn<ReportValues<Content>>;
  /** The names that the saved draft copied, for records that have since left the phone. */
  savedLabels: Labels;
  handleSaveDraft: () => void;
  handleSubmit: () => void;
}

/** The draft mechanism of every report form: restore, autosave, Save draft, Submit, and the question on leaving. */
export function useReportForm<Content>({
  type,
  reportId,
  createContent,
  findConflict,
}: ReportFormOptions<Content>): ReportFormController<Content> {
  const { t } = useTranslation();
  const locale = useLocale();
  const session = useSession();
  const { id: projectId, timezone } = useProject();
  const { clock } = useAdapters();
  const runAction = useActionRunner();
  const [isRestored, setIsRestored] = useState(false);
  const [savedLabels, setSavedLabels] = useState<Labels>({});
  const isSavingDraftRef = useRef(false);

  async function loadValues(): Promise<ReportValues<Content>> {
    const snapshot = await findSnapshot(session.database, reportId);
    const draft = await findLocalReport(session.database, reportId);
    setIsRestored(snapshot !== null);
    if (draft) setSavedLabels(draft.labels);
    const stored = snapshot ?? draft;
    if (!stored) return { content: await createContent(), attachmentIds: [], replacesReportId: null };
    return {
      content: stored.content as Content,
      attachmentIds: stored.attachmentIds,
      replacesReportId: stored.replacesReportId,
    };
  }

  const validateValues: Resolver<ReportValues<Content>> = async (values, context, options) => {
    const rules = createContentRules(type, { timezone, submittedAt: getCurrentTimestamp(clock) });
    const schema: v.GenericSchema = v.looseObject({
      content: isSavingDraftRef.current ? createDraftRules(rules) : rules,
    });
    const result = await valibotResolver(schema as v.GenericSchema<ReportValues<Content>>, { lang: locale })(
      values,
      context,
      options,
    );
    const conflict = await findConflict?.(values.content);
    if (conflict) set(result.errors, `content.${conflict.field}`, { type: 'conflict', message: conflict.message });
    return result;
  };

  const form = useForm<ReportValues<Content>>({
    defaultValues: loadValues,
    resolver: validateValues,
    // Otherwise the resolver skips the rules that compare fields for as long as any field is invalid.
    criteriaMode: 'all',
  });

  function getInput(): ReportInput {
    return { id: reportId, projectId, type, ...form.getValues() } as ReportInput;
  }

  const { hasAutosaveFailed, isSubmitting, runFormTask, waitForTasks, closeForm, submitForm } = useFormLifecycle(form, {
    isRestored,
    saveLabel: t('forms.saveDraft'),
    saveAndExit: saveDraftAndExit,
    saveSnapshot: () => saveSnapshot(session, getInput()),
    discardChanges: () => discardChanges(session, reportId),
  });

  async function saveDraftAndExit(exitAction: NavigationAction): Promise<void> {
    if (!(await waitForTasks())) return;
    isSavingDraftRef.current = true;
    await form.handleSubmit(() => closeForm(() => saveDraft(session, getInput(), timezone), exitAction))();
  }

  function handleSubmit(): void {
    isSavingDraftRef.current = false;
    submitForm(() => submitReport(session, getInput(), timezone), StackActions.replace('ReportDetail', { reportId }));
  }

  return {
    reportId,
    form,
    savedLabels,
    hasAutosaveFailed,
    isSubmitting,
    runFormTask,
    handleSaveDraft: () => runAction(() => saveDraftAndExit(CommonActions.goBack())),
    handleSubmit,
  };
}
