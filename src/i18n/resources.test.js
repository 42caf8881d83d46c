import { readdirSync, readFileSync } from 'node:fs';

import { resources } from './resources.js';

const SOURCE_DIRECTORY = new URL('../', import.meta.url);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTranslations(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : flattenTranslations(value, `${prefix}${name}.`),
  );
}

function listKeys(language) {
  const keys = flattenTranslations(resources[language].translation).map(({ key }) => key);
  return [...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function readSourceCode() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('.js') && !path.endsWith('.test.js'))
    .map((path) => readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8'))
    .join('\n');
}

/** Converts each template literal such as `feature.${name}.title` to a pattern of keys. */
function listDynamicKeyPatterns(sourceCode) {
  return [...sourceCode.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(([, template]) => {
    const parts = template.split(/\$\{[^}]*\}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${parts.join('.+')}$`);
  });
}

const sourceCode = readSourceCode();

test('French and English have the same keys', () => {
  expect(listKeys('fr')).toEqual(listKeys('en'));
});

test('every key that the app translates exists', () => {
  const keys = new Set(listKeys('en'));
  const usedKeys = [...sourceCode.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);

  expect(usedKeys.filter((key) => !keys.has(key))).toEqual([]);
});

test('every key is used in the app', () => {
  const patterns = listDynamicKeyPatterns(sourceCode);
  const isUsed = (key) =>
    sourceCode.includes(`'${key}'`) || patterns.some((pattern) => pattern.test(key));

  expect(listKeys('en').filter((key) => !isUsed(key))).toEqual([]);
});
