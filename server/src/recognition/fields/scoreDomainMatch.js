import {
  findClosestSubstring,
  foldText,
  getSimilarity,
  listAsciiSpellings,
  splitWords,
} from '../text.js';
import {connectors, legalForms} from '../vocabulary/index.js';

/** Scores from 0 to 1 how well `text` explains the name of a domain. */
export function scoreDomainMatch(text, domainName) {
  const domain = foldText(domainName);
  const words = splitWords(text).filter(word => !legalForms.has(word));
  const initials = words
    .filter(word => !connectors.has(word))
    .map(word => foldText(word)[0])
    .join('');
  if (initials.length >= 2 && splitWords(domainName).includes(initials)) {
    return initials.length > 2 ? 0.9 : 0.6;
  }
  const similarity = Math.max(
    ...listAsciiSpellings(words.join('')).map(spelling => getSimilarity(spelling, domain)),
  );
  const spelledLength = words
    .filter(word => word.length >= 3 && !connectors.has(word))
    .filter(word =>
      listAsciiSpellings(word).some(
        spelling =>
          findClosestSubstring(domain, spelling).distance <= Math.floor(spelling.length / 6),
      ),
    )
    .join('').length;
  const isContained =
    domain.length >= 4 && listAsciiSpellings(text).some(spelling => spelling.includes(domain));
  return Math.max(
    similarity > 0.65 ? similarity : 0,
    Math.min(1, spelledLength / domain.length),
    isContained ? 0.9 : 0,
  );
}
