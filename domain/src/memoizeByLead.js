/** A lead keeps its identity until it changes, so `getValue` runs once for each state of a lead. */
export function memoizeByLead(getValue) {
  const valuesByLead = new WeakMap();
  return lead => {
    let value = valuesByLead.get(lead);
    if (value === undefined) {
      value = getValue(lead);
      valuesByLead.set(lead, value);
    }
    return value;
  };
}
