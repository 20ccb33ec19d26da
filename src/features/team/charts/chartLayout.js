const STEP_FACTORS = [1, 2, 2.5, 5, 10];
// The average glyph width of the chart font, in em. SVG text cannot be measured before it is drawn.
const GLYPH_WIDTH_EM = 0.6;
const LABEL_GAP = 4;

export const CHART_FONT_SIZE = 12;

/** Returns evenly spaced round integers from 0 to at least `maxValue`, in at most `stepCount` steps. */
export function createTicks(maxValue, stepCount) {
  const minStep = Math.max(maxValue / stepCount, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_FACTORS.map(factor => factor * magnitude).find(
    candidate => Number.isInteger(candidate) && candidate >= minStep,
  );
  const tickCount = Math.max(Math.ceil(maxValue / step), 1) + 1;
  return Array.from({length: tickCount}, (_, index) => index * step);
}

export function estimateTextWidth(text) {
  return text.length * CHART_FONT_SIZE * GLYPH_WIDTH_EM;
}

function checkOverlap(first, second) {
  const minDistance = (estimateTextWidth(first.text) + estimateTextWidth(second.text)) / 2;
  return (
    Math.abs(first.x - second.x) < minDistance + LABEL_GAP &&
    Math.abs(first.y - second.y) < CHART_FONT_SIZE
  );
}

/**
 * Moves centered labels `{text, x, y}` inside 0 to `width`, and drops each one that overlaps an
 * earlier one. So `labels` must be ordered by descending priority.
 */
export function arrangeLabels(labels, width) {
  const visibleLabels = [];
  for (const label of labels) {
    const halfWidth = estimateTextWidth(label.text) / 2;
    const movedLabel = {...label, x: Math.min(Math.max(label.x, halfWidth), width - halfWidth)};
    if (!visibleLabels.some(other => checkOverlap(movedLabel, other))) {
      visibleLabels.push(movedLabel);
    }
  }
  return visibleLabels;
}
