import {correctPerspective, estimatePerspective} from './correctPerspective.js';
import {detectLines, scoreLines} from './detectLines.js';

const MIN_SCORE_RATIO = 0.7;

/**
 * Finds the text lines, in a corrected copy of `image` if it was taken at a steep angle.
 * @returns {{image, lines}} The lines and the image that their coordinates refer to.
 */
export function analyzeLayout(image) {
  const lines = detectLines(image);
  const perspective = estimatePerspective(image, lines);
  if (!perspective) {
    return {image, lines};
  }
  const correctedImage = correctPerspective(image, perspective);
  const correctedLines = detectLines(correctedImage);
  return scoreLines(correctedLines) > MIN_SCORE_RATIO * scoreLines(lines)
    ? {image: correctedImage, lines: correctedLines}
    : {image, lines};
}
