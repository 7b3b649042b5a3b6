import { describeReport } from '@field-reporting/domain/reports/describe-report';
import type { Report } from '@field-reporting/domain/reports/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { useProject } from '../../state/contexts';
import { Icon } from '../../ui/icon';
import { Card, Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PRIMARY_TOUCH_SIZE, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface Props {
  log: Report;
  isSelected: boolean;
  onToggle: () => void;
}

/** What a reviewer needs in order to approve a work log without opening it. */
export function ReviewRow({ log, isSelected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { timezone } = useProject();
  const values = Object.fromEntries(describeReport(log, { locale, timezone }).map(({ key, value }) => [key, value]));
  const shiftText = `${values.startTime}–${values.endTime} · ${values.workedTime}`;
  const detailText = [log.reportNumber, values.location, values.phase].filter(Boolean).join(' · ');

  return (
    <Card isPadded={false} style={[styles.card, isSelected && { borderColor: colors.primary }]}>
      <Touchable
        role="checkbox"
        label={t('followUp.select', { reportNumber: log.reportNumber })}
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'primary' : 'inputBorder'}
          size={28}
        />
      </Touchable>
      <Touchable
        label={[shiftText, values.team, detailText].join(', ')}
        onPress={() => navigation.navigate('ReportDetail', { reportId: log.id })}
        style={styles.content}
      >
        <Column gap="xs" isFlexible>
          <Text variant="strong">{shiftText}</Text>
          <Text numberOfLines={2}>{values.team}</Text>
          <Text variant="caption" color="textSecondary">
            {detailText}
          </Text>
        </Column>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  checkbox: { alignItems: 'center', width: PRIMARY_TOUCH_SIZE },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: SPACING.md, paddingLeft: 0 },
});
