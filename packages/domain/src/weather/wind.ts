import type { Locale } from '../locale';

export const WIND_UNITS = ['mps', 'knots', 'kmh'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export const KMH_PER_WIND_UNIT: Record<WindUnit, number> = { mps: 3.6, knots: 1.852, kmh: 1 };

const COMPASS_POINTS: Record<Locale, string[]> = {
  en: 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' '),
  es: 'N NNE NE ENE E ESE SE SSE S SSO SO OSO O ONO NO NNO'.split(' '),
};

export function getCompassPoint(directionDeg: number, locale: Locale): string {
  const points = COMPASS_POINTS[locale];
  return points[Math.round((directionDeg / 360) * points.length) % points.length] ?? '';
}
