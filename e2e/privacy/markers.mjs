import {SAMPLE_CARDS} from '../../dev/stack/sampleCards.mjs';

// Each value has at least 10 bytes, so that ciphertext does not contain it by chance.

export const CONTACT_MARKERS = {
  academicTitle: 'Markeracademic',
  firstName: 'Markerfirstname',
  lastName: 'Markerlastname',
  title: 'Markerjobtitle',
  company: 'Markercompany',
  email: 'markerlocalpart@markerdomain.example',
  phone: '+493023125771',
  mobile: '+491713920077',
  website: 'https://markerwebsite.example',
  street: 'Markerstreet',
  city: 'Markercityname',
  postcode: 'Markerpostcode',
  country: 'Markercountry',
  badgeCode: 'Markerbadgecode',
  profileUrl: 'https://markerprofile.example',
};

export const MARKERS = {
  nextStep: 'Markernextstep',
  conflictValue: 'Markerconflict',
  note: 'Markernotetext',
  answer: 'Markeranswer',
  voiceMemo: 'Markervoicememo',
  consentText: 'Markerconsent',
  purposeName: 'Markerpurposename',
  purposeText: 'Markerpurposetext',
  privacyLink: 'Markerprivacylink',
  signerName: 'Markersigner',
  mailSubject: 'Markersubject',
  mailBody: 'Markermailbody',
  forwardMessage: 'Markerforwardmessage',
  personalSentence: 'Markersentence',
  senderDetail: 'Markersenderdetail',
  fileName: 'Markerfilename',
  refusedValue: 'Markerrefused',
  unsentLastName: 'Markerunsent',
};

// A code is too short for a marker, so its property's JSON is searched.
export const CHOICE_MARKERS = {salutation: 'ms', language: 'de'};

export const MARKER_CARD = SAMPLE_CARDS.stadtwerke;

export const ALL_MARKERS = [
  ...Object.values(CONTACT_MARKERS),
  ...Object.values(MARKERS),
  `"salutation":"${CHOICE_MARKERS.salutation}"`,
  ...CONTACT_MARKERS.email.split('@'),
  ...['lastName', 'email', 'street', 'city'].map(field => MARKER_CARD.fields[field]),
];

/** Returns the base64 text that every encoding has which contains `text` at `offset` modulo 3. */
function encodeBase64At(text, offset) {
  const bytes = Buffer.concat([Buffer.alloc(offset), Buffer.from(text)]);
  const start = Math.ceil((offset * 4) / 3);
  return bytes.toString('base64').slice(start, Math.floor((bytes.length * 4) / 3));
}

function listEncodings(marker) {
  return [marker, marker.toLowerCase()].flatMap(text => [
    text,
    encodeURIComponent(text),
    Buffer.from(text).toString('hex'),
    ...[0, 1, 2].map(offset => encodeBase64At(text, offset)),
  ]);
}

/**
 * Returns `name: marker` for each marker in a source's content, as plain text, in lower case,
 * percent-encoded, as hex (PostgreSQL's form of `bytea`) or as base64.
 * @param {{name: string, content: string | Buffer}[]} sources
 */
export function findMarkers(sources, markers = ALL_MARKERS) {
  return markers.flatMap(marker => {
    const encodings = listEncodings(marker);
    return sources
      .filter(({content}) => encodings.some(encoding => content.includes(encoding)))
      .map(({name}) => `${name}: ${marker}`);
  });
}
