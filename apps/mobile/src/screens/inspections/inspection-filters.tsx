import { hasPermission } from '@field-reporting/domain/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InspectionView } from '../../database/synced/inspection-headers';
import type { InspectionQuery } from '../../services/inspections/inspection-list';
import { useProject } from '../../state/contexts';
import { Column, Row } from '../../ui/layout';
import { SearchInput } from '../../ui/search-input';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SCOPES = ['mine', 'project'] as const;

interface Props {
  query: InspectionQuery;
  missingNcrCount: number;
  onChange: (changes: Partial<InspectionQuery>) => void;
}

function ViewTabs({ query, missingNcrCount, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { role } = useProject();
  const views: InspectionView[] = hasPermission(role, 'submitNcrs')
    ? ['open', 'missingNcr', 'completed']
    : ['open', 'completed'];
  return (
    <Row
      isWrapping
      role="tablist"
      aria-label={t('inspections.list.viewLabel')}
      style={[styles.tabs, { borderColor: colors.divider }]}
    >
      {views.map((view) => {
        const label = t(`inspections.list.view.${view}`);
        const isSelected = view === query.view;
        const hasCount = view === 'missingNcr' && missingNcrCount > 0;
        return (
          <Touchable
            key={view}
            role="tab"
            label={hasCount ? `${label}, ${missingNcrCount}` : label}
            aria-selected={isSelected}
            onPress={() => onChange({ view, scope: view === 'missingNcr' ? 'project' : query.scope })}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : colors.background }]}
          >
            <Text variant="captionStrong" color={isSelected ? 'primary' : 'textSecondary'}>
              {label}
            </Text>
            {hasCount && (
              <Text variant="captionStrong" color="warning" style={[styles.count, { backgroundColor: tints.warning }]}>
                {missingNcrCount}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

/** The tab's title, with the controls that choose which inspections it lists. */
export function InspectionFilters(props: Props): ReactElement {
  const { query, onChange } = props;
  const { t } = useTranslation();
  const { role } = useProject();
  return (
    <Column gap="md" style={styles.header}>
      <Text role="heading" variant="screen">
        {t('common.tabs.Inspections')}
      </Text>
      {hasPermission(role, 'submitAnyInspection') && (
        <SegmentedControl
          label={t('inspections.list.scopeLabel')}
          choices={SCOPES.map((scope) => ({ value: scope, label: t(`inspections.list.scope.${scope}`) }))}
          value={query.scope}
          onChange={(scope) => onChange({ scope })}
        />
      )}
      <SearchInput
        label={t('inspections.list.search')}
        value={query.searchText}
        onChangeText={(searchText) => onChange({ searchText })}
      />
      <ViewTabs {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  tabs: { borderBottomWidth: 1, gap: 0, marginTop: -SPACING.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 3,
  },
  count: { paddingHorizontal: SPACING.sm, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
});
