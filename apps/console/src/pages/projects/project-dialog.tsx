import { type AdminProject, type ProjectInput, ProjectInputSchema } from '@field-reporting/domain/admin/projects';
import { Select, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { sendRequest } from '../../api/client';
import { FieldRow } from '../../components/form/field-row';
import { FormDialog } from '../../components/form/form-dialog';
import { parseNumber } from '../../components/form/parse-number';

export function ProjectDialog({ project, onClose }: { project?: AdminProject; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const queryClient = useQueryClient();
  const initialTimezone = project?.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const form = useForm({
    initialValues: {
      name: project?.name ?? '',
      siteLat: String(project?.siteLat ?? ''),
      siteLon: String(project?.siteLon ?? ''),
      timezone: initialTimezone,
      emergencyContactName: project?.emergencyContactName ?? '',
      emergencyContactPhone: project?.emergencyContactPhone ?? '',
    },
  });
  const { values } = form;

  async function saveProject(body: ProjectInput): Promise<void> {
    if (project) return sendRequest('PUT', `/admin/projects/${project.id}`, body);
    const { id } = await sendRequest<{ id: string }>('POST', '/admin/projects', body);
    // The project's pages open only once it is in the list.
    await queryClient.invalidateQueries({ queryKey: ['projects'] });
    await navigate(`/projects/${id}`);
  }

  return (
    <FormDialog
      title={t(project ? 'projects.edit' : 'projects.create')}
      form={form}
      schema={ProjectInputSchema}
      input={{ ...values, siteLat: parseNumber(values.siteLat), siteLon: parseNumber(values.siteLon) }}
      onSubmit={saveProject}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('common.name')} {...form.getInputProps('name')} />
      <FieldRow hint={t('projects.positionHint')}>
        <TextInput label={t('common.latitude')} {...form.getInputProps('siteLat')} />
        <TextInput label={t('common.longitude')} {...form.getInputProps('siteLon')} />
      </FieldRow>
      <Select
        label={t('projects.timezone')}
        description={t('projects.timezoneHint')}
        nothingFoundMessage={t('common.noMatches')}
        data={[...new Set([initialTimezone, ...Intl.supportedValuesOf('timeZone')])]}
        {...form.getInputProps('timezone')}
      />
      <FieldRow hint={t('projects.emergencyHint')}>
        <TextInput label={t('projects.emergencyContact')} {...form.getInputProps('emergencyContactName')} />
        <TextInput type="tel" label={t('projects.emergencyPhone')} {...form.getInputProps('emergencyContactPhone')} />
      </FieldRow>
    </FormDialog>
  );
}
