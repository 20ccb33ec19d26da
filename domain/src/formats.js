const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE = /^\d{4}-\d{2}-\d{2}$/;
const TIMESTAMP = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

/** Accepts lowercase only, so that an id has one spelling in the database and in documents. */
export function isUuid(value) {
  return typeof value === 'string' && UUID.test(value);
}

/** Accepts an existing calendar day as `YYYY-MM-DD`. */
export function isDate(value) {
  return typeof value === 'string' && DATE.test(value) && isTimestamp(`${value}T00:00:00.000Z`);
}

/** Accepts the output of `Date#toISOString`, which sorts correctly as a string. */
export function isTimestamp(value) {
  return typeof value === 'string' && TIMESTAMP.test(value) && new Date(value).toJSON() === value;
}

export function isIntegerBetween(value, minimum, maximum) {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}
