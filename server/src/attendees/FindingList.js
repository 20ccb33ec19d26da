const MAX_ROW_NUMBER_COUNT = 20;
const MAX_EXAMPLE_LENGTH = 60;

/** Counts rows by `code` and `field`, and keeps the first row numbers and one example of each. */
export class FindingList {
  #findingsByKey = new Map();

  add(rowNumber, {code, field = null, text = null}) {
    const key = `${code} ${field}`;
    if (!this.#findingsByKey.has(key)) {
      const example = text?.slice(0, MAX_EXAMPLE_LENGTH) ?? null;
      this.#findingsByKey.set(key, {code, field, example, rowCount: 0, rowNumbers: []});
    }
    const finding = this.#findingsByKey.get(key);
    finding.rowCount += 1;
    if (finding.rowNumbers.length < MAX_ROW_NUMBER_COUNT) {
      finding.rowNumbers.push(rowNumber);
    }
  }

  toArray() {
    return [...this.#findingsByKey.values()];
  }
}
