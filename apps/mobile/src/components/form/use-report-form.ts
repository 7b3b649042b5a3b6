import type { Labels } from '@field-reporting/domain/reports/references';
import { createContentRules, type ReportType } from '@field-reporting/domain/reports/report-content';
import { createDraftRules } from '@field-reporting/domain/validation/draft-rules';
import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Resolver, set, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { findSnapshot } from '../../database/form-snapshots';
import { findLocalReport } from '../../database/local-reports';
import type { ReportInput } from '../../database/user-database';
import { useLocale } from '../../i18n/use-locale';
import { getCurrentTimestamp } from '../../services/current-time';
import { discardChanges, saveDraft, saveSnapshot, submitReport } from '../../services/reports/drafts';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useAutosave } from './use-autosave';
import { useFormTasks } from './use-form-tasks';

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

export interface ReportFormController<Content> {
  reportId: string;
  form: UseFormReturn<ReportValues<Content>>;
  /** The names that the saved draft copied, for records that have since left the phone. */
  savedLabels: Labels;
  hasAutosaveFailed: boolean;
  /** True while Submit waits for a form task or for its write. */
  isSubmitting: boolean;
  /**
   * Runs work that will change the form, such as attaching a photo. It autosaves first.
   * Save draft and Submit wait for it, and stop if it rejects.
   */
  runFormTask: (runTask: () => Promise<void>) => Promise<void>;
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
  const navigation = useNavigation();
  const session = useSession();
  const { id: projectId, timezone } = useProject();
  const { clock, dialogs, playHaptic } = useAdapters();
  const runAction = useActionRunner();
  const [hasChanges, setHasChanges] = useState(false);
  const [savedLabels, setSavedLabels] = useState<Labels>({});
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isSavingDraftRef = useRef(false);
  const isClosingRef = useRef(false);
  const { trackTask, waitForTasks } = useFormTasks();

  async function loadValues(): Promise<ReportValues<Content>> {
    const snapshot = await findSnapshot(session.database, reportId);
    const draft = await findLocalReport(session.database, reportId);
    setHasChanges(snapshot !== null);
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

  const autosave = useAutosave(() => saveSnapshot(session, getInput()));
  function markChanged(): void {
    if (isClosingRef.current) return;
    setHasChanges(true);
    autosave.scheduleSave();
  }
  const handleChange = useEffectEvent(markChanged);
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ name }) => name && handleChange() }),
    [form],
  );

  /** Runs the write that ends this edit, once. If it fails, the form stays open with its input. */
  async function closeForm(writeResult: () => Promise<void>, exitAction: NavigationAction): Promise<void> {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    autosave.cancelSave();
    try {
      await writeResult();
    } catch (error) {
      isClosingRef.current = false;
      autosave.scheduleSave();
      throw error;
    }
    navigation.dispatch(exitAction);
  }

  async function saveDraftAndExit(exitAction: NavigationAction): Promise<void> {
    if (!(await waitForTasks())) return;
    isSavingDraftRef.current = true;
    await form.handleSubmit(() => closeForm(() => saveDraft(session, getInput(), timezone), exitAction))();
  }

  async function submitAndExit(): Promise<void> {
    if (!(await waitForTasks())) return;
    isSavingDraftRef.current = false;
    await form.handleSubmit(
      async () => {
        await closeForm(
          () => submitReport(session, getInput(), timezone),
          StackActions.replace('ReportDetail', { reportId }),
        );
        playHaptic('success');
      },
      () => playHaptic('error'),
    )();
  }

  async function discardAndExit(exitAction: NavigationAction): Promise<void> {
    await waitForTasks();
    await closeForm(() => discardChanges(session, reportId), exitAction);
  }

  async function confirmExit(exitAction: NavigationAction): Promise<void> {
    const choice = await dialogs.showDialog({
      title: t('forms.unsavedTitle'),
      choices: [
        { value: 'discard', label: t('forms.discard'), isDestructive: true },
        { value: 'save', label: t('forms.saveDraft') },
      ],
      cancelLabel: t('forms.keepEditing'),
    });
    if (choice === 'save') await saveDraftAndExit(exitAction);
    if (choice === 'discard') await discardAndExit(exitAction);
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else runAction(() => confirmExit(data.action));
  });

  function runFormTask(runTask: () => Promise<void>): Promise<void> {
    // Even an untouched form needs a snapshot, since Android can end the app behind a picker.
    markChanged();
    return trackTask(autosave.flushSave().then(runTask).then(autosave.flushSave));
  }

  function handleSubmit(): void {
    setIsSubmitting(true);
    runAction(() => submitAndExit().finally(() => setIsSubmitting(false)));
  }

  return {
    reportId,
    form,
    savedLabels,
    hasAutosaveFailed: autosave.hasFailed,
    isSubmitting,
    runFormTask,
    handleSaveDraft: () => runAction(() => saveDraftAndExit(CommonActions.goBack())),
    handleSubmit,
  };
}
