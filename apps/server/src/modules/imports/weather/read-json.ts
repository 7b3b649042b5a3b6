import { MAX_IMPORT_ROWS } from '@field-reporting/domain/imports';
import { DateTime } from 'luxon';
import * as v from 'valibot';
import { cleanCellText, MAX_COLUMN_COUNT, type SheetRow } from '../files/sheet';
import { createImportError } from '../import-error';
import { FILE_MESSAGES, WEATHER_MESSAGES } from '../messages';

const JSON_PREFIX_LENGTH = 200;

type JsonDay = Record<string, unknown>;

const DayListSchema = v.array(v.record(v.string(), v.unknown()));
const DayListWrapperSchema = v.object({ days: DayListSchema });
const SingleDaySchema = v.looseObject({ date: v.string() });

const OpenMeteoSchema = v.object({
  utc_offset_seconds: v.optional(v.unknown()),
  daily_units: v.optional(v.record(v.string(), v.string())),
  daily: v.objectWithRest({ time: v.array(v.unknown()) }, v.array(v.unknown())),
});

/** Every weather format in JSON opens an object near its start, which no table does. */
export function isJson(text: string): boolean {
  return /^\s*\[?\s*[{\]]|\{\s*"\w+"\s*:/.test(text.slice(0, JSON_PREFIX_LENGTH));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw createImportError(WEATHER_MESSAGES.invalidJson(error.message.replace(/\s+/g, ' ')));
  }
}

/** Open-Meteo has one list per variable. Each day gets its values under the names of Open-Meteo's CSV, which include the unit. */
function listOpenMeteoDays(forecast: v.InferOutput<typeof OpenMeteoSchema>): JsonDay[] {
  const { time: times, ...variables } = forecast.daily;
  const offsetSeconds = Number(forecast.utc_offset_seconds ?? 0);
  const columns = Object.entries(variables)
    .slice(0, MAX_COLUMN_COUNT)
    .map(([name, values]) => {
      const unit = forecast.daily_units?.[name];
      return { header: unit ? `${name} (${unit})` : name, values };
    });
  return times.slice(0, MAX_IMPORT_ROWS + 1).map((time, index) => ({
    time: typeof time === 'number' ? DateTime.fromSeconds(time + offsetSeconds, { zone: 'utc' }).toISODate() : time,
    ...Object.fromEntries(columns.map(({ header, values }) => [header, values[index]])),
  }));
}

function listDays(json: unknown): JsonDay[] {
  if (v.is(OpenMeteoSchema, json)) return listOpenMeteoDays(json);
  if (v.is(DayListWrapperSchema, json)) return json.days;
  if (v.is(DayListSchema, json) && !v.is(OpenMeteoSchema, json[0])) return json;
  if (v.is(SingleDaySchema, json)) return [json];
  throw createImportError(WEATHER_MESSAGES.unknownFormat);
}

function formatValue(value: unknown): string {
  if (value === null || value === undefined) return '';
  return typeof value === 'string' ? cleanCellText(value) : JSON.stringify(value);
}

/** Returns the keys as a header row, then one row per day, numbered from 1. */
export function readJsonRows(text: string): SheetRow[] {
  const days = listDays(parseJson(text));
  if (days.length === 0) throw createImportError(FILE_MESSAGES.noRows);
  if (days.length > MAX_IMPORT_ROWS) throw createImportError(FILE_MESSAGES.tooManyRows);

  const keys = [...new Set(days.flatMap((day) => Object.keys(day)))].slice(0, MAX_COLUMN_COUNT);
  return [
    { rowNumber: 0, cells: keys },
    ...days.map((day, index) => ({ rowNumber: index + 1, cells: keys.map((key) => formatValue(day[key])) })),
  ];
}
