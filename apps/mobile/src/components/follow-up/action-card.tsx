import type { Completion, CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import { formatTimestamp } from '@field-reporting/domain/time';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import type { Optimistic } from '../../services/follow-up/apply-entries';
import { useProject } from '../../state/contexts';
import { Banner } from '../../ui/banner';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { AttachmentGallery } from '../attachments/attachment-gallery';
import { useDayFormatter } from '../dates/use-day-formatter';
import { ActionChips } from './follow-up-chips';

function CompletionDetails({ completion }: { completion: Completion }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timezone } = useProject();
  return (
    <>
      <Divider />
      <Column gap="xs">
        <Text variant="caption" color="textSecondary">
          {t('followUp.completedAt', { time: formatTimestamp(completion.submittedAt, timezone, locale) })}
        </Text>
        <Text selectable>{completion.note}</Text>
      </Column>
      <AttachmentGallery attachments={completion.attachments} />
    </>
  );
}

interface Props {
  action: Optimistic<CorrectiveAction>;
  /** Buttons. */
  children?: ReactNode;
}

export function ActionCard({ action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const formatDay = useDayFormatter();
  const { description, ownerName, dueDate, status, rejectionReason, completion } = action;
  return (
    <Card gap="md">
      <Row isWrapping>
        <ActionChips action={action} />
      </Row>
      <Column gap="xs">
        <Text selectable variant="strong">
          {description}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${ownerName} · ${t('followUp.due', { day: formatDay(dueDate) })}`}
        </Text>
      </Column>
      {status === 'open' && rejectionReason !== null && (
        <Banner tone="warning" icon="undo-variant" title={t('followUp.rejected')} message={rejectionReason} />
      )}
      {completion && <CompletionDetails completion={completion} />}
      {children}
    </Card>
  );
}
