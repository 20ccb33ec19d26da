// Durations are too noisy to test, so this counts the worst-case steps of the two built-ins that
// can take more than linear time on text: Unicode normalization and regular expressions.
import {analyse} from 'scslre';

const {normalize} = String.prototype;
const {exec} = RegExp.prototype;
const exponentsByPattern = new Map();

/** 1 for a linear expression, 2 for a polynomial one, and Infinity for an exponential one. */
function getGrowthExponent({source, flags}) {
  const pattern = `/${source}/${flags}`;
  if (!exponentsByPattern.has(pattern)) {
    const {reports} = analyse({source, flags});
    const isExponential = reports.some(report => report.exponential);
    exponentsByPattern.set(pattern, isExponential ? Infinity : Math.min(reports.length, 1) + 1);
  }
  return exponentsByPattern.get(pattern);
}

function getLongestMarkRunLength(text) {
  return (text.match(/\p{M}+/gu) ?? []).reduce((longest, run) => Math.max(longest, run.length), 0);
}

function recordCalls(action) {
  const normalizedTexts = [];
  const maxLengthsByExpression = new Map();
  // `replace`, `split`, `match` and `test` all call `exec`.
  RegExp.prototype.exec = function (text) {
    maxLengthsByExpression.set(this, Math.max(text.length, maxLengthsByExpression.get(this) ?? 0));
    return exec.call(this, text);
  };
  String.prototype.normalize = function (form) {
    normalizedTexts.push(String(this));
    return normalize.call(this, form);
  };
  try {
    action();
  } finally {
    RegExp.prototype.exec = exec;
    String.prototype.normalize = normalize;
  }
  return {normalizedTexts, maxLengthsByExpression};
}

/** Runs `action`, and lists its super-linear calls as `{name, stepCount}`. */
export function listSuperLinearWork(action) {
  const {normalizedTexts, maxLengthsByExpression} = recordCalls(action);
  const normalizations = normalizedTexts.map(text => ({
    name: 'normalize',
    stepCount: getLongestMarkRunLength(text) ** 2,
  }));
  const matches = [...maxLengthsByExpression]
    .filter(([expression]) => getGrowthExponent(expression) > 1)
    .map(([expression, length]) => ({
      name: String(expression),
      stepCount: length ** getGrowthExponent(expression),
    }));
  return [...normalizations, ...matches];
}
