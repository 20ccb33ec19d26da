// Interprets the codes that hold no contact: an id, tokens, or a URL. No URL is ever requested.
import {hasName, isValidUrl, LIMITS, normalizeContactField, normalizeUrl} from '@fairjot/domain';
import {isSocialProfile, parseHost} from '../fields/hosts.js';
import {foldText, getSimilarity} from '../text.js';

// `linkedin.com/in/alex` is a URL, but the id `4711.ab` is not.
const URL_START = /^(https?:\/\/|www\.|[\w.-]{1,100}\.[a-z]{2,20}\/)/i;
// `/v/4711`, `?id=4711`
const NUMERIC_ID = /\d{4}/;
// A network, a location, a message or an appointment, which all colleagues' cards share.
const ACTION_CODE = /^(WIFI:|geo:|sms(to)?:|MATMSG:|BEGIN:V(EVENT|CALENDAR))/i;
const MIN_ID_LENGTH = 4;
const MIN_PRINTED_ID_SIMILARITY = 0.75;

/** Returns `{url, domain, path}`, or null unless `text` is a web address. */
function parseLink(text) {
  const url = normalizeUrl(text);
  if (!URL_START.test(text) || !isValidUrl(url) || !URL.canParse(url)) {
    return null;
  }
  const {hostname, pathname, search, hash} = new URL(url);
  return {url, domain: parseHost(hostname).domain, path: `${pathname.slice(1)}${search}${hash}`};
}

function listOwnDomains({email, website}) {
  const emailDomain = email && parseHost(email.split('@')[1]).domain;
  return [emailDomain, website && parseLink(website)?.domain];
}

/**
 * Returns the field that keeps `text`. A link that colleagues or all visitors share must not
 * become a badge code, since it would make them duplicates.
 */
function classifyCode(text, fields) {
  const link = parseLink(text);
  if (!link) {
    return 'badgeCode';
  }
  if (listOwnDomains(fields).includes(link.domain)) {
    return link.path ? 'profileUrl' : 'website';
  }
  const isBusinessCard = Boolean(fields.email || fields.phone || fields.mobile);
  const holdsId = isBusinessCard ? NUMERIC_ID.test(link.path) : link.path !== '';
  return holdsId && !isSocialProfile(link.url) ? 'badgeCode' : 'profileUrl';
}

/** Tells whether `lineText` is the id that a badge prints beside its code, and no phone number. */
export function isPrintedId(lineText, codeTexts) {
  const lineKey = foldText(lineText.replace(/^\D{1,16}[:#.] ?|^(id|no|nr) /i, ''));
  return codeTexts
    .map(text => foldText(parseLink(text)?.path.split(/[/=]/).at(-1) ?? text))
    .filter(id => id.length >= MIN_ID_LENGTH && /\d/.test(id))
    .some(
      id =>
        id.length < 2 * lineKey.length && getSimilarity(id, lineKey) >= MIN_PRINTED_ID_SIMILARITY,
    );
}

function convertToBadgeCode(text) {
  return Array.from(text).slice(0, LIMITS.badgeCodeLength).join('').trimEnd();
}

/** Returns `fields` with the `badgeCode`, `profileUrl` or `website` that the codes add. */
export function addCodeFields(fields, codeTexts) {
  const texts = codeTexts
    .map(text => normalizeContactField('badgeCode', text))
    .filter(text => text !== '' && !ACTION_CODE.test(text))
    // An id precedes a URL, which can be the organizer's page.
    .sort((first, second) => Number(URL_START.test(first)) - Number(URL_START.test(second)));
  const result = {...fields};
  for (const text of texts) {
    const field = classifyCode(text, fields);
    result[field] ||= field === 'badgeCode' ? convertToBadgeCode(text) : normalizeUrl(text);
  }
  // Without a name, only the code identifies the lead.
  if (texts.length > 0 && !hasName(fields)) {
    result.badgeCode ||= convertToBadgeCode(texts[0]);
  }
  return result;
}
