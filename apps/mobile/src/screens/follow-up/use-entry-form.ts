import { FollowUpChangeSchema } from '@field-reporting/domain/follow-up/change';
import { getChangeText, replaceChangeText } from '@field-reporting/domain/follow-up/phone-change';
import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { type ResolverResult, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { type FormLifecycle, useFormLifecycle } from '../../components/form/use-form-lifecycle';
import type { EntryInput } from '../../database/user-database';
import { useLocale } from '../../i18n/use-locale';
import { discardEntryChanges, saveEntrySnapshot, submitEntries } from '../../services/follow-up/entries';
import { useSession } from '../../state/contexts';

interface EntryValues {
  text: string;
  attachmentIds: string[];
}

interface EntryFormController extends FormLifecycle {
  form: UseFormReturn<EntryValues>;
  handleSubmit: () => void;
}

export function useEntryForm(initialInput: EntryInput): EntryFormController {
  const { t } = useTranslation();
  const locale = useLocale();
  const session = useSession();

  function validateValues(values: EntryValues): ResolverResult<EntryValues> {
    const change = replaceChangeText(initialInput.change, values.text);
    const { issues } = v.safeParse(FollowUpChangeSchema, change, { lang: locale });
    if (!issues) return { values, errors: {} };
    return { values: {}, errors: { text: { type: issues[0].type, message: issues[0].message } } };
  }

  const form = useForm<EntryValues>({
    defaultValues: { text: getChangeText(initialInput.change) ?? '', attachmentIds: initialInput.attachmentIds },
    resolver: validateValues,
  });

  function getInput(): EntryInput {
    const { text, attachmentIds } = form.getValues();
    return { ...initialInput, change: replaceChangeText(initialInput.change, text), attachmentIds };
  }

  const lifecycle = useFormLifecycle(form, {
    saveLabel: t('followUp.keepForLater'),
    saveSnapshot: () => saveEntrySnapshot(session, getInput()),
    discardChanges: () => discardEntryChanges(session, initialInput.id),
    saveAndExit: saveSnapshotAndExit,
  });

  async function saveSnapshotAndExit(exitAction: NavigationAction): Promise<void> {
    if (!(await lifecycle.waitForTasks())) return;
    await lifecycle.closeForm(() => saveEntrySnapshot(session, getInput()), exitAction);
    session.notifyChange();
  }

  return {
    ...lifecycle,
    form,
    handleSubmit: () => lifecycle.submitForm(() => submitEntries(session, [getInput()]), CommonActions.goBack()),
  };
}
