import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SignOutButton } from '../../components/sign-out-button';
import { type LocalProject, saveCurrentProjectId } from '../../database/synced/projects';
import { currentProjectAtom, projectsAtom, unsentItemsAtom } from '../../state/atoms';
import { useSession } from '../../state/contexts';
import { useActionRunner } from '../../state/use-action-runner';
import { useObservable } from '../../state/use-observable';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Card, Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';

function NoProjects(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const status = useObservable(sync.status);
  if (status === 'running')
    return <ActivityIndicator size="large" aria-label={t('projects.loading')} style={{ padding: SPACING.xl }} />;
  const reason = status === 'failed' ? 'notLoaded' : 'none';
  return (
    <EmptyState icon="wind-turbine" title={t(`projects.${reason}.title`)} message={t(`projects.${reason}.message`)}>
      <Button icon="refresh" label={t('common.retry')} onPress={() => void sync.run()} />
    </EmptyState>
  );
}

/** Choosing another project replaces the whole navigator. `onKeepProject` runs when the user chooses the current one. */
export function ProjectPickerScreen({ onKeepProject }: { onKeepProject?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user, database, notifyChange, sync } = useSession();
  const runAction = useActionRunner();
  const insets = useSafeAreaInsets();
  const projects = useAtomValue(projectsAtom);
  const currentProject = useAtomValue(currentProjectAtom);
  const unsentItems = useAtomValue(unsentItemsAtom);
  const refreshControl = useRefreshControl(sync.run);

  function chooseProject(project: LocalProject): void {
    if (project.isCurrent) onKeepProject?.();
    else runAction(() => saveCurrentProjectId(database, project.id).then(notifyChange));
  }

  function renderProject({ item: project }: { item: LocalProject }): ReactElement {
    const count = unsentItems.filter((item) => item.projectId === project.id).length;
    const access = project.isMember ? t(`labels.role.${project.role}`) : t('projects.accessLost');
    return (
      <Card isPadded={false}>
        <ListRow
          icon="wind-turbine"
          title={project.name}
          subtitle={count > 0 ? `${access} · ${t('home.unsent', { count })}` : access}
          accessory={project.isCurrent ? <Icon name="check-circle" color="primary" /> : undefined}
          aria-selected={project.isCurrent}
          onPress={() => chooseProject(project)}
        />
      </Card>
    );
  }

  return (
    <FlatList
      data={projects}
      renderItem={renderProject}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <Column style={{ paddingVertical: SPACING.sm }}>
          <Text role="heading" variant="screen">
            {t('projects.choose')}
          </Text>
          <Text color="textSecondary">{user.email}</Text>
        </Column>
      }
      ListEmptyComponent={NoProjects}
      // Without a project there is no Settings tab to sign out from.
      ListFooterComponent={currentProject ? null : SignOutButton}
      ListFooterComponentStyle={{ marginTop: 'auto' }}
      contentContainerStyle={{
        flexGrow: 1,
        gap: SPACING.md,
        padding: SPACING.lg,
        paddingBottom: SPACING.lg + insets.bottom,
      }}
    />
  );
}
