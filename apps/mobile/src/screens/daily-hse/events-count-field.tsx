import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/form/number-field';
import { countEventsOnDate } from '../../services/reports/daily-reports';
import { useProject, useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import type { DailyHseFieldProps } from './daily-hse-field-props';

/** The count is never overwritten. When it differs from the record, as after a later event, the record is offered. */
export function EventsCountField({ controller: { form } }: DailyHseFieldProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const project = useProject();
  const [date, eventsCount] = useWatch({ control: form.control, name: ['content.date', 'content.eventsCount'] });
  const recordedCount = useProjectQuery(['events-count', date], () => countEventsOnDate(session, project, date));

  return (
    <Column gap="xs">
      <NumberField control={form.control} name="content.eventsCount" label={t('labels.field.eventsCount')} />
      {recordedCount !== undefined && recordedCount !== eventsCount && (
        <Button
          variant="plain"
          icon="refresh"
          label={t('forms.daily.useEventsCount', { total: recordedCount })}
          onPress={() => form.setValue('content.eventsCount', recordedCount, { shouldValidate: true })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
}
