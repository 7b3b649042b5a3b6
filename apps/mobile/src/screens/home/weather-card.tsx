import { getProjectDate } from '@field-reporting/domain/time';
import { translateConditions } from '@field-reporting/domain/weather/conditions';
import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import { getCompassPoint } from '@field-reporting/domain/weather/wind';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormatter } from '../../components/dates/use-time-formatter';
import { findWeatherCache } from '../../database/synced/weather-cache';
import { useLocale } from '../../i18n/use-locale';
import { isConnectedAtom } from '../../state/atoms';
import { useProject } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Icon } from '../../ui/icon';
import { Card, Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ForecastTable } from './forecast-table';
import { NoticeCard } from './notice-card';
import { useWeatherFormatter } from './use-weather-formatter';
import { useWeatherRefresh } from './use-weather-refresh';
import { WindArrow } from './wind-arrow';

const NEXT_DAY_COUNT = 4;

function Reading({ label, value, unit }: { label: string; value: string; unit: string }): ReactElement {
  return (
    <Column accessible aria-label={`${label} ${value} ${unit}`}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <Row gap="xs" style={styles.reading}>
        <Text variant="screen">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {unit}
        </Text>
      </Row>
    </Column>
  );
}

function TodayReadings({ day }: { day: WeatherDay }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatWind, formatNumber, windUnitSymbol } = useWeatherFormatter();
  return (
    <>
      <Row isWrapping gap="md" style={styles.spreadRow}>
        <Reading label={t('home.wind')} value={formatWind(day.windSpeedKmh)} unit={windUnitSymbol} />
        <Reading label={t('home.gust')} value={formatWind(day.windGustKmh)} unit={windUnitSymbol} />
        {day.waveHeightM === null ? (
          <Column />
        ) : (
          <Reading label={t('home.waves')} value={formatNumber(day.waveHeightM, 1)} unit="m" />
        )}
      </Row>
      <Row isWrapping style={styles.spreadRow}>
        {day.windDirDeg !== null && (
          <Row gap="xs">
            <WindArrow directionDeg={day.windDirDeg} size={22} />
            <Text>
              {t('home.windFrom', {
                point: getCompassPoint(day.windDirDeg, locale),
                degrees: Math.round(day.windDirDeg),
              })}
            </Text>
          </Row>
        )}
        {(day.tempMinC ?? day.tempMaxC) !== null && (
          <Row gap="xs">
            <Icon name="thermometer" color="primary" size={22} />
            <Text>
              {t('home.temperatureRange', { min: formatNumber(day.tempMinC, 0), max: formatNumber(day.tempMaxC, 0) })}
            </Text>
          </Row>
        )}
      </Row>
    </>
  );
}

export function WeatherCard(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timezone } = useProject();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const cache = useProjectQuery(['weather'], findWeatherCache);
  const isConnected = useAtomValue(isConnectedAtom);
  const { isFirstCheckRunning } = useWeatherRefresh();
  if (cache === undefined) return null;
  if (!cache?.weather.days.some((day) => day.date >= today)) {
    if (isConnected && isFirstCheckRunning)
      return <NoticeCard icon="weather-cloudy-clock" title={t('home.weatherLoading')} />;
    return (
      <NoticeCard icon="weather-cloudy-alert" title={t('home.weatherUnavailable')} message={t('home.weatherAdvice')} />
    );
  }

  const { days, fetchedAt, issuedAt } = cache.weather;
  const todayForecast = days.find((day) => day.date === today);
  const nextDays = days.filter((day) => day.date > today).slice(0, NEXT_DAY_COUNT);
  return (
    <Card gap="md">
      <Column>
        <Text role="heading" variant="strong">
          {todayForecast?.conditions ? translateConditions(todayForecast.conditions, locale) : t('home.weather')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('home.weatherAsOf', { time: formatTime(fetchedAt) })}
        </Text>
        {issuedAt !== null && getProjectDate(issuedAt, timezone) < getProjectDate(fetchedAt, timezone) && (
          <Text variant="caption" color="textSecondary">
            {t('home.forecastIssued', { time: formatTime(issuedAt) })}
          </Text>
        )}
      </Column>
      {todayForecast ? <TodayReadings day={todayForecast} /> : <Text>{t('home.noForecastToday')}</Text>}
      {nextDays.length > 0 && (
        <>
          <Divider />
          <ForecastTable days={nextDays} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'baseline' },
  spreadRow: { justifyContent: 'space-between' },
});
