import { findWorkedMinutes } from '@field-reporting/domain/reports/work-log';
import { formatDuration, getProjectTime } from '@field-reporting/domain/time';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DateTimeRow } from '../../components/form/date-time-row';
import { NumberField } from '../../components/form/number-field';
import { useProject } from '../../state/contexts';
import { useNow } from '../../state/use-now';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, useTheme } from '../../ui/theme';
import type { WorkLogFieldProps } from './work-log-field-props';

const INITIAL_START_TIME = '07:00';
const BREAK_STEP_MINUTES = 15;

/** The rules that compare a shift's times put their errors on these fields. */
const SHIFT_RULES = { deps: ['content.endTime' as const, 'content.breakMinutes' as const] };

function ShiftTimesField({ controller }: WorkLogFieldProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useProject();
  const now = useNow();
  const { control } = controller.form;
  const start = useController({ control, name: 'content.startTime', rules: SHIFT_RULES });
  const end = useController({ control, name: 'content.endTime', rules: SHIFT_RULES });
  const endsNextDay = useController({ control, name: 'content.endsNextDay', rules: SHIFT_RULES });

  return (
    <Column gap="xs">
      <Field
        ref={(handle) => {
          start.field.ref(handle);
          end.field.ref(handle);
        }}
        label={t('forms.workLog.times')}
        note={t('forms.siteTime')}
        error={(start.fieldState.error ?? end.fieldState.error)?.message}
      >
        <DateTimeRow
          inputs={[
            {
              mode: 'time',
              label: t('labels.field.startTime'),
              icon: 'clock-start',
              value: start.field.value,
              initialValue: INITIAL_START_TIME,
              isInvalid: start.fieldState.invalid,
              onChange: start.field.onChange,
            },
            {
              mode: 'time',
              label: t('labels.field.endTime'),
              icon: 'clock-end',
              value: end.field.value,
              initialValue: getProjectTime(now, timezone),
              isInvalid: end.fieldState.invalid,
              onChange: end.field.onChange,
            },
          ]}
        />
      </Field>
      <SwitchRow
        label={t('labels.field.endsNextDay')}
        isOn={endsNextDay.field.value ?? false}
        onChange={endsNextDay.field.onChange}
      />
    </Column>
  );
}

function WorkedTime({ controller }: WorkLogFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { timezone } = useProject();
  const workedMinutes = useWatch({
    control: controller.form.control,
    compute: ({ content }) => findWorkedMinutes(content, timezone),
  });
  const tone = workedMinutes === null ? 'textSecondary' : 'primary';
  return (
    <Row isWrapping accessible aria-live="polite" style={[styles.workedTime, { backgroundColor: tints[tone] }]}>
      <Icon name="timer-outline" color={tone} />
      <Text style={styles.workedTimeLabel}>{t('labels.field.workedTime')}</Text>
      <Text variant="section" color={tone}>
        {workedMinutes === null ? '–' : formatDuration(workedMinutes)}
      </Text>
    </Row>
  );
}

/** Start, end and break, with the worked time that follows from them. */
export function ShiftFields({ controller }: WorkLogFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <ShiftTimesField controller={controller} />
      <NumberField
        control={controller.form.control}
        name="content.breakMinutes"
        label={t('labels.field.breakMinutes')}
        step={BREAK_STEP_MINUTES}
      />
      <WorkedTime controller={controller} />
    </Column>
  );
}

const styles = StyleSheet.create({
  workedTime: { borderRadius: CORNER_RADIUS, padding: SPACING.lg },
  workedTimeLabel: { flexGrow: 1 },
});
