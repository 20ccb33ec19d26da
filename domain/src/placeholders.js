import {normalizeLine} from './text.js';

export const PLACEHOLDERS = Object.freeze(['firstName', 'lastName', 'company', 'senderName']);

const PLACEHOLDER = /\{\{([^{}]*)\}\}/g;
const PLACEHOLDER_WITH_SPACE = /( ?)\{\{([^{}]*)\}\}/g;

/** Returns each distinct name in `{{…}}` that is not in `PLACEHOLDERS`. */
export function findUnknownPlaceholders(text) {
  const names = Array.from(text.matchAll(PLACEHOLDER), match => match[1].trim());
  return [...new Set(names)].filter(name => !PLACEHOLDERS.includes(name));
}

/**
 * Replaces placeholders with `values`, as plain text on one line. An empty value takes the space
 * before it along, so `Hello {{firstName}},` becomes `Hello,`.
 */
export function mergePlaceholders(text, values) {
  return text.replace(PLACEHOLDER_WITH_SPACE, (match, space, rawName) => {
    const name = rawName.trim();
    if (!PLACEHOLDERS.includes(name)) {
      return match;
    }
    const value = normalizeLine(values[name] ?? '');
    return value === '' ? '' : `${space}${value}`;
  });
}
