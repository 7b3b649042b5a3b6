import { type Locale, LOCALES } from '@field-reporting/domain/locale';
import { normalizeText } from '@field-reporting/domain/text';
import { NameSchema } from '@field-reporting/domain/validation/primitives';
import * as v from 'valibot';
import { createImportError } from '../import-error';
import { CELL_MESSAGES } from '../messages';

const FORMULA_ERROR_PATTERN = /^#(N\/[AD]|[¡¿]?[A-Z/0]+[!?])$/;
const NO_VALUE_PATTERN = /^(-+|[–—]|n\/[ad]|null)$/i;

export function requireCell<Value>(parse: (text: string) => Value): (text: string | undefined) => Value {
  return (text) => {
    if (text === undefined) throw createImportError(CELL_MESSAGES.required);
    return parse(text);
  };
}

/** A dash or `n/a` counts as an empty cell. */
export function allowEmptyCell<Value>(parse: (text: string) => Value): (text: string | undefined) => Value | null {
  return (text) => (text === undefined || NO_VALUE_PATTERN.test(text) ? null : parse(text));
}

/** Joins the cell's lines, and validates the result with a domain schema. */
export function parseText(schema: v.GenericSchema<string>, text: string): string {
  if (FORMULA_ERROR_PATTERN.test(text)) throw createImportError(CELL_MESSAGES.formulaError(text));
  const line = text.replace(/\s+/g, ' ');
  const result = v.safeParse(schema, line);
  if (result.success) return result.output;

  const getReason = (lang: Locale): string => v.safeParse(schema, line, { lang }).issues?.[0].message ?? '';
  throw createImportError(CELL_MESSAGES.invalidValue(line, { en: getReason('en'), es: getReason('es') }));
}

export const parseName = requireCell((text) => parseText(NameSchema, text));

/** Returns a parser that accepts each choice's label in either language, and its aliases. */
export function createChoiceParser<Choice extends string>(
  labels: Record<Locale, Record<Choice, string>>,
  aliases: Record<Choice, string[]>,
): (text: string) => Choice {
  const choiceByName = new Map<string, Choice>();
  for (const choice in aliases) {
    const names = [...LOCALES.map((locale) => labels[locale][choice]), ...aliases[choice]];
    for (const name of names) choiceByName.set(normalizeText(name), choice);
  }
  const labelLists = { en: Object.values(labels.en).join(', '), es: Object.values(labels.es).join(', ') };

  return (text) => {
    const choice = choiceByName.get(normalizeText(text).replace(/\.$/, ''));
    if (!choice) throw createImportError(CELL_MESSAGES.unknownChoice(text, labelLists));
    return choice;
  };
}
