import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyText } from '../support/arbitraries';
import { ACCESS_TABLE } from './access-table';
import { callRoute, createFixture } from './fixture';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50, endOnFailure: true };

const EDGE_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308];
const EDGE_STRINGS = [
  '',
  'a'.repeat(5000),
  '9'.repeat(30),
  '24:00',
  '0000-01-01',
  '1000-01-01',
  '2027-02-31',
  '2999-12-31',
  '1000-01-01T00:00:00+14:59',
  '2999-12-31T23:59:59.999999999-14:59',
  '2016-12-31T23:59:60Z',
  'constructor',
];
const anyString = fc.oneof(anyText, fc.uuid(), fc.constantFrom(...EDGE_STRINGS));
const anyValue = fc.oneof(fc.jsonValue(), fc.constant(undefined));

/** Values of the same type get past the first check and reach the database. */
function generateReplacements(value) {
  if (typeof value === 'string') return fc.oneof({ arbitrary: anyString, weight: 3 }, anyValue);
  if (typeof value === 'number') return fc.oneof({ arbitrary: fc.constantFrom(...EDGE_NUMBERS), weight: 3 }, anyValue);
  return Array.isArray(value) ? fc.oneof(fc.constantFrom([], [...value, ...value]), anyValue) : anyValue;
}

/** Returns one arbitrary for each node of `value`, which generates `value` with that node replaced. */
function listMutations(value) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  const childMutations = children.flatMap(([key, child]) =>
    listMutations(child).map((mutation) =>
      mutation.map((mutated) => Object.assign(structuredClone(value), { [key]: mutated })),
    ),
  );
  return [generateReplacements(value), ...childMutations];
}

function generateMalformedParts({ body, query = {} }) {
  const queries = Object.keys(query).map((key) =>
    anyString.map((text) => ({ query: { ...query, [key]: text.toWellFormed() } })),
  );
  if (body === undefined) return queries;
  if (Buffer.isBuffer(body)) {
    const bytes = fc.oneof(fc.uint8Array(), anyText).map((tail) => Buffer.concat([body, Buffer.from(tail)]));
    return [...queries, bytes.map((mutated) => ({ body: mutated }))];
  }
  const headers = { 'content-type': 'application/json' };
  const bodies = listMutations(body).map((mutation) =>
    mutation.map((json) => ({ headers, body: JSON.stringify(json) })),
  );
  return [...queries, ...bodies];
}

const sampleFixture = await createFixture();

for (const { route, allowedCallers, buildRequest } of ACCESS_TABLE) {
  const { body, query } = await buildRequest(sampleFixture, sampleFixture.technician);
  if (!body && !query) continue;

  test(`no body or query causes a server error on ${route}`, async () => {
    const fixture = await createFixture();
    const caller = fixture.callers[allowedCallers[0] ?? 'anonymous'];

    const property = fc.asyncProperty(fc.gen(), async (generate) => {
      const request = await buildRequest(fixture, caller);
      const malformedPart = generate(() => fc.oneof(...generateMalformedParts(request)));

      const response = await callRoute(fixture, caller, route, { ...request, ...malformedPart });

      expect(response.statusCode).toBeLessThan(500);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
}
