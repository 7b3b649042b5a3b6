import { expect, test } from 'vitest';
import { TRANSLATIONS } from '../../src/i18n/create-i18n';

/** Returns each non-empty text's key with its placeholders, such as `home.unsent {{count}}`. */
function listSignatures(texts, keyPath) {
  if (typeof texts !== 'string')
    return Object.entries(texts)
      .flatMap(([key, value]) => listSignatures(value, `${keyPath}.${key}`))
      .sort();
  return texts.trim() === '' ? [] : [[keyPath, ...(texts.match(/{{\w+}}/g) ?? []).sort()].join(' ')];
}

test.each(Object.entries(TRANSLATIONS))('%s has every text in both languages', (feature, { en, es }) => {
  expect(listSignatures(es, feature)).toEqual(listSignatures(en, feature));
});
