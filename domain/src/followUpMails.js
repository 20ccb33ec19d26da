/** Assignments within this time after the first one share a mail. */
export const ASSIGNMENT_MAIL_DELAY_MINUTES = 10;
export const MORNING_MAIL_HOUR = 7;

/** Returns the time zone of most of the team's events, which stands for where its members work. */
export function getHomeTimeZone(events) {
  const countsByTimeZone = new Map();
  for (const {timeZone} of events) {
    countsByTimeZone.set(timeZone, (countsByTimeZone.get(timeZone) ?? 0) + 1);
  }
  // The alphabetical order decides a tie, so that the app and the server agree.
  const [timeZone = 'UTC'] = [...countsByTimeZone.keys()]
    .sort()
    .sort((first, second) => countsByTimeZone.get(second) - countsByTimeZone.get(first));
  return timeZone;
}
