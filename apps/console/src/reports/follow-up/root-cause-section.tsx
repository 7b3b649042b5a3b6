import { canChangeReport } from '@field-reporting/domain/follow-up/rules';
import type { Report } from '@field-reporting/domain/reports/report';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../section';
import { useActor } from '../use-actor';
import { UserText } from '../user-text';
import { DialogButton } from './change-buttons';

export function RootCauseSection({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const canEdit = canChangeReport(useActor(), report, 'set_root_cause');
  const { rootCause } = report.followUp;
  return (
    <Section
      title={t('followUp.field.rootCause')}
      aside={
        canEdit && (
          <DialogButton size="xs" reportId={report.id} draft={{ type: 'set_root_cause', rootCause: rootCause ?? '' }}>
            {t(rootCause ? 'report.editRootCause' : 'followUp.button.set_root_cause')}
          </DialogButton>
        )
      }
    >
      {rootCause ? (
        <UserText>{rootCause}</UserText>
      ) : (
        <Text size="sm" c="dimmed">
          {t('change.rootCauseMissing')}
        </Text>
      )}
    </Section>
  );
}
