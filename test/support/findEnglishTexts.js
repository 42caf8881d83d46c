import { screen } from '@testing-library/react-native';
import { resources } from '../../src/i18n/resources.js';

const TEXT_PROPS = ['accessibilityLabel', 'accessibilityHint', 'placeholder'];

const listStrings = (value) =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);

/** Matches `template` whatever the values of its `{{placeholders}}`. */
function toPattern(template) {
  const parts = template.split(/\{\{.+?\}\}/);
  return new RegExp(`^${parts.map((part) => part.replace(/\W/g, '\\$&')).join('.+')}$`);
}

const frenchTemplates = new Set(listStrings(resources.fr));
// A template without a word of its own, such as "{{dates}} · {{distance}}", fits any language.
const ENGLISH_PATTERNS = listStrings(resources.en)
  .filter((template) => !frenchTemplates.has(template))
  .filter((template) => /[a-z]{3}/i.test(template.replace(/\{\{.+?\}\}/g, '')))
  .map(toPattern);

/** Lists the texts and labels of every mounted screen that come from an English translation. */
export function findEnglishTexts() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }) => [...children, ...TEXT_PROPS.map((name) => props[name])])
    .filter((text) => typeof text === 'string')
    .filter((text) => ENGLISH_PATTERNS.some((pattern) => pattern.test(text)));
}
