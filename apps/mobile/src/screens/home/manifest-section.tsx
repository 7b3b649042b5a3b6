import type { Manifest } from '@field-reporting/domain/plans';
import { getProjectDate, getProjectTime } from '@field-reporting/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayFormatter } from '../../components/dates/use-day-formatter';
import { listMembers } from '../../database/synced/reference-data';
import { listUpcomingManifests } from '../../database/synced/schedule';
import { useProject } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { CardList } from '../../ui/card-list';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { NoticeCard } from './notice-card';

function PeopleAboard({ personIds }: { personIds: string[] }): ReactElement | null {
  const { t } = useTranslation();
  const members = useProjectQuery(['members'], listMembers);
  if (!members) return null;

  const people = members.filter(({ id }) => personIds.includes(id));
  const formerMemberCount = personIds.length - people.length;
  return (
    <Column gap="sm" style={{ paddingHorizontal: SPACING.xl, paddingBottom: SPACING.lg }}>
      {people.map(({ id, displayName }) => (
        <Row key={id} gap="xl">
          <Icon name="account-outline" size={20} />
          <Text>{displayName}</Text>
        </Row>
      ))}
      {formerMemberCount > 0 && (
        <Text color="textSecondary">{t('home.formerMembers', { count: formerMemberCount })}</Text>
      )}
    </Column>
  );
}

function ManifestRow({ manifest }: { manifest: Manifest }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useProject();
  const formatDay = useDayFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  const departDay = formatDay(getProjectDate(manifest.departAt, timezone));
  const returnDay = formatDay(getProjectDate(manifest.returnAt, timezone));
  const departure = `${departDay} ${getProjectTime(manifest.departAt, timezone)}`;
  const returnTime = getProjectTime(manifest.returnAt, timezone);
  return (
    <>
      <ListRow
        icon="ferry"
        title={returnDay === departDay ? `${departure}–${returnTime}` : `${departure} – ${returnDay} ${returnTime}`}
        subtitle={`${manifest.vesselName} · ${t('home.aboard', { count: manifest.personIds.length })}`}
        accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <PeopleAboard personIds={manifest.personIds} />}
    </>
  );
}

export function ManifestSection(): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useProject();
  const today = useToday();
  const manifests = useProjectQuery(['upcoming-manifests', today], (database, projectId) =>
    listUpcomingManifests(database, projectId, today, timezone),
  );
  if (!manifests) return null;
  return (
    <Section title={t('home.manifests')}>
      {manifests.length > 0 ? (
        <CardList>
          {manifests.map((manifest) => (
            <ManifestRow key={manifest.id} manifest={manifest} />
          ))}
        </CardList>
      ) : (
        <NoticeCard icon="ferry" title={t('home.noManifests')} message={t('home.pullToRefresh')} />
      )}
    </Section>
  );
}
