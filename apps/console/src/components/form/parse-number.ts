/**
 * Reads a signed number with a decimal point or comma. An empty field gives null, and other text NaN,
 * which the schema reports. No field that uses this reaches 1,000, so a separator never marks thousands.
 */
export function parseNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text.replace(',', '.'));
}
