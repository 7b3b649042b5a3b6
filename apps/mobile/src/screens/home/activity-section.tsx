import { isCurrentActivity } from '@field-reporting/domain/activities';
import type { PlannedActivity } from '@field-reporting/domain/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listRecentActivities } from '../../database/synced/schedule';
import { useAdapters, useProject } from '../../state/contexts';
import { useNow, useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { CardList } from '../../ui/card-list';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { NoticeCard } from './notice-card';

function ActivityRow({ activity }: { activity: PlannedActivity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createUuid } = useAdapters();
  const { id, title, locationName, startTime, endTime } = activity;
  return (
    <Touchable
      label={`${title}, ${locationName}, ${startTime}–${endTime}, ${t('home.logWork')}`}
      onPress={() => navigation.navigate('WorkLogForm', { reportId: createUuid(), activityId: id })}
      style={styles.row}
    >
      <Column gap="xs">
        <Text variant="strong">{startTime}</Text>
        <Text variant="caption" color="textSecondary">
          {endTime}
        </Text>
      </Column>
      <Column gap="xs" isFlexible>
        <Text variant="strong">{title}</Text>
        <Row isWrapping style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {locationName}
          </Text>
          <Row gap="xs">
            <Icon name="plus" color="primary" size={18} />
            <Text variant="captionStrong" color="primary">
              {t('home.logWork')}
            </Text>
          </Row>
        </Row>
      </Column>
    </Touchable>
  );
}

export function ActivitySection(): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useProject();
  const now = useNow();
  const today = useToday();
  const recentActivities = useProjectQuery(['recent-activities', today], (database, projectId) =>
    listRecentActivities(database, projectId, today),
  );
  if (!recentActivities) return null;

  const activities = recentActivities.filter((activity) => isCurrentActivity(activity, now, timezone));
  return (
    <Section title={t('home.activities')}>
      {activities.length > 0 ? (
        <CardList>
          {activities.map((activity) => (
            <ActivityRow key={activity.id} activity={activity} />
          ))}
        </CardList>
      ) : (
        <NoticeCard icon="calendar-blank-outline" title={t('home.noActivities')} message={t('home.pullToRefresh')} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  details: { justifyContent: 'space-between' },
});
