import type { RecordCounts } from '@field-reporting/domain/admin/projects';
import { Badge, Box, Button, Group, Paper, Progress, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { IconArrowRight, IconCheck, IconChevronRight } from '@tabler/icons-react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { sendRequest } from '../../api/client';
import { useProject } from '../../api/viewer';
import { QueryContent } from '../../components/query-content';
import { StatusBadge } from '../../components/status-badge';
import classes from './projects.module.css';
import { DAILY_SECTIONS, type Section, SECTION_ICONS, SETUP_SECTIONS } from './sections';

function useRecordCounts(): UseQueryResult<RecordCounts> {
  const path = `/admin/projects/${useProject().id}/counts`;
  return useQuery({ queryKey: [path], queryFn: () => sendRequest<RecordCounts>('GET', path) });
}

function findNextSection(counts: RecordCounts): Section | undefined {
  return SETUP_SECTIONS.find((section) => counts[section] === 0);
}

function SectionLink({
  section,
  count,
  children,
}: {
  section: Section;
  count: number;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const Icon = SECTION_ICONS[section];
  return (
    <Link to={section} className={classes.sectionLink}>
      <ThemeIcon variant="light" size={40} visibleFrom="xs">
        <Icon size={22} stroke={1.6} />
      </ThemeIcon>
      <Box flex={1}>
        <Group gap="xs">
          <Text fw={600}>{t(`${section}.title`)}</Text>
          {count > 0 && <Badge color="gray">{count}</Badge>}
        </Group>
        <Text size="sm" c="dimmed">
          {t(`projects.steps.${section}`)}
        </Text>
      </Box>
      {children}
      <IconChevronRight size={18} />
    </Link>
  );
}

export function SetupGuide(): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useRecordCounts();
  return (
    <QueryContent query={countsQuery}>
      {(counts) => {
        const progress = {
          done: SETUP_SECTIONS.filter((section) => counts[section] > 0).length,
          total: SETUP_SECTIONS.length,
        };
        return (
          <Stack>
            <Paper>
              <Group px="lg" py="md" gap="sm">
                <Title order={2} mr="auto">
                  {t('projects.setUp')}
                </Title>
                <Text size="sm" c="dimmed">
                  {t('projects.progress', progress)}
                </Text>
                <Box w={96} aria-hidden>
                  <Progress value={(100 * progress.done) / progress.total} />
                </Box>
              </Group>
              {SETUP_SECTIONS.map((section) => (
                <SectionLink key={section} section={section} count={counts[section]}>
                  {counts[section] > 0 && <StatusBadge icon={IconCheck} color="green" label={t('projects.done')} />}
                  {section === findNextSection(counts) && <Badge variant="filled">{t('projects.next')}</Badge>}
                </SectionLink>
              ))}
            </Paper>
            <Paper>
              <Title order={2} px="lg" py="md">
                {t('projects.dayToDay')}
              </Title>
              {DAILY_SECTIONS.map((section) => (
                <SectionLink key={section} section={section} count={counts[section]} />
              ))}
            </Paper>
          </Stack>
        );
      }}
    </QueryContent>
  );
}

/** Until the project is set up, points from one setup page to the first one that is still empty. */
export function NextStep({ currentSection }: { currentSection: Section }): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const { data: counts } = useRecordCounts();
  const section = counts && findNextSection(counts);
  if (!section || section === currentSection) return null;
  return (
    <Paper px="md" py="sm" withBorder={false} bg="var(--mantine-primary-color-light)">
      <Group justify="space-between">
        <Text size="sm">
          <b>{t('projects.next')}:</b> {t(`projects.steps.${section}`)}
        </Text>
        <Button
          component={Link}
          to={`/projects/${project.id}/${section}`}
          variant="default"
          rightSection={<IconArrowRight size={18} />}
        >
          {t(`${section}.title`)}
        </Button>
      </Group>
    </Paper>
  );
}
