import { canChangeReport } from '@field-reporting/domain/follow-up/rules';
import type { Report } from '@field-reporting/domain/reports/report';
import { Text } from '@mantine/core';
import { IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../section';
import { useActor } from '../use-actor';
import { ActionList } from './action-list';
import { DialogButton } from './change-buttons';

export function ActionsSection({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const canAssign = canChangeReport(useActor(), report, 'assign_action');
  const { actions } = report.followUp;
  return (
    <Section
      title={t('followUp.field.actions')}
      aside={
        canAssign && (
          <DialogButton
            size="xs"
            leftSection={<IconPlus size={14} />}
            reportId={report.id}
            draft={{ type: 'assign_action', description: '', ownerId: '', dueDate: '' }}
          />
        )
      }
    >
      {actions.length > 0 ? (
        <ActionList actions={actions} />
      ) : (
        <Text size="sm" c="dimmed">
          {t('report.noActions')}
        </Text>
      )}
    </Section>
  );
}
