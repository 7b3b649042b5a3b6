import { capitalizeFirstLetter } from '@field-reporting/domain/text';
import { formatDayAndMonth, formatShortWeekday } from '@field-reporting/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormatter } from '../../components/dates/use-time-formatter';
import { UnfinishedEntries } from '../../components/follow-up/unfinished-entries';
import { UnfinishedForms } from '../../components/reports/unfinished-forms';
import { useMissingDataNotice } from '../../components/use-missing-data-notice';
import { findSyncedAt } from '../../database/synced/projects';
import { useLocale } from '../../i18n/use-locale';
import { refreshWeather } from '../../services/weather';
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
import { NoticeCard } from './notice-card';
import { ReturnedSection } from './returned-section';
import { UploadBadge } from './upload-badge';
import { WeatherCard } from './weather-card';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const session = useSession();
  const project = useProject();
  const { createUuid, logError } = useAdapters();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const syncedAt = useProjectQuery(['synced-at'], findSyncedAt);
  const refreshControl = useRefreshControl(() =>
    Promise.all([session.sync.run(), refreshWeather(session, project.id).catch(logError)]),
  );
  const missingDataNotice = useMissingDataNotice();

  return (
    <ScrollScreen testID="home" refreshControl={refreshControl}>
      <Column gap="lg">
        <Row isWrapping style={styles.titleRow}>
          <Column>
            <Text role="heading" variant="screen">
              {`${capitalizeFirstLetter(formatShortWeekday(today, locale))} ${formatDayAndMonth(today, locale)}`}
            </Text>
            <Text variant="caption" color="textSecondary">
              {syncedAt && t('home.lastUpdated', { time: formatTime(syncedAt) })}
              {syncedAt === null && t('home.notDownloaded')}
            </Text>
          </Column>
          <UploadBadge />
        </Row>
        {project.isMember && (
          <Button
            variant="filled"
            icon="alert-outline"
            label={t('home.reportEvent')}
            onPress={() => navigation.navigate('EventForm', { reportId: createUuid() })}
            style={styles.reportButton}
          />
        )}
        <UnfinishedForms />
        <UnfinishedEntries />
        {missingDataNotice && <NoticeCard {...missingDataNotice} />}
        {project.isMember && <WeatherCard />}
      </Column>
      <ReturnedSection />
      <ActionSection />
      {!missingDataNotice && <ActivitySection />}
      {!missingDataNotice && <ManifestSection />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  titleRow: { justifyContent: 'space-between' },
  reportButton: { minHeight: 72 },
});
