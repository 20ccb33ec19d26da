// The app, mails, pages and PDFs all show a logo on white.
import {getContrastRatio} from '@fairjot/domain';
import sharp from 'sharp';

const PLATE_COLOR = '#12131C';
const SAMPLE_DIMENSION = 128;
const MIN_OPAQUE_ALPHA = 128;
const MIN_VISIBLE_CONTRAST = 1.3;
// White lettering beside a colored mark counts as light.
const MIN_LIGHT_OUTLINE_FRACTION = 0.4;
const MARGIN_FRACTION = 0.2;

/** Looks only at the outline, since white inside a colored shape is visible on any background. */
async function isLightLogo(content) {
  const {data, info} = await sharp(content)
    .resize(SAMPLE_DIMENSION, SAMPLE_DIMENSION, {fit: 'inside', kernel: 'nearest'})
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  const isTransparent = index => data[4 * index + 3] < MIN_OPAQUE_ALPHA;
  const isLight = index =>
    getContrastRatio(`#${data.toString('hex', 4 * index, 4 * index + 3)}`, '#FFFFFF') <
    MIN_VISIBLE_CONTRAST;
  const isOutline = index =>
    !isTransparent(index) &&
    [index - 1, index + 1, index - info.width, index + info.width].some(isTransparent);
  const outline = Array.from({length: info.width * info.height}, (_, index) => index).filter(
    isOutline,
  );
  return outline.filter(isLight).length > MIN_LIGHT_OUTLINE_FRACTION * outline.length;
}

/** Returns the PNG `content` on a dark plate if it would vanish on white, and otherwise as it is. */
export async function addPlateToLightLogo(content) {
  if (!(await isLightLogo(content))) {
    return content;
  }
  const {width, height} = await sharp(content).metadata();
  const margin = Math.ceil(MARGIN_FRACTION * Math.min(width, height));
  return sharp(content)
    .flatten({background: PLATE_COLOR})
    .extend({top: margin, right: margin, bottom: margin, left: margin, background: PLATE_COLOR})
    .png()
    .toBuffer();
}
