import fc from 'fast-check';

const SPECIAL_SEQUENCES = [
  '\0',
  '\ud83d',
  '\ude00',
  '\\u0000',
  "'",
  '"',
  '\\',
  '%',
  '{',
  '}',
  '\r\n',
  '\u202e',
  '\ufeff',
  ' ',
];

/** Any Unicode text, rich in what PostgreSQL, JSON and array literals treat specially. */
export const anyText = fc.string({
  unit: fc.oneof(fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), fc.constantFrom(...SPECIAL_SEQUENCES)),
  size: 'medium',
});
