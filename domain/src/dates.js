const DAY_MS = 24 * 60 * 60 * 1000;
// Every UTC offset is a multiple of 15 minutes.
const SLOT_MS = 15 * 60 * 1000;

// An older phone lacks renamed zones such as Europe/Kyiv, and then uses its own zone.
function createDateFormat(timeZone, options) {
  try {
    return new Intl.DateTimeFormat('en-US', {...options, timeZone});
  } catch {
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/** Formatting is slow, so `formatTime` runs once for all instants of a slot. */
function memoizeBySlot(formatTime) {
  const resultsBySlot = new Map();
  return instant => {
    const slot = Math.floor(new Date(instant).getTime() / SLOT_MS);
    if (!resultsBySlot.has(slot)) {
      resultsBySlot.set(slot, formatTime(slot * SLOT_MS));
    }
    return resultsBySlot.get(slot);
  };
}

/** Returns a function that gives the calendar day (`YYYY-MM-DD`) of an instant in `timeZone`. */
export function createDayFormatter(timeZone) {
  const formatter = createDateFormat(timeZone, {year: 'numeric', month: '2-digit', day: '2-digit'});
  return memoizeBySlot(time => {
    const [month, day, year] = formatter.format(time).match(/\d+/g);
    return `${year}-${month}-${day}`;
  });
}

/** Returns a function that gives the hour (0 to 23) of an instant in `timeZone`. */
export function createHourFormatter(timeZone) {
  const formatter = createDateFormat(timeZone, {hour: 'numeric', hour12: false});
  // Some engines write midnight as 24.
  return memoizeBySlot(time => parseInt(formatter.format(time), 10) % 24);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for the same day, and a negative count when `toDate` is the earlier one. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
