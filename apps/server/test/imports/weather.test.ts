import { expect, test } from 'vitest';
import { createProjectWithAdmin, importFile, listStoredRows, previewFile } from '../support/imports';

const DAY = {
  date: '2027-02-15',
  tempMaxC: 10,
  tempMinC: 5,
  windSpeedKmh: 36,
  windGustKmh: 54,
  windDirDeg: 245,
  conditions: 'Thunderstorm, Hail',
};

const OPEN_METEO_FORECAST = {
  daily_units: {
    temperature_2m_max: '°F',
    temperature_2m_min: '°F',
    wind_speed_10m_max: 'm/s',
    wind_gusts_10m_max: 'm/s',
  },
  daily: {
    time: ['2027-02-15'],
    temperature_2m_max: [50],
    temperature_2m_min: [41],
    wind_speed_10m_max: [10],
    wind_gusts_10m_max: [15],
    wind_direction_10m_dominant: [245],
    weather_code: [96],
  },
};
const OPEN_METEO_MARINE = {
  daily_units: { wave_height_max: 'm' },
  daily: { time: ['2027-02-15'], wave_height_max: [1.42] },
};
const VISUAL_CROSSING_JSON = JSON.stringify({
  days: [{ datetime: '2027-02-15', windspeed: 10, hours: [{ windspeed: 4 }] }],
});
const VISUAL_CROSSING_CSV =
  'name,datetime,tempmax,tempmin,windgust,windspeed,winddir,conditions\n"Cádiz, ES",2027-02-15,10,5,54,36,245,"Thunderstorm, Hail"';

async function importWeather(content, options) {
  const project = await createProjectWithAdmin();
  await importFile(project, 'weather', content, options);
  return listStoredRows(project, 'weatherRecords');
}

async function listIssues(content, options) {
  const { issues } = await previewFile(await createProjectWithAdmin(), 'weather', content, options);
  return issues;
}

test.each([
  ['a days object', JSON.stringify({ days: [DAY] })],
  ['a list of days', JSON.stringify([DAY])],
  ['one day', JSON.stringify(DAY)],
  ['an Open-Meteo forecast', JSON.stringify(OPEN_METEO_FORECAST)],
  ['field names in capitals', `${Object.keys(DAY).join(';').toUpperCase()}\n${Object.values(DAY).join(';')}`],
  [
    'a Spanish table',
    'Fecha;Máxima (ºC);Mínima (ºC);Viento (m/s);Rachas m/s;Dirección;Condiciones\n15/02/2027;10;5;10,0;15;245;tormenta, granizo',
  ],
])('reads %s', async (_format, content) => {
  expect(await importWeather(content)).toMatchObject([DAY]);
});

test('reads Visual Crossing CSV', async () => {
  expect(await importWeather(VISUAL_CROSSING_CSV, { unitSystem: 'metric' })).toMatchObject([DAY]);
});

test.each([
  ['CSV', VISUAL_CROSSING_CSV],
  ['JSON', VISUAL_CROSSING_JSON],
])('asks for the units of Visual Crossing %s', async (_format, content) => {
  expect(await listIssues(content)).toMatchObject([{ requiredOption: 'unitSystem' }]);
});

test.each([
  ['metric', 10],
  ['uk', 16.09],
  ['us', 16.09],
  ['base', 36],
])('converts wind from the %s system', async (unitSystem, windSpeedKmh) => {
  expect(await importWeather(VISUAL_CROSSING_JSON, { unitSystem })).toMatchObject([{ windSpeedKmh }]);
});

test("prefers the file's unit to the chosen system", async () => {
  expect(await importWeather('Date,Wind (kn)\n2027-02-15,10', { unitSystem: 'us' })).toMatchObject([
    { windSpeedKmh: 18.52 },
  ]);
});

test('refuses an unknown unit', async () => {
  const issues = await listIssues('Date,Wind (Bft)\n2027-02-15,6', { unitSystem: 'metric' });

  expect(issues).toMatchObject([{ column: 'Wind (Bft)', message: expect.stringContaining('“Bft”') }]);
});

test.each([
  ['waves into a forecast', OPEN_METEO_FORECAST, OPEN_METEO_MARINE],
  ['a forecast into waves', OPEN_METEO_MARINE, OPEN_METEO_FORECAST],
])('merges %s', async (_order, firstFile, secondFile) => {
  const project = await createProjectWithAdmin();
  await importFile(project, 'weather', JSON.stringify(firstFile));

  await importFile(project, 'weather', JSON.stringify(secondFile));

  expect(await listStoredRows(project, 'weatherRecords')).toMatchObject([{ ...DAY, waveHeightM: 1.42 }]);
});

test('stores a missing value as null', async () => {
  expect(await importWeather(JSON.stringify({ ...DAY, windGustKmh: null }))).toMatchObject([{ windGustKmh: null }]);
});

test("dates Open-Meteo's Unix times in the file's zone", async () => {
  const time = [Date.parse('2027-02-15T00:00+01:00') / 1000];
  const marine = { ...OPEN_METEO_MARINE, utc_offset_seconds: 3600, daily: { ...OPEN_METEO_MARINE.daily, time } };

  expect(await importWeather(JSON.stringify(marine))).toMatchObject([{ date: '2027-02-15' }]);
});

test.each([
  ['only hourly values', '{"hourly":{"time":["2027-02-15T00:00"]}}', 'no daily weather'],
  ['several sites', JSON.stringify([OPEN_METEO_FORECAST, OPEN_METEO_FORECAST]), 'for one site'],
  ['a repeated day', JSON.stringify([DAY, DAY]), 'repeats row 1'],
  ['no known values', 'Date,Pressure\n2027-02-15,1013', 'no temperature'],
  ['truncated JSON', '{"days":[', 'not valid JSON'],
])('refuses a file with %s', async (_fault, content, expectedText) => {
  expect(await listIssues(content)).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
});
