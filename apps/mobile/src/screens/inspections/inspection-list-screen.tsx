import { hasPermission } from '@field-reporting/domain/permissions';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { DayHeading } from '../../components/dates/day-heading';
import { useMissingDataNotice } from '../../components/use-missing-data-notice';
import { type InspectionQuery, loadInspectionPage } from '../../services/inspections/inspection-list';
import { useProject, useSession } from '../../state/contexts';
import { LOCAL_QUERY_KEY } from '../../state/local-query-key';
import { useToday } from '../../state/use-now';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { renderKeyboardAwareScrollView } from '../../ui/render-keyboard-aware-scroll-view';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { type DayGroup, groupInspections, type LocationGroup } from './group-inspections';
import { InspectionFilters } from './inspection-filters';
import { LocationCard } from './location-card';

const PAGE_SIZE = 20;

function InspectionDayHeading({ day }: { day: DayGroup }): ReactElement {
  const { t } = useTranslation();
  const isPast = day.key < useToday();
  const isOverdue = isPast && day.data.some(({ inspections }) => inspections.some(({ isOpen }) => isOpen));
  return (
    <DayHeading date={day.key}>
      {isOverdue && <Chip icon="calendar-alert" tone="danger" label={t('inspections.list.overdue')} />}
    </DayHeading>
  );
}

function EmptyList({ query, onShowProject }: { query: InspectionQuery; onShowProject: () => void }): ReactElement {
  const { t } = useTranslation();
  const { role } = useProject();
  const missingDataNotice = useMissingDataNotice();
  if (missingDataNotice) return <EmptyState {...missingDataNotice} />;

  const { view, scope, searchText } = query;
  const projectButton = scope === 'mine' && hasPermission(role, 'submitAnyInspection') && (
    <Button label={t('inspections.list.showProject')} onPress={onShowProject} />
  );
  if (searchText.trim())
    return (
      <EmptyState
        icon="magnify"
        title={t('inspections.list.noMatchTitle')}
        message={t('inspections.list.noMatchMessage')}
      >
        {projectButton}
      </EmptyState>
    );
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t(`inspections.list.emptyTitle.${view}`)}
      message={t(`inspections.list.emptyMessage.${view}`)}
    >
      {projectButton}
    </EmptyState>
  );
}

export function InspectionListScreen(): ReactElement {
  const session = useSession();
  const project = useProject();
  const refreshControl = useRefreshControl(session.sendAndSync);
  const listRef = useRef<SectionList<LocationGroup, DayGroup>>(null);
  useScrollToTop(listRef);
  const [query, setQuery] = useState<InspectionQuery>({
    view: 'open',
    scope: 'mine',
    searchText: '',
    limit: PAGE_SIZE,
  });
  const { data: page, isPlaceholderData } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, project.id, 'inspections', query],
    queryFn: () => loadInspectionPage(session, project.id, query),
    placeholderData: keepPreviousData,
    // Under an open inspection, the list would otherwise reload at every tap.
    enabled: useIsFocused(),
    throwOnError: true,
  });

  function loadNextPage(): void {
    if (page?.hasMore && !isPlaceholderData) setQuery({ ...query, limit: query.limit + PAGE_SIZE });
  }

  return (
    <SectionList
      ref={listRef}
      sections={groupInspections(page?.items ?? [])}
      renderItem={({ item }) => <LocationCard group={item} canRaiseNcr={hasPermission(project.role, 'submitNcrs')} />}
      renderSectionHeader={({ section }) => <InspectionDayHeading day={section} />}
      stickySectionHeadersEnabled
      ListHeaderComponent={
        <InspectionFilters
          query={query}
          missingNcrCount={page?.missingNcrCount ?? 0}
          onChange={(changes) => setQuery({ ...query, ...changes, limit: PAGE_SIZE })}
        />
      }
      ListEmptyComponent={
        page && <EmptyList query={query} onShowProject={() => setQuery({ ...query, scope: 'project' })} />
      }
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      renderScrollComponent={renderKeyboardAwareScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
