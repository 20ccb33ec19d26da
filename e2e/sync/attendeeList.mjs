// The visitor list of each random scenario. It has the badge codes of the odd journal numbers.
const ATTENDEE_COUNT = 50;

export const getBadgeCode = number => `BADGE${1000 + number}`;

export const ATTENDEES = Array.from({length: ATTENDEE_COUNT}, (_, index) => ({
  badgeCode: getBadgeCode(2 * index + 1),
  lastName: `Listed name ${index}`,
  title: `Listed title ${index}`,
}));

export function createAttendeeCsv() {
  const rows = ATTENDEES.map(({badgeCode, lastName, title}) => `${badgeCode},${lastName},${title}`);
  return ['Badge code,Last name,Job title', ...rows].join('\n');
}
