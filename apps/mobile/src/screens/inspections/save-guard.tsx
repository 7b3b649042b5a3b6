import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { InspectionEditor } from '../../services/inspections/inspection-editor';
import { useAdapters } from '../../state/contexts';
import { useObservable } from '../../state/use-observable';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { SPACING } from '../../ui/theme';

/** Shows a failed save, and keeps unsaved answers after the screen closes until they are saved or discarded. */
export function SaveGuard({ editor }: { editor: InspectionEditor }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useAdapters();
  const hasSaveFailed = useObservable(editor.hasSaveFailed);

  usePreventRemove(useObservable(editor.attachmentTaskCount) > 0, ({ data }) => {
    void editor.waitForAttachments().then(() => navigation.dispatch(data.action));
  });

  const saveOrDiscard = useEffectEvent(async () => {
    await editor.saveAnswers();
    while (editor.hasSaveFailed.getValue()) {
      const choice = await dialogs.showDialog({
        title: t('common.saveFailed'),
        message: t('inspections.unsavedMessage'),
        choices: [{ value: 'discard', label: t('forms.discard'), isDestructive: true }],
        cancelLabel: t('common.retry'),
      });
      if (choice === 'discard') return;
      await editor.saveAnswers();
    }
  });
  useEffect(() => () => void saveOrDiscard(), []);

  if (!hasSaveFailed) return null;
  return (
    <Column style={{ padding: SPACING.sm }}>
      <Banner
        tone="danger"
        icon="content-save-alert-outline"
        title={t('common.saveFailed')}
        message={t('inspections.unsavedMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={() => void editor.saveAnswers()} />
      </Banner>
    </Column>
  );
}
