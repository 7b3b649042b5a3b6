import { addDays } from '@field-reporting/domain/time';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { fakeWeatherSource } from '../../dev/fake-weather-source';
import { editProject } from '../../src/modules/admin/transactions';
import { saveWeatherRecord } from '../../src/modules/admin/weather-records';
import { createMember, createProject, sendRequest } from '../support/accounts';
import { freezeClock } from '../support/clock';
import { database, dependencies } from '../support/test-server';

const storedSource = dependencies.weatherSource;
const failingSource = { getForecast: () => Promise.reject(new Error('The source is down')) };
const TODAY = '2025-03-10';

beforeEach(() => freezeClock(`${TODAY}T12:00:00Z`));
afterEach(() => {
  dependencies.weatherSource = storedSource;
});

async function createTechnician() {
  return createMember(await createProject(), 'technician');
}

function getWeather(member) {
  return sendRequest(member, 'GET', `/projects/${member.project.id}/weather`);
}

function insertRecord({ project }, values) {
  return database
    .insertInto('weatherRecords')
    .values({ projectId: project.id, ...values })
    .execute();
}

async function fillCache(member, ageMinutes) {
  dependencies.weatherSource = fakeWeatherSource;
  const { days } = (await getWeather(member)).json();
  dependencies.weatherSource = storedSource;
  const fetchedAt = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  await database.updateTable('weatherCache').set({ fetchedAt }).where('projectId', '=', member.project.id).execute();
  return { fetchedAt, days };
}

test('leaves out past days', async () => {
  const technician = await createTechnician();
  await insertRecord(technician, { date: addDays(TODAY, -1) });
  await insertRecord(technician, { date: TODAY });

  expect((await getWeather(technician)).json().days).toMatchObject([{ date: TODAY }]);
});

test('gives a missing value as null', async () => {
  const technician = await createTechnician();
  await insertRecord(technician, { date: TODAY, windSpeedKmh: 31.5 });

  expect((await getWeather(technician)).json().days).toMatchObject([{ windSpeedKmh: 31.5, windGustKmh: null }]);
});

test('answers from a cache that is under an hour old', async () => {
  const technician = await createTechnician();
  const cached = await fillCache(technician, 59);

  expect((await getWeather(technician)).json()).toMatchObject({ ...cached, stale: false });
});

test('reads the source again after an hour', async () => {
  const technician = await createTechnician();
  await fillCache(technician, 61);
  await insertRecord(technician, { date: TODAY, windSpeedKmh: 5 });

  expect((await getWeather(technician)).json().days).toMatchObject([{ windSpeedKmh: 5 }]);
});

test('does not cache a forecast that was replaced while it was read', async () => {
  const technician = await createTechnician();
  dependencies.weatherSource = {
    async getForecast(site, fromDate) {
      const forecast = await storedSource.getForecast(site, fromDate);
      await editProject(database, site.id, (write) => saveWeatherRecord(write, { date: TODAY, windSpeedKmh: 90 }));
      return forecast;
    },
  };
  await getWeather(technician);
  dependencies.weatherSource = storedSource;

  expect((await getWeather(technician)).json().days).toMatchObject([{ windSpeedKmh: 90 }]);
});

test('marks the last cache as stale when the source fails', async () => {
  const technician = await createTechnician();
  const cached = await fillCache(technician, 61);
  dependencies.weatherSource = failingSource;

  expect((await getWeather(technician)).json()).toMatchObject({ ...cached, stale: true });
});

test('answers 503 when the source fails before anything is cached', async () => {
  dependencies.weatherSource = failingSource;

  expect((await getWeather(await createTechnician())).statusCode).toBe(503);
});
