import { Alert, Button, DataList, Grid, Paper, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconDeviceMobile, IconPencil } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject, useViewer } from '../../api/viewer';
import { formatNumber } from '../../components/format-number';
import { Page } from '../../components/page';
import { useLocale } from '../../i18n/use-locale';
import { OpenReports } from '../../reports/list/open-reports';
import { PendingAlerts } from '../../reports/list/pending-alerts';
import { ProjectDialog } from './project-dialog';
import { SetupGuide } from './setup-guide';

function ProjectDetails(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const project = useProject();
  const details = [
    [
      t('projects.position'),
      `${formatNumber(project.siteLat, locale, 4)}° · ${formatNumber(project.siteLon, locale, 4)}°`,
    ],
    [t('projects.timezone'), project.timezone],
    [t('projects.emergencyContact'), project.emergencyContactName || t('projects.notSet')],
    [t('projects.emergencyPhone'), project.emergencyContactPhone || t('projects.notSet')],
    [t('projects.yourRole'), project.role ? t(`labels.role.${project.role}`) : t('projects.notMember')],
  ];
  return (
    <Paper px="lg" py="md">
      <Title order={2} mb="md">
        {t('projects.details')}
      </Title>
      <DataList orientation="vertical" gap="md">
        {details.map(([label, value]) => (
          <DataList.Item key={label}>
            <DataList.ItemLabel>{label}</DataList.ItemLabel>
            <DataList.ItemValue fw={600}>{value}</DataList.ItemValue>
          </DataList.Item>
        ))}
      </DataList>
    </Paper>
  );
}

export function OverviewPage(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useViewer().user;
  const project = useProject();
  const [isEditing, dialog] = useDisclosure();
  return (
    <Page
      title={project.name}
      actions={
        isAdmin && (
          <Button variant="default" leftSection={<IconPencil size={18} />} onClick={dialog.open}>
            {t('projects.edit')}
          </Button>
        )
      }
    >
      {project.role && <PendingAlerts />}
      <Grid>
        <Grid.Col span={{ base: 12, md: 8 }}>
          <Stack>
            {project.role && <OpenReports />}
            {isAdmin ? (
              <SetupGuide />
            ) : (
              <Alert role="note" icon={<IconDeviceMobile />}>
                {t('projects.memberHint')}
              </Alert>
            )}
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 4 }}>
          <ProjectDetails />
        </Grid.Col>
      </Grid>
      {isEditing && <ProjectDialog project={project} onClose={dialog.close} />}
    </Page>
  );
}
