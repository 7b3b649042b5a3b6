import { canSubmitReport } from '@field-reporting/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FORM_ROUTE_BY_TYPE } from '../../components/reports/form-routes';
import { REPORT_TYPE_ICONS } from '../../components/reports/report-icons';
import { useDailyReportOpener } from '../../components/reports/use-daily-report-opener';
import { useAdapters, useProject } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** An inspection starts from its plan, on the Inspections tab. */
const TILE_TYPES = ['qhsse_event', 'work_log', 'daily_hse', 'ncr'] as const;

/** Gives two tiles a row on a phone, and one at large text sizes. */
const MIN_TILE_WIDTH = 140;

/** A tile for each type of report that the user's role can start. */
export function ReportTiles(): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { createUuid } = useAdapters();
  const { role } = useProject();
  const today = useToday();
  const openDailyReport = useDailyReportOpener();

  function startReport(type: (typeof TILE_TYPES)[number]): void {
    if (type === 'daily_hse') openDailyReport(today);
    else navigation.navigate(FORM_ROUTE_BY_TYPE[type], { reportId: createUuid() });
  }

  return (
    <Row isWrapping style={styles.tiles}>
      {TILE_TYPES.filter((type) => canSubmitReport(role, type)).map((type) => (
        <Touchable
          key={type}
          label={t(`labels.reportType.${type}`)}
          onPress={() => startReport(type)}
          style={[styles.tile, { backgroundColor: tints.primary, flexBasis: MIN_TILE_WIDTH * Math.max(1, fontScale) }]}
        >
          <Row style={styles.icons}>
            <Icon name={REPORT_TYPE_ICONS[type]} color="primary" size={28} />
            <Icon name="plus" color="primary" />
          </Row>
          <Text variant="strong" color="primary">
            {t(`labels.reportType.${type}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
  },
  icons: { justifyContent: 'space-between' },
});
