import {joinNonEmpty} from '../createFormatter.js';

/**
 * Returns the columns of each purpose that the team has or a lead's signature showed.
 * @param builders the column factories of `createColumns`
 */
export function createPurposeColumns({team, leads}, formatter, builders) {
  const {createColumn, createOptionalColumn, createTimeColumn} = builders;
  const {labels, getConsent} = formatter;
  const readings = leads.flatMap(lead => getConsent(lead).purposes);
  const purposes = [...team.consentPurposes, ...readings];
  const purposesById = new Map(purposes.map(purpose => [purpose.id, purpose]));

  function createColumnsOfPurpose(purpose) {
    const header = `${labels.consent}: ${formatter.getPurposeLabel(purpose)}`;
    const getReading = lead => getConsent(lead).purposes.find(({id}) => id === purpose.id);
    const getStatus = lead => labels.purposeStatuses[getReading(lead)?.status ?? 'notAsked'];
    const createReadingTimeColumn = (label, property) =>
      createTimeColumn(`${header}, ${label}`, lead => [getReading(lead)?.[property]]);
    return [
      createColumn(header, getStatus, {width: 22}),
      purpose.channel === 'email' && createReadingTimeColumn(labels.confirmed, 'confirmedAt'),
      createReadingTimeColumn(labels.withdrawn, 'withdrawnAt'),
    ];
  }

  function formatSignedPurposes(lead) {
    const formatSignature = signature => {
      const text = formatter.formatShownPurposes(signature);
      return text && `${formatter.formatTime(signature.signedAt)}\n${text}`;
    };
    return joinNonEmpty(getConsent(lead).signatures.map(formatSignature), '\n\n');
  }

  const getWithdrawalTime = lead => getConsent(lead).withdrawnAt;
  return [
    ...[...purposesById.values()].flatMap(createColumnsOfPurpose),
    ...createOptionalColumn(labels.signedPurposes, formatSignedPurposes, {width: 50}),
    leads.some(getWithdrawalTime) &&
      createTimeColumn(labels.consentWithdrawn, lead => [getWithdrawalTime(lead)]),
  ].filter(Boolean);
}
