import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnreviewedLogs } from '../../database/follow-up-lists';
import { useProjectQuery } from '../../state/use-project-query';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

export function ReviewLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logCount = useProjectQuery(['unreviewed-log-count'], countUnreviewedLogs);
  if (!logCount) return null;
  return (
    <Card testID="review-link" isPadded={false}>
      <ListRow
        icon="checkbox-multiple-marked-outline"
        title={t('followUp.toReview', { count: logCount })}
        onPress={() => navigation.navigate('WorkLogReview')}
      />
    </Card>
  );
}
