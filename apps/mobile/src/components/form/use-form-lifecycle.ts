import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createFormTasks } from '../../services/concurrency/form-tasks';
import { useAdapters } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useAutosave } from './use-autosave';

interface FormLifecycleOptions {
  /** The form opened with autosaved input, so leaving it asks even before a change. */
  isRestored?: boolean;
  /** Names `saveAndExit` in the question on leaving. */
  saveLabel: string;
  saveAndExit: (exitAction: NavigationAction) => Promise<void>;
  saveSnapshot: () => Promise<void>;
  discardChanges: () => Promise<void>;
}

export interface FormLifecycle {
  hasAutosaveFailed: boolean;
  /** True while Submit waits for a form task or for its write. */
  isSubmitting: boolean;
  /**
   * Runs work that will change the form, such as attaching a photo. It autosaves first.
   * Saving and submitting wait for it, and stop if it rejects.
   */
  runFormTask: (runTask: () => Promise<void>) => Promise<void>;
  /** Returns false if a form task failed. */
  waitForTasks: () => Promise<boolean>;
  /** Runs the write that ends this edit, once. If it fails, the form stays open with its input. */
  closeForm: (writeResult: () => Promise<void>, exitAction: NavigationAction) => Promise<void>;
  /** Waits for the form tasks, validates, and then does as `closeForm`. */
  submitForm: (writeResult: () => Promise<void>, exitAction: NavigationAction) => void;
}

/** Protects any form's input: autosave, waiting for attachments, and the question on leaving. */
export function useFormLifecycle<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  { isRestored = false, saveLabel, saveAndExit, saveSnapshot, discardChanges }: FormLifecycleOptions,
): FormLifecycle {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs, playHaptic } = useAdapters();
  const runAction = useActionRunner();
  const [hasChanges, setHasChanges] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isClosingRef = useRef(false);
  const [{ trackTask, waitForTasks }] = useState(createFormTasks);
  const autosave = useAutosave(saveSnapshot);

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

  async function submitAndExit(writeResult: () => Promise<void>, exitAction: NavigationAction): Promise<void> {
    if (!(await waitForTasks())) return;
    await form.handleSubmit(
      async () => {
        await closeForm(writeResult, exitAction);
        playHaptic('success');
      },
      () => playHaptic('error'),
    )();
  }

  async function discardAndExit(exitAction: NavigationAction): Promise<void> {
    await waitForTasks();
    await closeForm(discardChanges, exitAction);
  }

  async function confirmExit(exitAction: NavigationAction): Promise<void> {
    const choice = await dialogs.showDialog({
      title: t('forms.unsavedTitle'),
      choices: [
        { value: 'discard', label: t('forms.discard'), isDestructive: true },
        { value: 'save', label: saveLabel },
      ],
      cancelLabel: t('forms.keepEditing'),
    });
    if (choice === 'save') await saveAndExit(exitAction);
    if (choice === 'discard') await discardAndExit(exitAction);
  }

  usePreventRemove(isRestored || hasChanges, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else runAction(() => confirmExit(data.action));
  });

  function runFormTask(runTask: () => Promise<void>): Promise<void> {
    // Even an untouched form needs a snapshot, since Android can end the app behind a picker.
    markChanged();
    return trackTask(autosave.flushSave().then(runTask).then(autosave.flushSave));
  }

  function submitForm(writeResult: () => Promise<void>, exitAction: NavigationAction): void {
    setIsSubmitting(true);
    runAction(() => submitAndExit(writeResult, exitAction).finally(() => setIsSubmitting(false)));
  }

  return { hasAutosaveFailed: autosave.hasFailed, isSubmitting, runFormTask, waitForTasks, closeForm, submitForm };
}
