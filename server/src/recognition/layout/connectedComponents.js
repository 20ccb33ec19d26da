/** Lists the horizontal runs of equal, non-zero values in `mask`, row by row. */
function listRuns({pixels, width, height}) {
  const runs = [];
  for (let y = 0; y < height; y++) {
    const offset = y * width;
    for (let x = 0; x < width; x++) {
      const value = pixels[offset + x];
      if (value === 0) {
        continue;
      }
      const start = x;
      while (x + 1 < width && pixels[offset + x + 1] === value) {
        x++;
      }
      runs.push({y, start, end: x + 1, value});
    }
  }
  return runs;
}

/**
 * Groups the 8-connected pixels of equal, non-zero value in `mask`.
 * @returns {{value, runs, area, left, right, top, bottom}[]} `right` and `bottom` are exclusive.
 */
export function findConnectedComponents(mask) {
  const runs = listRuns(mask);
  const parents = Int32Array.from(runs, (run, index) => index);
  const findRoot = index => {
    let root = index;
    while (parents[root] !== root) {
      root = parents[root] = parents[parents[root]];
    }
    return root;
  };

  let firstCandidate = 0;
  runs.forEach((run, index) => {
    const isPassed = other => other.y < run.y - 1 || (other.y < run.y && other.end < run.start);
    while (isPassed(runs[firstCandidate])) {
      firstCandidate++;
    }
    for (let above = firstCandidate; runs[above].y < run.y; above++) {
      if (runs[above].start > run.end) {
        break;
      }
      if (runs[above].value === run.value) {
        parents[findRoot(above)] = findRoot(index);
      }
    }
  });

  const componentsByRoot = new Map();
  runs.forEach((run, index) => {
    const root = findRoot(index);
    if (!componentsByRoot.has(root)) {
      const {value, start: left, end: right, y: top} = run;
      componentsByRoot.set(root, {value, runs: [], area: 0, left, right, top, bottom: top});
    }
    const component = componentsByRoot.get(root);
    component.runs.push(run);
    component.area += run.end - run.start;
    component.left = Math.min(component.left, run.start);
    component.right = Math.max(component.right, run.end);
    component.bottom = run.y + 1;
  });
  return [...componentsByRoot.values()];
}
