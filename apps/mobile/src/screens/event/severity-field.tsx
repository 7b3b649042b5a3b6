import { EVENT_SEVERITIES, isSeriousEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, PRIMARY_TOUCH_SIZE, TEXT_STYLES, type Tone, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { EventDraft, EventFieldProps } from './event-field-props';

/** Names both ends of the scale until a step is chosen, and then that step, below its button. */
function ScaleLegend({ severity, tone }: { severity: EventDraft['severity']; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  if (severity === null) {
    return (
      <Row aria-hidden style={styles.legend}>
        <Text variant="caption" color="textSecondary">
          {t('labels.eventSeverity.1')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('labels.eventSeverity.5')}
        </Text>
      </Row>
    );
  }
  return (
    <Row aria-hidden style={styles.legend}>
      <View style={{ flexGrow: severity - 1 }} />
      <Text variant="strong" color={tone}>
        {t(`labels.eventSeverity.${severity}`)}
      </Text>
      <View style={{ flexGrow: EVENT_SEVERITIES.length - severity }} />
    </Row>
  );
}

/** A scale that fills up to the chosen step, and turns red where the severity makes the event serious. */
export function SeverityField({ controller }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: controller.form.control, name: 'content.severity' });
  const tone = isSeriousEvent({ type: null, injury: null, severity: value }) ? 'danger' : 'primary';

  return (
    <Field ref={ref} label={t('labels.field.severity')} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={t('labels.field.severity')}>
        {EVENT_SEVERITIES.map((severity) => (
          <Touchable
            key={severity}
            role="radio"
            label={`${severity} ${t(`labels.eventSeverity.${severity}`)}`}
            aria-checked={severity === value}
            onPress={() => onChange(severity)}
            style={[
              styles.step,
              { backgroundColor: colors.surface, borderColor: fieldState.invalid ? colors.danger : colors.inputBorder },
              severity < (value ?? 0) && { backgroundColor: tints[tone], borderColor: colors[tone] },
              severity === value && { backgroundColor: colors[tone], borderColor: colors[tone] },
            ]}
          >
            <Text variant="section" color={severity === value ? 'onPrimary' : 'text'}>
              {severity}
            </Text>
          </Touchable>
        ))}
      </Row>
      <ScaleLegend severity={value} tone={tone} />
    </Field>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, alignItems: 'center', minHeight: PRIMARY_TOUCH_SIZE, borderRadius: CORNER_RADIUS, borderWidth: 1 },
  legend: { justifyContent: 'space-between', minHeight: TEXT_STYLES.strong.lineHeight },
});
