import { createHash } from 'node:crypto';

const DAY_MS = 24 * 60 * 60_000;

/** The same parts give the same UUID, which is how seeding knows what it has already created. */
export function createDemoId(...parts: (string | number)[]): string {
  const digest = createHash('sha256').update(parts.join('/')).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Rotates through `items` from day to day. */
export function pickForDate<Item>(items: readonly Item[], date: string, offset = 0): Item {
  const item = items[(Date.parse(date) / DAY_MS + offset) % items.length];
  if (item === undefined) throw new Error(`items has no entry for date ${date}`);
  return item;
}

/** Returns a number from 0 up to 1 that looks random, and is the same for the same parts. */
export function hashToFraction(...parts: string[]): number {
  return createHash('sha256').update(parts.join('/')).digest().readUInt32BE() / 2 ** 32;
}
