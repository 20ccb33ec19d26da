/** Splits `text` at each `separator` that no backslash escapes. The escapes stay. */
export function splitUnescaped(text, separator) {
  const segments = [''];
  for (const token of text.match(/\\.|./gs) ?? []) {
    if (token === separator) {
      segments.push('');
    } else {
      segments[segments.length - 1] += token;
    }
  }
  return segments;
}

/** Resolves backslash escapes. A line break becomes a comma, because lead fields are one line. */
export function unescapeValue(text = '') {
  return text
    .replace(/\\(.)/gs, (escape, character) => (/n/i.test(character) ? '\n' : character))
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean)
    .join(', ');
}
