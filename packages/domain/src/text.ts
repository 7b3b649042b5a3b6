/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', æ: 'ae', ß: 'ss' };

/** Removes case and accents, so that `senal` finds `Señal`. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[łøđæß]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

function createSortKey(name: string): string {
  return normalizeText(name).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

function compareKeys(firstKey: string, secondKey: string): number {
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

/** Orders names as people expect, T2 before T10, and equally on every JavaScript engine. */
export function compareNames(first: string, second: string): number {
  return compareKeys(createSortKey(first), createSortKey(second));
}

/** Returns `items` in the order of `compareNames`. It normalises each name once, and not at each comparison. */
export function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: createSortKey(getName(item)) }))
    .sort((first, second) => compareKeys(first.key, second.key))
    .map(({ item }) => item);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
