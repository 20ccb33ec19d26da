// An export holds its leads and its table in the memory of a process that all teams share.
export const MAX_LEAD_BYTES = 128 * 1024 * 1024;
export const MAX_CELL_COUNT = 2_000_000;
