/** Appends " (2)", " (3)" and so on to each name that an earlier one already has. */
export function numberRepeatedNames(names) {
  const uniqueNames = new Set();
  for (const name of names) {
    let uniqueName = name;
    for (let number = 2; uniqueNames.has(uniqueName); number++) {
      uniqueName = `${name} (${number})`;
    }
    uniqueNames.add(uniqueName);
  }
  return [...uniqueNames];
}
