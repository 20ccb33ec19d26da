import {LinkifyIt} from 'linkify-it';

const linkifier = new LinkifyIt({fuzzyLink: true, fuzzyEmail: false});

/** A bare name such as `Co.KG` also has the form of a host, so it needs `www.` or a path. */
function isWebAddress({schema, raw}) {
  return schema === '' ? /^www\.|\//i.test(raw) : schema.startsWith('http');
}

/** Splits a line into `{text, href}` segments. `href` is null for plain text. */
export function splitIntoLinks(line) {
  const segments = [];
  let textStart = 0;
  for (const {index, lastIndex, raw, schema} of linkifier.match(line)?.filter(isWebAddress) ?? []) {
    segments.push(
      {text: line.slice(textStart, index), href: null},
      {text: raw, href: schema === '' ? `https://${raw}` : raw},
    );
    textStart = lastIndex;
  }
  return [...segments, {text: line.slice(textStart), href: null}];
}
