import { describe, expect, test } from 'vitest';
import { parseDate } from '../../src/modules/imports/cells/dates';
import { parseCoordinate, parseNumber } from '../../src/modules/imports/cells/numbers';
import { convertToTimestamp, parseLocalTime, parseTime } from '../../src/modules/imports/cells/times';

describe('parseDate', () => {
  test.each([
    '2027-03-30',
    '2027/3/30',
    '20270330',
    '30/03/2027',
    '3/30/2027',
    '30.03.27',
    '30-Mar-27',
    '30th March 2027',
    'Tuesday, March 30, 2027',
    '30 de marzo de 2027',
    'mar, 30 mar. 2027',
    '2027-03-30T00:00:00.000Z',
    '30/03/2027 0:00',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toBe('2027-03-30');
  });

  test.each(['2027-02-30', '30/03', '46476', 'tomorrow', '2027-03-30 14:00', 'March 2027'])('refuses %s', (text) => {
    expect(() => parseDate(text)).toThrow('is not a date');
  });

  test('refuses a date that has two readings', () => {
    expect(() => parseDate('01/02/2027')).toThrow('the day or the month');
  });

  test('reads a date whose day equals its month', () => {
    expect(parseDate('02/02/2027')).toBe('2027-02-02');
  });

  test.each([
    ['day-first', '2027-02-01'],
    ['month-first', '2027-01-02'],
  ])('follows the order %s', (dateOrder, expected) => {
    expect(parseDate('01/02/2027', dateOrder)).toBe(expected);
  });
});

describe('parseTime', () => {
  test.each([
    ['7:30', '07:30'],
    ['07:30:00', '07:30'],
    ['07.30', '07:30'],
    ['7h30', '07:30'],
    ['0730', '07:30'],
    ['130', '01:30'],
    ['7', '07:00'],
    ['7:30 PM', '19:30'],
    ['7:30 p. m.', '19:30'],
    ['12:15 am', '00:15'],
    ['12 pm', '12:00'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTime(text)).toBe(expected);
  });

  test.each(['25:00', '7:60', '7.5', '0.25', '13 pm', '08:00-12:00'])('refuses %s', (text) => {
    expect(() => parseTime(text)).toThrow('is not a time');
  });
});

describe('convertToTimestamp', () => {
  test.each([
    '2027-07-15 07:00',
    '15/07/2027 7:00 AM',
    '15 Jul 2027, 07:00',
    '2027-07-15T06:00:00.000Z',
    '2027-07-15T08:00+02:00',
  ])('reads %s in British Summer Time', (text) => {
    expect(convertToTimestamp(parseLocalTime(text), 'Europe/London')).toBe('2027-07-15T06:00:00.000Z');
  });

  test.each([
    ['skips', '2027-03-28 01:30'],
    ['repeats', '2027-10-31 01:30'],
  ])('refuses a time that a clock change %s', (_effect, text) => {
    expect(() => convertToTimestamp(parseLocalTime(text), 'Europe/London')).toThrow('The clocks change');
  });
});

describe('parseNumber', () => {
  test.each([
    ['12,5', 12.5],
    ['−1.5', -1.5],
    ['1.25E+1', 12.5],
  ])('reads %s', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });

  test.each(['1.234,5', '12 kn', 'NaN', '0x10'])('refuses %s', (text) => {
    expect(() => parseNumber(text)).toThrow('is not a number');
  });
});

describe('parseCoordinate', () => {
  test.each(['-1.38', '-1,38°', '1.38 W', '1,38 O', "1° 22.8' W", 'W 001 22.800', '1º22′48″W'])('reads %s', (text) => {
    expect(parseCoordinate(text, 'lon')).toBe(-1.38);
  });

  test.each(['1.38 N', '-1.38 W', '1.378.767', "1° 75' E"])('refuses %s as a longitude', (text) => {
    expect(() => parseCoordinate(text, 'lon')).toThrow('is not a coordinate');
  });
});
