/**
 * Reads a typed number with a decimal point or comma. Returns null for any other text, including
 * `1.250`, which is 1.25 in English and 1250 in Spanish.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?|\d*\.\d{1,2})$/.test(normalizedText) ? Number(normalizedText) : null;
}
