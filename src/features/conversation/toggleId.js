/** Returns `ids` without `id` if it holds it, and otherwise with it. */
export function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];
}
