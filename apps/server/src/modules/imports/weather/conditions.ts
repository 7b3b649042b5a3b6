import { normalizeText } from '@field-reporting/domain/text';
import { SPANISH_BY_CONDITION } from '@field-reporting/domain/weather/conditions';
import { parseNumber } from '../cells/numbers';
import { parseName } from '../cells/text';
import { createImportError } from '../import-error';
import { WEATHER_MESSAGES } from '../messages';

type Condition = keyof typeof SPANISH_BY_CONDITION;

/** The WMO weather codes that Open-Meteo uses. */
const CONDITIONS_BY_WEATHER_CODE: Partial<Record<number, Condition[]>> = {
  0: ['Clear'],
  1: ['Clear'],
  2: ['Partially cloudy'],
  3: ['Overcast'],
  45: ['Fog'],
  48: ['Freezing fog'],
  51: ['Light drizzle'],
  53: ['Drizzle'],
  55: ['Heavy drizzle'],
  56: ['Light freezing drizzle/freezing rain'],
  57: ['Heavy freezing drizzle/freezing rain'],
  61: ['Light rain'],
  63: ['Rain'],
  65: ['Heavy rain'],
  66: ['Light freezing rain'],
  67: ['Heavy freezing rain'],
  71: ['Light snow'],
  73: ['Snow'],
  75: ['Heavy snow'],
  77: ['Light snow'],
  80: ['Rain showers'],
  81: ['Rain showers'],
  82: ['Rain showers', 'Heavy rain'],
  85: ['Snow showers'],
  86: ['Snow showers', 'Heavy snow'],
  95: ['Thunderstorm'],
  96: ['Thunderstorm', 'Hail'],
  99: ['Thunderstorm', 'Hail'],
};

const CONDITION_BY_PHRASE = new Map(
  Object.entries(SPANISH_BY_CONDITION).flatMap(([english, spanish]) => [
    [normalizeText(english), english],
    [normalizeText(spanish), english],
  ]),
);

/** Converts each known phrase to the English that the app translates. Other phrases stay as written. */
export function parseConditions(text: string): string {
  return parseName(text)
    .split(/ ?, ?/)
    .map((phrase) => CONDITION_BY_PHRASE.get(normalizeText(phrase)) ?? phrase)
    .join(', ');
}

export function parseWeatherCode(text: string): string {
  const conditions = CONDITIONS_BY_WEATHER_CODE[parseNumber(text)];
  if (!conditions) throw createImportError(WEATHER_MESSAGES.unknownWeatherCode(text));
  return conditions.join(', ');
}
