import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionCard } from '../../components/follow-up/action-card';
import { FailedEntryBanner } from '../../components/follow-up/failed-entry-banner';
import { useEntryActions } from '../../components/follow-up/use-entry-actions';
import { useUnsyncedEntries } from '../../components/follow-up/use-unsynced-entries';
import { listOwnActions } from '../../database/follow-up-lists';
import { applyEntriesToAction, selectActionEntries } from '../../services/follow-up/apply-entries';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ActionBar } from '../../ui/form-layout';
import { IconBadge } from '../../ui/icon-badge';
import { Column, Row, ScrollScreen } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useRefreshControl } from '../../ui/use-refresh-control';
import type { ScreenProps } from '../route-params';

/** A corrective action as its owner sees it: of its report, only the number. */
export function ActionScreen({ route, navigation }: ScreenProps<'Action'>): ReactElement | null {
  const { t } = useTranslation();
  const { actionId } = route.params;
  const refreshControl = useRefreshControl(useSession().sendAndSync);
  const { changeAction } = useEntryActions();
  const entries = useUnsyncedEntries();
  const ownActions = useProjectQuery(['own-actions'], listOwnActions);
  if (!ownActions) return null;

  const syncedAction = ownActions.find(({ id }) => id === actionId);
  if (!syncedAction) {
    return (
      <EmptyState
        icon="account-arrow-right-outline"
        title={t('followUp.missingActionTitle')}
        message={t('followUp.missingActionMessage')}
      />
    );
  }
  const action = applyEntriesToAction(syncedAction, entries);
  const failedEntry = selectActionEntries(action, entries).find(({ state }) => state === 'failed');

  return (
    <Column isFlexible>
      <ScrollScreen refreshControl={refreshControl}>
        <Column gap="lg">
          <Row gap="md">
            <IconBadge icon="wrench-outline" size={56} />
            <Column isFlexible>
              <Text role="heading" variant="screen">
                {t('followUp.action')}
              </Text>
              <Text color="textSecondary">{action.reportNumber}</Text>
            </Column>
          </Row>
          {failedEntry && <FailedEntryBanner entry={failedEntry} />}
          {action.isStatusUnsent && <Banner tone="warning" icon="cellphone-check" title={t('reports.savedOnPhone')} />}
          <ActionCard action={action} />
        </Column>
      </ScrollScreen>
      <ActionBar>
        {action.status === 'open' && !failedEntry ? (
          <Button
            variant="filled"
            icon="check"
            label={t('followUpLabels.button.complete_action')}
            onPress={() => changeAction(action, { type: 'complete_action', actionId, note: '' })}
            style={{ flexGrow: 1 }}
          />
        ) : (
          <Button
            variant="filled"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
            style={{ flexGrow: 1 }}
          />
        )}
      </ActionBar>
    </Column>
  );
}
