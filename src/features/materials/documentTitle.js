import {LIMITS, normalizeLine} from '@fairjot/domain';

// `Catalog (1).pdf`, as a browser names a second download.
const COPY_NUMBER_AND_EXTENSION = /(?: \(\d\))?\.pdf$/i;
// `product-catalog`, but not the hyphens of `2027-04-19`.
const WORD_HYPHEN = /(\D)-|-(\D)/g;

/** Hyphens separate the words of `product-catalog-2027`, but belong to `E-Bike Katalog`. */
function isHyphenSeparated(name) {
  return !/[ _]/.test(name) && (name === name.toLowerCase() || name.split('-').length > 2);
}

/** Returns `Price list 2027` for `price_list_2027.pdf`. */
export function createDocumentTitle(fileName) {
  const name = fileName.replace(COPY_NUMBER_AND_EXTENSION, '').replaceAll('%20', ' ');
  const spacedName = isHyphenSeparated(name) ? name.replace(WORD_HYPHEN, '$1 $2') : name;
  const title = normalizeLine(spacedName.replaceAll('_', ' ')) || normalizeLine(fileName);
  // A name with capitals, such as `eMobility`, is spelled that way on purpose.
  const casedTitle =
    title === title.toLowerCase() ? title.replace(/^./, letter => letter.toUpperCase()) : title;
  return Array.from(casedTitle).slice(0, LIMITS.nameLength).join('').trim();
}
