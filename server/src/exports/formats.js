/** Kept apart from the writers, so that the API process does not load their libraries and fonts. */
export const EXPORT_FORMATS = {
  xls: {
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: {extension: 'csv', mimeType: 'text/csv'},
  crm: {extension: 'csv', mimeType: 'text/csv'},
  vcf: {extension: 'vcf', mimeType: 'text/vcard'},
  pdf: {extension: 'pdf', mimeType: 'application/pdf'},
  summary: {extension: 'pdf', mimeType: 'application/pdf'},
  zip: {extension: 'zip', mimeType: 'application/zip'},
  contactArchive: {extension: 'zip', mimeType: 'application/zip'},
  leadRecord: {extension: 'pdf', mimeType: 'application/pdf'},
};
