import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import { getZone } from '../src/time-zone';

const HALF_HOUR_MS = 30 * 60_000;

test.each([
  ['Europe/London', '2027-03-28T01:00Z'],
  ['Europe/Madrid', '2027-10-31T01:00Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Europe/Chisinau', '2021-03-28T00:00Z'],
])("%s has luxon's offsets around the clock change at %s", (timezone, clockChange) => {
  const instantsMs = Array.from({ length: 200 }, (_, index) => Date.parse(clockChange) + (index - 100) * HALF_HOUR_MS);

  const offsets = instantsMs.map((instantMs) => getZone(timezone).offset(instantMs));

  expect(offsets).toEqual(instantsMs.map((instantMs) => IANAZone.create(timezone).offset(instantMs)));
});
