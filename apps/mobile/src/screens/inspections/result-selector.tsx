import type { PointResult } from '@field-reporting/domain/reports/inspection-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POINT_RESULT_APPEARANCES } from '../../components/reports/point-result-chip';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, PRIMARY_TOUCH_SIZE, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SELECTABLE_RESULTS = ['ok', 'not_ok', 'na'] as const;

interface Props {
  pointLabel: string;
  value: PointResult;
  onChange: (result: PointResult) => void;
}

/** A second tap on the selected result changes nothing, since a glove often taps twice. */
export function ResultSelector({ pointLabel, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row isWrapping role="radiogroup" aria-label={pointLabel}>
      {SELECTABLE_RESULTS.map((result) => {
        const { icon, tone } = POINT_RESULT_APPEARANCES[result];
        const label = t(`labels.pointResult.${result}`);
        const isSelected = result === value;
        return (
          <Touchable
            key={result}
            role="radio"
            label={label}
            accessibilityHint={pointLabel}
            aria-checked={isSelected}
            onPress={() => onChange(result)}
            style={[
              styles.result,
              isSelected
                ? { backgroundColor: colors[tone], borderColor: colors[tone] }
                : { borderColor: colors.inputBorder },
            ]}
          >
            <Icon name={icon} color={isSelected ? 'onPrimary' : 'textSecondary'} size={22} />
            <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  result: {
    alignItems: 'center',
    flexGrow: 1,
    minWidth: 88,
    minHeight: PRIMARY_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
});
