import type { Column } from '../files/columns';

/** The aliases cover this product's own field names, Visual Crossing's, and Open-Meteo's. */
export const WEATHER_COLUMNS = {
  date: { header: { en: 'Date', es: 'Fecha' }, aliases: ['datetime', 'time', 'day', 'día'], isRequired: true },
  tempMinC: {
    header: { en: 'Min. temp. (°C)', es: 'Temp. mín. (°C)' },
    aliases: ['temperature_2m_min', 'minimum temperature', 'min temperature', 'temperatura mínima', 'mínima'],
  },
  tempMaxC: {
    header: { en: 'Max. temp. (°C)', es: 'Temp. máx. (°C)' },
    aliases: ['temperature_2m_max', 'maximum temperature', 'max temperature', 'temperatura máxima', 'máxima'],
  },
  windSpeedKmh: {
    header: { en: 'Wind (km/h)', es: 'Viento (km/h)' },
    aliases: ['wind speed', 'wind_speed_10m_max', 'velocidad del viento'],
  },
  windGustKmh: {
    header: { en: 'Gusts (km/h)', es: 'Rachas (km/h)' },
    aliases: ['wind gust', 'wind_gusts_10m_max', 'wind gusts', 'gust', 'racha', 'ráfagas', 'ráfaga'],
  },
  windDirDeg: {
    header: { en: 'Direction (°)', es: 'Dirección (°)' },
    aliases: ['wind dir', 'wind_direction_10m_dominant', 'wind direction', 'dirección del viento'],
  },
  waveHeightM: {
    header: { en: 'Waves (m)', es: 'Olas (m)' },
    aliases: ['wave height', 'wave_height_max', 'altura de ola', 'oleaje'],
  },
  conditions: { header: { en: 'Conditions', es: 'Condiciones' }, aliases: ['weather', 'tiempo'] },
  weatherCode: { header: { en: 'Weather code', es: 'Código OMM' }, aliases: [] },
} satisfies Record<string, Column>;

export type WeatherColumnKey = keyof typeof WEATHER_COLUMNS;
