// Hermes cannot list the time zones, so these cover the main trade fair locations.
const COMMON_TIME_ZONES = [
  'America/Los_Angeles',
  'America/Denver',
  'America/Chicago',
  'America/Mexico_City',
  'America/New_York',
  'America/Sao_Paulo',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Athens',
  'Africa/Johannesburg',
  'Europe/Istanbul',
  'Asia/Dubai',
  'Asia/Kolkata',
  'Asia/Bangkok',
  'Asia/Singapore',
  'Asia/Shanghai',
  'Asia/Tokyo',
  'Australia/Sydney',
];

/** Returns select options, with `preferredTimeZones` first. */
export function listTimeZoneOptions(preferredTimeZones) {
  return [...new Set([...preferredTimeZones, ...COMMON_TIME_ZONES])].map(value => ({
    value,
    label: value.replace(/_/g, ' '),
  }));
}
