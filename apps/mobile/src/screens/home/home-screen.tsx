import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { DateTime } from 'luxon';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnfinishedEntries } from '../../components/follow-up/unfinished-entries';
import { UnfinishedForms } from '../../components/unfinished-forms';
import { useMomentFormatter } from '../../components/use-moment-formatter';
import { findSyncedAt } from '../../database/projects';
import { useLocale } from '../../i18n/use-locale';
import { refreshOutdatedWeather, refreshWeather } from '../../services/weather';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Column, Row, ScrollScreen } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { ActionSection } from './action-section';
import { ActivitySection } from './activity-section';
import { ManifestSection } from './manifest-section';
import { ReturnedSection } from './returned-section';
import { UploadBadge } from './upload-badge';
import { WeatherCard } from './weather-card';

/** Checks the weather's age when Home opens, and on each reconnect or return to the app while it is open. */
function useWeatherRefresh(): void {
  const session = useSession();
  const { id: projectId } = useProject();
  useFocusEffect(
    useCallback(() => {
      const { network, lifecycle, logError } = session.adapters;
      function checkWeather(isAvailable: boolean): void {
        if (isAvailable) refreshOutdatedWeather(session, projectId).catch(logError);
      }
      checkWeather(true);
      const subscriptions = [network.subscribe(checkWeather), lifecycle.subscribe(checkWeather)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [session, projectId]),
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const session = useSession();
  const project = useProject();
  const { createUuid, logError } = useAdapters();
  const today = useToday();
  const formatMoment = useMomentFormatter();
  const syncedAt = useProjectQuery(['synced-at'], findSyncedAt);
  const refreshControl = useRefreshControl(() =>
    Promise.all([session.sync.run(), refreshWeather(session, project.id).catch(logError)]),
  );
  useWeatherRefresh();

  return (
    <ScrollScreen testID="home" refreshControl={refreshControl}>
      <Column gap="lg">
        <Row isWrapping style={styles.titleRow}>
          <Column>
            <Text role="heading" variant="screen" style={styles.title}>
              {DateTime.fromISO(today, { locale }).toFormat('ccc d LLL')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {syncedAt ? t('home.lastUpdated', { time: formatMoment(syncedAt) }) : t('home.notDownloaded')}
            </Text>
          </Column>
          <UploadBadge />
        </Row>
        <Button
          variant="filled"
          icon="alert-outline"
          label={t('home.reportEvent')}
          onPress={() => navigation.navigate('EventForm', { reportId: createUuid() })}
          style={styles.reportButton}
        />
        <UnfinishedForms />
        <UnfinishedEntries />
        <WeatherCard />
      </Column>
      <ReturnedSection />
      <ActionSection />
      <ActivitySection />
      <ManifestSection />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  title: { textTransform: 'capitalize' },
  reportButton: { minHeight: 72 },
});
