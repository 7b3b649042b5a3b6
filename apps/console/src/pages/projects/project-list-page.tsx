import { Badge, Group, Paper, SimpleGrid, Text, ThemeIcon, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconBuildingWindTurbine } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useViewer } from '../../api/viewer';
import { CreateButton } from '../../components/create-button';
import { EmptyList } from '../../components/empty-list';
import { Page } from '../../components/page';
import { ProjectDialog } from './project-dialog';
import classes from './projects.module.css';

export function ProjectListPage(): ReactNode {
  const { t } = useTranslation();
  const { user, projects } = useViewer();
  const [isCreating, dialog] = useDisclosure();
  return (
    <Page
      title={t('projects.title')}
      description={t('projects.description')}
      actions={user.isAdmin && <CreateButton label={t('projects.create')} onClick={dialog.open} />}
    >
      {projects.length === 0 && (
        <Paper>
          <EmptyList
            icon={IconBuildingWindTurbine}
            title={t(user.isAdmin ? 'projects.emptyTitle' : 'projects.noAccessTitle')}
            hint={t(user.isAdmin ? 'projects.emptyHint' : 'projects.noAccessHint')}
          />
        </Paper>
      )}
      <SimpleGrid cols={{ base: 1, md: 2, lg: 3 }}>
        {projects.map((project) => (
          <Paper key={project.id} component={Link} to={`/projects/${project.id}`} className={classes.link} p="lg">
            <Group justify="space-between" align="flex-start" mb="md">
              <ThemeIcon variant="light" size={44}>
                <IconBuildingWindTurbine size={26} stroke={1.5} />
              </ThemeIcon>
              {project.role && <Badge color="gray">{t(`labels.role.${project.role}`)}</Badge>}
            </Group>
            <Title order={2}>{project.name}</Title>
            <Text size="sm" c="dimmed">
              {project.timezone}
            </Text>
          </Paper>
        ))}
      </SimpleGrid>
      {isCreating && <ProjectDialog onClose={dialog.close} />}
    </Page>
  );
}
