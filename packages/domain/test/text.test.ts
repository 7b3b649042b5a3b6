import { expect, test } from 'vitest';
import { compareNames, normalizeText, sortByName } from '../src/text';

test('sorts the numbers in names by value', () => {
  expect(['T10', 't2', 'T1', 'OSS'].sort(compareNames)).toEqual(['OSS', 'T1', 't2', 'T10']);
});

test('sorts items by the numbers in their names', () => {
  expect(sortByName([{ name: 'T10' }, { name: 't2' }], ({ name }) => name)).toEqual([{ name: 't2' }, { name: 'T10' }]);
});

test('normalises text for search', () => {
  expect(normalizeText('SEÑAL Ørsted')).toBe('senal orsted');
});
