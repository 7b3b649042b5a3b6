import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveCurrentProjectId } from '../../database/projects';
import { projectsAtom } from '../../state/atoms';
import { useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { Card, ScrollScreen } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

export function ProjectPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const { database, notifyChange } = useSession();
  const runAction = useActionRunner();
  const projects = useAtomValue(projectsAtom);
  return (
    <ScrollScreen>
      <Card isPadded={false}>
        {projects.map(({ id, name, role }) => (
          <ListRow
            key={id}
            icon="wind-turbine"
            title={name}
            subtitle={t(`labels.role.${role}`)}
            onPress={() => runAction(() => saveCurrentProjectId(database, id).then(notifyChange))}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}
