import { hasPermission } from '@field-reporting/domain/permissions';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useDayFormatter } from '../../components/use-day-formatter';
import { type InspectionQuery, loadInspectionPage } from '../../services/inspections/inspection-list';
import { useProject, useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { LOCAL_QUERY_KEY } from '../../state/local-query-key';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { renderKeyboardAwareScrollView } from '../../ui/render-keyboard-aware-scroll-view';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { type DayGroup, groupInspections, type LocationGroup } from './group-inspections';
import { InspectionFilters } from './inspection-filters';
import { LocationCard } from './location-card';

const PAGE_SIZE = 20;

function DayHeader({ day }: { day: DayGroup }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDay = useDayFormatter();
  const isPast = day.key < useToday();
  const isOverdue = isPast && day.data.some(({ inspections }) => inspections.some(({ isOpen }) => isOpen));
  return (
    <Row isWrapping style={[styles.dayHeader, { backgroundColor: colors.background }]}>
      <Text role="heading" variant="section">
        {formatDay(day.key)}
      </Text>
      {isOverdue && <Chip icon="clock-alert-outline" tone="danger" label={t('inspections.list.overdue')} />}
    </Row>
  );
}

function EmptyList({ query: { view, searchText } }: { query: InspectionQuery }): ReactElement {
  const { t } = useTranslation();
  if (searchText.trim())
    return (
      <EmptyState
        icon="magnify"
        title={t('inspections.list.noMatchTitle')}
        message={t('inspections.list.noMatchMessage')}
      />
    );
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t(`inspections.list.emptyTitle.${view}`)}
      message={t(`inspections.list.emptyMessage.${view}`)}
    />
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
    scope: 'project',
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
      renderSectionHeader={({ section }) => <DayHeader day={section} />}
      stickySectionHeadersEnabled
      ListHeaderComponent={
        <InspectionFilters
          query={query}
          missingNcrCount={page?.missingNcrCount ?? 0}
          onChange={(changes) => setQuery({ ...query, ...changes, limit: PAGE_SIZE })}
        />
      }
      ListEmptyComponent={page && <EmptyList query={query} />}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      renderScrollComponent={renderKeyboardAwareScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
