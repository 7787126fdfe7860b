import { containsKhmer } from '@super-delivery/domain';
import { flattenObject, uniq } from 'es-toolkit';

import { en } from './en';
import { km } from './km';

const english: Record<string, string> = flattenObject(en);
const khmer: Record<string, string> = flattenObject(km);
// Khmer has one plural form.
const translatedKeys = Object.keys(english).filter((key) => !key.endsWith('_one'));

function listPlaceholders(text = ''): string[] {
  return uniq(text.match(/{{\w+}}/g) ?? []).sort();
}

it('has the same keys in Khmer as in English', () => {
  expect(Object.keys(khmer).sort()).toEqual(translatedKeys.sort());
});

it('has the same placeholders in Khmer as in English', () => {
  const mismatchedKeys = translatedKeys.filter(
    (key) => String(listPlaceholders(english[key])) !== String(listPlaceholders(khmer[key])),
  );

  expect(mismatchedKeys).toEqual([]);
});

it('leaves no English sentence in the Khmer strings', () => {
  const untranslatedTexts = Object.values(khmer).filter(
    (text) => !containsKhmer(text) && /\b[a-z]+ [a-z]+\b/.test(text),
  );

  expect(untranslatedTexts).toEqual([]);
});
