import { type CorrectiveAction, UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDayFormatter } from '../../components/dates/use-day-formatter';
import { ActionChips, useActionStatus } from '../../components/follow-up/follow-up-chips';
import { useUnsyncedEntries } from '../../components/follow-up/use-unsynced-entries';
import { listOwnActions } from '../../database/follow-up-lists';
import { applyEntriesToAction, type Optimistic } from '../../services/follow-up/apply-entries';
import { useProjectQuery } from '../../state/use-project-query';
import { CardList } from '../../ui/card-list';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function ActionRow({ action }: { action: Optimistic<CorrectiveAction> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDayFormatter();
  const status = useActionStatus(action);
  const dueText = t('followUp.due', { day: formatDay(action.dueDate) });
  const rejectionText = action.rejectionReason && `${t('followUp.rejected')}: ${action.rejectionReason}`;
  const unsentText = action.isStatusUnsent && t('followUp.unsent');
  return (
    <Touchable
      label={[action.description, status.label, unsentText, dueText, rejectionText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Action', { actionId: action.id })}
      style={styles.row}
    >
      <Column gap="sm" isFlexible>
        <Text variant="strong" numberOfLines={3}>
          {action.description}
        </Text>
        {rejectionText ? (
          <Text variant="captionStrong" color="warning" numberOfLines={3}>
            {rejectionText}
          </Text>
        ) : null}
        <Row isWrapping>
          <ActionChips action={action} />
          {action.status === 'open' && (
            <Text variant="caption" color="textSecondary">
              {dueText}
            </Text>
          )}
        </Row>
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

/** The user's corrective actions: first those to do, then those that await verification. */
export function ActionSection(): ReactElement | null {
  const { t } = useTranslation();
  const entries = useUnsyncedEntries();
  const syncedActions = useProjectQuery(['own-actions'], listOwnActions) ?? [];
  const actions = syncedActions.map((action) => applyEntriesToAction(action, entries));
  const unfinishedActions = UNFINISHED_ACTION_STATUSES.flatMap((status) =>
    actions.filter((action) => action.status === status),
  );
  if (unfinishedActions.length === 0) return null;
  return (
    <Section title={t('followUp.myActions')}>
      <CardList>
        {unfinishedActions.map((action) => (
          <ActionRow key={action.id} action={action} />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
