import { hasPermission, PROJECT_WIDE_REPORT_TYPES } from '@field-reporting/domain/permissions';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { DayHeading } from '../../components/dates/day-heading';
import { UnfinishedForms } from '../../components/reports/unfinished-forms';
import { useMissingDataNotice } from '../../components/use-missing-data-notice';
import type { ReportFilter, StoredReport } from '../../database/stored-reports';
import { useProject, useSession } from '../../state/contexts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { renderKeyboardAwareScrollView } from '../../ui/render-keyboard-aware-scroll-view';
import { SearchInput } from '../../ui/search-input';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { ReportFilters } from './report-filters';
import { ReportListRow } from './report-list-row';
import { ReportTiles } from './report-tiles';
import { ReviewLink } from './review-link';
import { useReportPages } from './use-report-pages';

function EmptyList({ isFiltered, onClear }: { isFiltered: boolean; onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  const missingDataNotice = useMissingDataNotice();
  if (!isFiltered && missingDataNotice) return <EmptyState {...missingDataNotice} />;
  if (!isFiltered)
    return (
      <EmptyState icon="file-document-outline" title={t('reports.emptyTitle')} message={t('reports.emptyMessage')} />
    );
  return (
    <EmptyState icon="magnify" title={t('reports.noMatchesTitle')} message={t('reports.noMatchesMessage')}>
      <Button label={t('reports.clearFilters')} onPress={onClear} />
    </EmptyState>
  );
}

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { role, isMember } = useProject();
  const refreshControl = useRefreshControl(session.sendAndSync);
  const listRef = useRef<FlatList<StoredReport>>(null);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [scope, setScope] = useState<'mine' | 'project'>('mine');
  const [filter, setFilter] = useState<ReportFilter>({});
  useScrollToTop(listRef);

  // A technician has one list, which includes the work logs that name them.
  const hasProjectList = PROJECT_WIDE_REPORT_TYPES[role].length > 0;
  const authorId = hasProjectList && scope === 'mine' ? session.user.id : undefined;
  const { reports, loadNextPage } = useReportPages({ ...filter, authorId });
  // The tiles give way to a search, so that its results fit above the keyboard.
  const isSearching = isSearchFocused || Boolean(filter.searchText);

  function changeFilter(changes: ReportFilter): void {
    setFilter({ ...filter, ...changes });
  }

  function startSearch(): void {
    setIsSearchFocused(true);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <Column gap="lg" style={styles.header}>
      <Text role="heading" variant="screen">
        {t('common.tabs.Report')}
      </Text>
      {!isSearching && <UnfinishedForms />}
      {!isSearching && isMember && <ReportTiles />}
      {!isSearching && hasPermission(role, 'reviewWorkLogs') && <ReviewLink />}
      <Column gap="sm" style={styles.controls}>
        {hasProjectList ? (
          <SegmentedControl
            label={t('reports.scope')}
            choices={[
              { value: 'mine', label: t('reports.mine') },
              { value: 'project', label: t('reports.project') },
            ]}
            value={scope}
            onChange={setScope}
          />
        ) : (
          <Text role="heading" variant="section">
            {t('reports.myReports')}
          </Text>
        )}
        <SearchInput
          label={t('reports.search')}
          value={filter.searchText ?? ''}
          onChangeText={(searchText) => changeFilter({ searchText })}
          onFocus={startSearch}
          onBlur={() => setIsSearchFocused(false)}
        />
        <ReportFilters filter={filter} onChange={changeFilter} />
      </Column>
    </Column>
  );

  return (
    <FlatList
      ref={listRef}
      testID="report-list"
      data={reports}
      renderItem={({ item, index }) => (
        <>
          {item.date !== reports?.[index - 1]?.date && <DayHeading date={item.date} />}
          <ReportListRow report={item} isProjectList={scope === 'project'} />
        </>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        reports && <EmptyList isFiltered={Object.values(filter).some(Boolean)} onClear={() => setFilter({})} />
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      renderScrollComponent={renderKeyboardAwareScrollView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  controls: { paddingTop: SPACING.sm },
});
