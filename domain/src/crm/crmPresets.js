// docs/exports.md says which of these facts the makers' documentation confirms.

/**
 * @typedef {object} CrmPresetColumn
 * @property {string} id unique in its preset
 * @property {string} source one of `CRM_SOURCES`
 * @property {string} header
 * @property {number} [maxLength] in UTF-16 code units
 * @property {Record<string, string>} [texts] the CRM's text for each value of the source
 * @property {string} [defaultValue] of a constant
 * @property {boolean} [isLocked] the column can be renamed, but not dropped
 *
 * @typedef {object} CrmPreset
 * @property {string} name
 * @property {string[][]} requiredFields a lead needs at least one field of each list
 * @property {{true: string, false: string}} booleanTexts
 * @property {CrmPresetColumn[]} columns
 */

const createColumn = (source, header, options) => ({id: source, source, header, ...options});
const createLockedColumn = (source, header, options) =>
  createColumn(source, header, {...options, isLocked: true});
const createConstant = (id, header, defaultValue) =>
  createColumn('constant', header, {id, defaultValue});

// No CRM has a standard field for these.
const CUSTOM_COLUMNS = [
  createLockedColumn('consent', 'Fairjot Consent'),
  createColumn('leadId', 'Fairjot ID'),
];
const DYNAMICS_OPT_OUT_TEXTS = {true: 'Do Not Allow', false: 'Allow'};

/** @type {Record<string, CrmPreset>} */
export const CRM_PRESETS = Object.freeze({
  hubspot: {
    name: 'HubSpot',
    requiredFields: [['firstName', 'lastName', 'email']],
    booleanTexts: {true: 'true', false: 'false'},
    columns: [
      createColumn('salutation', 'Salutation'),
      createLockedColumn('firstName', 'First Name'),
      createLockedColumn('lastName', 'Last Name'),
      createLockedColumn('email', 'Email'),
      createColumn('title', 'Job Title'),
      createColumn('company', 'Company Name'),
      createColumn('phone', 'Phone Number'),
      createColumn('mobile', 'Mobile Phone Number'),
      createColumn('website', 'Website URL'),
      createColumn('street', 'Street Address'),
      createColumn('city', 'City'),
      createColumn('postcode', 'Postal Code'),
      createColumn('country', 'Country/Region'),
      createColumn('owner', 'Contact owner'),
      createColumn('description', 'Message', {maxLength: 65_536}),
      createLockedColumn('emailOptOut', 'Fairjot Email Opt Out'),
      ...CUSTOM_COLUMNS,
    ],
  },
  salesforce: {
    name: 'Salesforce',
    requiredFields: [['lastName'], ['company']],
    booleanTexts: {true: '1', false: '0'},
    columns: [
      createColumn('salutation', 'Salutation'),
      createColumn('firstName', 'First Name', {maxLength: 40}),
      createLockedColumn('lastName', 'Last Name', {maxLength: 80}),
      createColumn('title', 'Title', {maxLength: 128}),
      createLockedColumn('company', 'Company', {maxLength: 255}),
      createColumn('email', 'Email', {maxLength: 80}),
      createColumn('phone', 'Phone', {maxLength: 40}),
      createColumn('mobile', 'Mobile Phone', {maxLength: 40}),
      createColumn('website', 'Website', {maxLength: 255}),
      createColumn('street', 'Street', {maxLength: 255}),
      createColumn('city', 'City', {maxLength: 40}),
      createColumn('postcode', 'Postal Code', {maxLength: 20}),
      createColumn('country', 'Country', {maxLength: 80}),
      createColumn('description', 'Description', {maxLength: 32_000}),
      createColumn('rating', 'Rating'),
      createColumn('owner', 'Record Owner'),
      createConstant('leadSource', 'Lead Source', 'Trade Show'),
      createConstant('campaign', 'Campaign ID', ''),
      createLockedColumn('emailOptOut', 'Email Opt Out'),
      createLockedColumn('phoneOptOut', 'Do Not Call'),
      ...CUSTOM_COLUMNS,
    ],
  },
  dynamics: {
    name: 'Dynamics 365',
    requiredFields: [['lastName']],
    booleanTexts: {true: 'Yes', false: 'No'},
    columns: [
      createLockedColumn('topic', 'Topic', {maxLength: 300}),
      createColumn('salutation', 'Salutation', {maxLength: 100}),
      createColumn('firstName', 'First Name', {maxLength: 50}),
      createLockedColumn('lastName', 'Last Name', {maxLength: 50}),
      createColumn('title', 'Job Title', {maxLength: 100}),
      createColumn('company', 'Company Name', {maxLength: 100}),
      createColumn('email', 'Email', {maxLength: 100}),
      createColumn('phone', 'Business Phone', {maxLength: 50}),
      createColumn('mobile', 'Mobile Phone', {maxLength: 20}),
      createColumn('website', 'Website', {maxLength: 200}),
      createColumn('street', 'Street 1', {maxLength: 250}),
      createColumn('city', 'City', {maxLength: 80}),
      createColumn('postcode', 'ZIP/Postal Code', {maxLength: 20}),
      createColumn('country', 'Country/Region', {maxLength: 80}),
      createColumn('description', 'Description', {maxLength: 2000}),
      createColumn('rating', 'Rating'),
      createColumn('owner', 'Owner'),
      createConstant('leadSource', 'Lead Source', 'Trade Show'),
      createConstant('campaign', 'Source Campaign', ''),
      createLockedColumn('emailOptOut', 'Do not allow Emails', {texts: DYNAMICS_OPT_OUT_TEXTS}),
      createLockedColumn('emailConsent', 'Do not allow Bulk Emails', {
        texts: {true: 'Allow', false: 'Do Not Allow'},
      }),
      createLockedColumn('phoneOptOut', 'Do not allow Phone Calls', {
        texts: DYNAMICS_OPT_OUT_TEXTS,
      }),
      ...CUSTOM_COLUMNS,
    ],
  },
  pipedrive: {
    name: 'Pipedrive',
    requiredFields: [['lastName', 'company']],
    booleanTexts: {true: 'Yes', false: 'No'},
    columns: [
      createLockedColumn('topic', 'Lead - Title', {maxLength: 255}),
      createColumn('owner', 'Lead - Owner'),
      createLockedColumn('name', 'Person - Name', {maxLength: 255}),
      createColumn('title', 'Person - Job title', {maxLength: 255}),
      createColumn('email', 'Person - Email - Work'),
      createColumn('phone', 'Person - Phone - Work'),
      createColumn('mobile', 'Person - Phone - Mobile'),
      createLockedColumn('company', 'Organization - Name', {maxLength: 255}),
      createColumn('address', 'Organization - Address'),
      createColumn('website', 'Organization - Website'),
      createColumn('description', 'Note - Content'),
      createLockedColumn('emailOptOut', 'Person - Marketing status', {
        texts: {true: 'Unsubscribed', false: 'Subscribed'},
      }),
      ...CUSTOM_COLUMNS,
    ],
  },
});
