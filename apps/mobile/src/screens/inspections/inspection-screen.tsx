import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type InspectionEditor, openInspectionEditor } from '../../services/inspections/inspection-editor';
import { useProject, useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import type { ScreenProps } from '../route-params';
import { InspectionChecklist } from './inspection-checklist';
import { SaveGuard } from './save-guard';

function InspectionContent({ editor }: { editor: InspectionEditor }): ReactElement {
  const { t } = useTranslation();
  const checklist = useProjectQuery(['checklist', editor.reportId], editor.loadChecklist);
  return (
    <Column isFlexible>
      <SaveGuard editor={editor} />
      {checklist && <InspectionChecklist editor={editor} checklist={checklist} />}
      {checklist === null && (
        <EmptyState
          icon="clipboard-off-outline"
          title={t('inspections.missingTitle')}
          message={t('inspections.missingMessage')}
        />
      )}
    </Column>
  );
}

export function InspectionScreen({ route }: ScreenProps<'Inspection'>): ReactElement | null {
  const session = useSession();
  const project = useProject();
  // Unlike a project query, this one runs once: the editor holds answers that may not be on disk yet.
  const { data: editor } = useQuery({
    queryKey: ['inspection-editor', route.key, route.params],
    queryFn: () => openInspectionEditor(session, project, route.params),
    throwOnError: true,
  });
  return editor ? <InspectionContent key={editor.reportId} editor={editor} /> : null;
}
