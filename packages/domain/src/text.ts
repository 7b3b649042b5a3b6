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

/** Orders names as people expect, T2 before T10, and equally on every JavaScript engine. */
export function compareNames(first: string, second: string): number {
  const firstKey = createSortKey(first);
  const secondKey = createSortKey(second);
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}
