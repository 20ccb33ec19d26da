const DAY_MS = 24 * 60 * 60 * 1000;

// An older phone lacks renamed zones such as Europe/Kyiv, and then uses its own zone.
function createDateFormat(timeZone) {
  const options = {year: 'numeric', month: '2-digit', day: '2-digit'};
  try {
    return new Intl.DateTimeFormat('en-US', {...options, timeZone});
  } catch {
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/** Returns a function that gives the calendar day (`YYYY-MM-DD`) of an instant in `timeZone`. */
export function createDayFormatter(timeZone) {
  const formatter = createDateFormat(timeZone);
  // Formatting is slow, and every UTC offset is a multiple of 15 minutes.
  const slotMs = 15 * 60 * 1000;
  const daysBySlot = new Map();
  return instant => {
    const slot = Math.floor(new Date(instant).getTime() / slotMs);
    if (!daysBySlot.has(slot)) {
      const [month, day, year] = formatter.format(slot * slotMs).match(/\d+/g);
      daysBySlot.set(slot, `${year}-${month}-${day}`);
    }
    return daysBySlot.get(slot);
  };
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns 0 for the same day, and a negative count when `toDate` is the earlier one. */
export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}
