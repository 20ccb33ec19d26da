// Reads stored data as `{field, value}` items, where `value` is a primitive. The oracle uses no
// function of the domain, so that a fault in a rule cannot hide itself.

export const TEXT_FIELDS = ['lastName', 'title', 'company'];

export function includesItem(items, {field, value}) {
  return items.some(item => item.field === field && item.value === value);
}

export function formatFollowUp({nextStep, dueDate, isFollowUpDone}) {
  return nextStep && `${nextStep} by ${dueDate}, ${isFollowUpDone ? 'done' : 'open'}`;
}

/** The actions use one question and one criterion. An empty field has a falsy value. */
export function readFields(lead) {
  return {
    lastName: lead.lastName,
    title: lead.title,
    company: lead.company,
    salutation: lead.salutation,
    academicTitle: lead.academicTitle,
    language: lead.language,
    email: lead.email,
    phone: lead.phone && `${lead.phone} x${lead.phoneExtension}`,
    badgeCode: lead.badgeCode,
    profileUrl: lead.profileUrl,
    favorite: lead.favorite,
    followUp: formatFollowUp(lead),
    answers: lead.answers[0]?.value,
    ratings: lead.ratings[0]?.stars,
  };
}

const RECORD_READERS = {
  followUp: formatFollowUp,
  answers: answer => answer.value,
  ratings: rating => rating.stars,
};

export function readEarlierValue({field: fieldKey, value}) {
  const [field] = fieldKey.split('.');
  return {field, value: value && field in RECORD_READERS ? RECORD_READERS[field](value) : value};
}

export function listCurrentValues(lead) {
  return Object.entries(readFields(lead))
    .filter(([, value]) => value)
    .map(([field, value]) => ({field, value}));
}

export function listFileIds(lead) {
  return [lead.cardImageId, ...lead.attachments.map(({id}) => id)].filter(Boolean);
}

export function listRecords(lead) {
  return [
    ...lead.notes.map(note => ({field: 'note', value: note.text})),
    ...listFileIds(lead).map(id => ({field: 'file', value: id})),
    ...[...lead.sentMails, ...lead.forwards].map(mail => ({field: 'mail', value: mail.id})),
    ...lead.consentWithdrawals.map(withdrawal => ({field: 'withdrawal', value: withdrawal.id})),
  ];
}

/** Returns everything that is current or restorable. */
export function listLeadItems(lead) {
  const earlierValues = lead.earlierValues.map(readEarlierValue);
  return [...listCurrentValues(lead), ...earlierValues, ...listRecords(lead)];
}

export function listConfigurationItems({questions, criteria, events}) {
  return [
    ...questions.map(({text}) => ({field: 'question', value: text})),
    ...criteria.map(({name}) => ({field: 'criterion', value: name})),
    ...events.map(({name}) => ({field: 'name', value: name})),
    ...events.map(({endDate}) => ({field: 'endDate', value: endDate})),
  ];
}
