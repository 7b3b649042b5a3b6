import { formatShortWeekday, formatWeekday } from '@field-reporting/domain/time';
import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useWeatherFormatter } from './use-weather-formatter';
import { WindArrow } from './wind-arrow';

/** A column per day. With large text it scrolls sideways. */
export function ForecastTable({ days }: { days: WeatherDay[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatWind, formatNumber } = useWeatherFormatter();

  const rows = [
    { label: t('home.wind'), formatValue: (day: WeatherDay) => formatWind(day.windSpeedKmh) },
    { label: t('home.gust'), formatValue: (day: WeatherDay) => formatWind(day.windGustKmh) },
  ];
  if (days.some((day) => day.waveHeightM !== null))
    rows.push({ label: t('home.waves'), formatValue: (day) => formatNumber(day.waveHeightM, 1) });

  function renderDay(day: WeatherDay): ReactElement {
    const readings = rows.map((row) => `${row.label} ${row.formatValue(day)}`);
    const accessibilityLabel = [formatWeekday(day.date, locale), ...readings].join(', ');
    return (
      <Column key={day.date} gap="xs" accessible aria-label={accessibilityLabel} style={styles.day}>
        <Row gap="xs">
          {day.windDirDeg !== null && <WindArrow directionDeg={day.windDirDeg} size={14} />}
          <Text variant="captionStrong">{formatShortWeekday(day.date, locale)}</Text>
        </Row>
        {rows.map((row) => (
          <Text key={row.label} variant="caption">
            {row.formatValue(day)}
          </Text>
        ))}
      </Column>
    );
  }

  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.table}>
      <Column gap="xs" aria-hidden>
        {rows.map((row) => (
          <Text key={row.label} variant="caption" color="textSecondary">
            {row.label}
          </Text>
        ))}
      </Column>
      {days.map(renderDay)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-between', gap: SPACING.sm },
  day: { alignItems: 'flex-end' },
});
