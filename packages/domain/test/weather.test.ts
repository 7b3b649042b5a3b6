import { expect, test } from 'vitest';
import { translateConditions } from '../src/weather/conditions';
import { getCompassPoint } from '../src/weather/wind';

test('translates each phrase of the conditions, whatever its letter case', () => {
  expect(translateConditions('Light Rain, Partially cloudy', 'es')).toBe('Lluvia débil, parcialmente nublado');
});

test('keeps a condition that has no translation', () => {
  expect(translateConditions('Mar de fondo de 1,5 m', 'es')).toBe('Mar de fondo de 1,5 m');
});

test.each([
  [245, 'en', 'WSW'],
  [245, 'es', 'OSO'],
  [355, 'en', 'N'],
])('names direction %i in %s as %s', (directionDeg, locale, expected) => {
  expect(getCompassPoint(directionDeg, locale)).toBe(expected);
});
