import { WeatherRecordSchema } from '@field-reporting/domain/admin/weather';
import type { ImportOptions } from '@field-reporting/domain/imports';
import type { Locale } from '@field-reporting/domain/locale';
import { formatDate } from '@field-reporting/domain/time';
import { translateConditions } from '@field-reporting/domain/weather/conditions';
import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import { listWeatherRecords } from '../../admin/weather-records';
import { findDateOrder, parseDate } from '../cells/dates';
import { assertUnambiguousNumbers, formatNumber, parseNumber } from '../cells/numbers';
import { allowEmptyCell, requireCell } from '../cells/text';
import { readCsvRows } from '../files/read-csv';
import { type Cells, type ParsedRow, parseRows, type Table } from '../files/table';
import { createImportError, mapCollectingIssues } from '../import-error';
import { WEATHER_MESSAGES } from '../messages';
import { WEATHER_COLUMNS, type WeatherColumnKey } from '../weather/columns';
import { parseConditions, parseWeatherCode } from '../weather/conditions';
import { isJson, readJsonRows } from '../weather/read-json';
import { createUnitConverter, HEIGHT, type Quantity, SPEED, TEMPERATURE } from '../weather/units';
import type { Importer } from './importer';
import { assertNoDuplicates, getDateRange, groupRows, validateRecord } from './records';
import { saveWeatherDays } from './save-records';

const EXAMPLE_VALUES = {
  tempMinC: 9,
  tempMaxC: 14.5,
  windSpeedKmh: 30,
  windGustKmh: 48,
  windDirDeg: 240,
  waveHeightM: 1.2,
  conditions: 'Rain, Overcast',
};

function parseDays(table: Table<WeatherColumnKey>, options: ImportOptions): ParsedRow<WeatherDay>[] {
  function createMeasurementParser(
    key: WeatherColumnKey,
    quantity: Quantity,
  ): (text: string | undefined) => number | null {
    const header = table.headers[key];
    // Open-Meteo gives a variable that it lacks the unit "undefined", so an empty column needs no unit.
    if (header === undefined || table.rows.every(({ cells }) => cells[key] === undefined)) return () => null;
    const convertValue = createUnitConverter(quantity, header, options.unitSystem);
    return allowEmptyCell((text) => convertValue(parseNumber(text)));
  }

  assertUnambiguousNumbers(table, ['tempMinC', 'tempMaxC', 'windSpeedKmh', 'windGustKmh', 'windDirDeg', 'waveHeightM']);
  const dateOrder = options.dateOrder ?? findDateOrder(table, ['date']);
  const rows = parseRows(table, {
    date: requireCell((text) => parseDate(text, dateOrder)),
    tempMinC: createMeasurementParser('tempMinC', TEMPERATURE),
    tempMaxC: createMeasurementParser('tempMaxC', TEMPERATURE),
    windSpeedKmh: createMeasurementParser('windSpeedKmh', SPEED),
    windGustKmh: createMeasurementParser('windGustKmh', SPEED),
    windDirDeg: allowEmptyCell(parseNumber),
    waveHeightM: createMeasurementParser('waveHeightM', HEIGHT),
    conditions: allowEmptyCell(parseConditions),
    weatherCode: allowEmptyCell(parseWeatherCode),
  });
  return rows.map(({ rowNumber, values: { weatherCode, conditions, ...measurements } }) => ({
    rowNumber,
    values: { ...measurements, conditions: conditions ?? weatherCode },
  }));
}

function omitNullValues(day: WeatherDay): Partial<WeatherDay> {
  return Object.fromEntries(Object.entries(day).filter(([, value]) => value !== null));
}

function hasWeather({ date, ...values }: WeatherDay): boolean {
  return Object.values(values).some((value) => value !== null);
}

function formatWeather(day: Omit<WeatherDay, 'date'>, locale: Locale): Cells<WeatherColumnKey> {
  return {
    tempMinC: formatNumber(day.tempMinC, locale),
    tempMaxC: formatNumber(day.tempMaxC, locale),
    windSpeedKmh: formatNumber(day.windSpeedKmh, locale),
    windGustKmh: formatNumber(day.windGustKmh, locale),
    windDirDeg: formatNumber(day.windDirDeg, locale),
    waveHeightM: formatNumber(day.waveHeightM, locale),
    conditions: day.conditions === null ? '' : translateConditions(day.conditions, locale),
  };
}

export const weatherImporter: Importer<WeatherColumnKey, WeatherDay> = {
  columns: WEATHER_COLUMNS,

  readTextRows: (text, columns) => (isJson(text) ? readJsonRows(text) : readCsvRows(text, columns)),

  async planImport(database, table, { project, locale, options }) {
    const rows = parseDays(table, options).filter(({ values }) => hasWeather(values));
    if (rows.length === 0) throw createImportError(WEATHER_MESSAGES.noValues);
    assertNoDuplicates(
      groupRows(rows, ({ date }) => date),
      table.headers.date,
    );

    const storedDays = await listWeatherRecords(
      database,
      project.id,
      getDateRange(rows.map(({ values }) => values.date)),
    );
    const storedByDate = new Map(storedDays.map((day) => [day.date, day]));

    return {
      records: mapCollectingIssues(rows, ({ rowNumber, values: day }) => {
        const storedValues = storedByDate.get(day.date);
        // Wind and waves come in separate files, so a value that the file lacks keeps the stored one.
        const mergedDay = { ...storedValues, ...omitNullValues(day) };
        const values = validateRecord(WeatherRecordSchema, { rowNumber, values: mergedDay }, table.headers);
        return { rowNumber, values, storedValues };
      }),
      saveRecords: saveWeatherDays,
      formatValues: (day) => ({ date: formatDate(day.date, locale), ...formatWeather(day, locale) }),
    };
  },

  buildTemplateRows: ({ date, locale }) => [{ date, ...formatWeather(EXAMPLE_VALUES, locale) }],
};
