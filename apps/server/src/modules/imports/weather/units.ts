import type { UnitSystem } from '@field-reporting/domain/imports';
import { KMH_PER_WIND_UNIT } from '@field-reporting/domain/weather/wind';
import { roundNumber } from '../cells/numbers';
import { getHeaderUnit } from '../files/columns';
import { createImportError } from '../import-error';
import { WEATHER_MESSAGES } from '../messages';

const KMH_PER_MPH = 1.609344;
const METRES_PER_FOOT = 0.3048;
const STORED_DECIMALS = 2;

export interface Quantity {
  units: { symbol: string; pattern: RegExp; convertValue: (value: number) => number }[];
  symbolBySystem: Record<UnitSystem, string>;
}

export const TEMPERATURE: Quantity = {
  units: [
    { symbol: '°C', pattern: /^([°º]? ?c|celsius)$/i, convertValue: (value) => value },
    { symbol: '°F', pattern: /^([°º]? ?f|fahrenheit)$/i, convertValue: (value) => ((value - 32) * 5) / 9 },
    { symbol: 'K', pattern: /^(k|kelvin)$/i, convertValue: (value) => value - 273.15 },
  ],
  symbolBySystem: { metric: '°C', uk: '°C', us: '°F', base: 'K' },
};

export const SPEED: Quantity = {
  units: [
    { symbol: 'km/h', pattern: /^(km\/?h|kph)$/i, convertValue: (value) => value },
    { symbol: 'm/s', pattern: /^m[/p]?s$/i, convertValue: (value) => value * KMH_PER_WIND_UNIT.mps },
    { symbol: 'mph', pattern: /^mp\/?h$/i, convertValue: (value) => value * KMH_PER_MPH },
    { symbol: 'kn', pattern: /^(kn|kts?|knots|nudos)$/i, convertValue: (value) => value * KMH_PER_WIND_UNIT.knots },
  ],
  symbolBySystem: { metric: 'km/h', uk: 'mph', us: 'mph', base: 'm/s' },
};

export const HEIGHT: Quantity = {
  units: [
    { symbol: 'm', pattern: /^(m|metres|meters|metros)$/i, convertValue: (value) => value },
    { symbol: 'ft', pattern: /^(ft|feet|pies)$/i, convertValue: (value) => value * METRES_PER_FOOT },
  ],
  symbolBySystem: { metric: 'm', uk: 'm', us: 'ft', base: 'm' },
};

/** Returns the conversion from a column's unit to the stored one. A unit in `header` overrides `unitSystem`. */
export function createUnitConverter(
  { units, symbolBySystem }: Quantity,
  header: string,
  unitSystem: UnitSystem | undefined,
): (value: number) => number {
  const symbol = getHeaderUnit(header) ?? (unitSystem && symbolBySystem[unitSystem]);
  if (symbol === undefined) throw createImportError(WEATHER_MESSAGES.missingUnit, { requiredOption: 'unitSystem' });

  const unit = units.find(({ pattern }) => pattern.test(symbol));
  if (!unit) {
    const knownSymbols = units.map((knownUnit) => knownUnit.symbol).join(', ');
    throw createImportError(WEATHER_MESSAGES.unknownUnit(symbol, knownSymbols), { column: header });
  }
  return (value) => roundNumber(unit.convertValue(value), STORED_DECIMALS);
}
