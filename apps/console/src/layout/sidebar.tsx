import { Box, Menu, Stack, Text } from '@mantine/core';
import { IconCheck } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink, useParams } from 'react-router';
import type { ConsoleProject } from '../api/projects';
import { useViewer } from '../api/viewer';
import { Brand } from '../components/brand';
import { listOrganisationLinks, listProjectLinks, type NavigationLink } from './navigation-links';
import classes from './shell.module.css';
import { SidebarMenu } from './sidebar-menu';
import { UserMenu } from './user-menu';

/** The project in the address or, on the organisation's pages, the one last opened. */
function useSidebarProject(): ConsoleProject | undefined {
  const { projects } = useViewer();
  const { projectId } = useParams();
  const [lastProjectId, setLastProjectId] = useState(projectId);
  if (projectId && projectId !== lastProjectId) setLastProjectId(projectId);
  return projects.find(({ id }) => id === lastProjectId) ?? projects[0];
}

export function Sidebar({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const { t } = useTranslation();
  const { user, projects } = useViewer();
  const project = useSidebarProject();

  function renderLink({ path, labelKey, icon: Icon, isExact }: NavigationLink): ReactNode {
    return (
      <NavLink key={path} to={path} end={isExact} className={classes.item} onClick={onNavigate}>
        <Icon size={20} stroke={1.6} />
        {t(labelKey)}
      </NavLink>
    );
  }

  return (
    <>
      <Box visibleFrom="sm" px={4} pt={8}>
        <Brand />
      </Box>
      {project && (
        <Stack gap="xs">
          <SidebarMenu title={project.name} caption={t('navigation.project')}>
            {projects.map(({ id, name }) => (
              <Menu.Item
                key={id}
                component={Link}
                to={`/projects/${id}`}
                rightSection={id === project.id && <IconCheck size={16} />}
                onClick={onNavigate}
              >
                {name}
              </Menu.Item>
            ))}
          </SidebarMenu>
          <Stack gap={2}>{listProjectLinks(user, project).map(renderLink)}</Stack>
        </Stack>
      )}
      <Stack gap={2} mb="auto">
        <Text className={classes.caption} px="sm" pb={4}>
          {t('navigation.organisation')}
        </Text>
        {listOrganisationLinks(user).map(renderLink)}
      </Stack>
      <UserMenu />
    </>
  );
}
