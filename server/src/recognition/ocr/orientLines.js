import {flipLine} from '../layout/fitLine.js';
import {getSum} from '../statistics.js';
import {foldText} from '../text.js';
import {getConfidence} from './mergeReadings.js';

const SAMPLE_SIZE = 2;
const MAX_SAMPLE_SIZE = 6;
const UPRIGHT_CONFIDENCE = 75;
const DECISIVE_RATIO = 3;
// The legibility of ten characters at a confidence of 70. Card edges and patterns stay below it.
const DECISIVE_LEGIBILITY = 10 * 70 ** 2;

const getLegibility = readings =>
  getSum(readings.flat().map(word => foldText(word.text).length * word.confidence ** 2));

/**
 * Reads a few of `lines` both ways up with `readFirst`.
 * @returns {Promise<{lines, readings}>} All lines the right way up, and the sample's readings.
 */
export async function orientLines(lines, readFirst) {
  const [upright, flipped] = [[], []];
  while (upright.length < Math.min(lines.length, MAX_SAMPLE_SIZE)) {
    const sample = lines.slice(upright.length, upright.length + SAMPLE_SIZE);
    upright.push(...(await Promise.all(sample.map(readFirst))));
    if (getConfidence(upright.flat()) >= UPRIGHT_CONFIDENCE) {
      return {lines, readings: upright};
    }
    flipped.push(...(await Promise.all(sample.map(flipLine).map(readFirst))));
    const legibilities = [upright, flipped].map(getLegibility);
    const [lower, higher] = [Math.min(...legibilities), Math.max(...legibilities)];
    if (higher > DECISIVE_RATIO * lower && higher > DECISIVE_LEGIBILITY) {
      break;
    }
  }
  return getLegibility(flipped) > getLegibility(upright)
    ? {lines: lines.map(flipLine), readings: flipped}
    : {lines, readings: upright};
}
