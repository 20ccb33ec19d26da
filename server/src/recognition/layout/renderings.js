/**
 * The ways to crop a line. Tesseract's errors change with small changes to its input, so each
 * reading of a line gets another one.
 *
 * - textHeight: pixels from the baseline to the ascenders.
 * - heightFactor: above 1 includes capitals and flourishes that rise above the detected line.
 * - stretch: horizontal scale factor.
 * - backgroundRadius: in text heights. Small removes patterns; large keeps blurred strokes.
 * - noiseFactor: ink below this multiple of the noise level becomes white.
 * - sharpening: amount of the unsharp mask.
 * - gamma: below 1 thickens strokes and dots.
 */
const STANDARD = {
  textHeight: 28,
  heightFactor: 1,
  stretch: 1,
  backgroundRadius: 0.5,
  noiseFactor: 0.6,
  sharpening: 1.2,
  gamma: 0.8,
  paddingX: 6,
  paddingY: 3,
};
const UNSHARPENED = {...STANDARD, backgroundRadius: 0.4, noiseFactor: 0.8, sharpening: 0};

export const RENDERINGS = {
  standard: STANDARD,
  denoised: {
    ...STANDARD,
    textHeight: 30,
    backgroundRadius: 0.27,
    noiseFactor: 1.3,
    sharpening: 0.4,
    gamma: 0.85,
    paddingX: 8,
    paddingY: 5,
  },
  unsharpened: {...UNSHARPENED, stretch: 1.1, paddingY: 2},
  thickened: {...UNSHARPENED, gamma: 0.55, paddingX: 12, paddingY: 7},
  enlarged: {
    ...STANDARD,
    textHeight: 42,
    heightFactor: 1.25,
    stretch: 1.2,
    paddingX: 12,
    paddingY: 7,
  },
};
