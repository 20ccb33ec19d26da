import {CARD_ASPECT_RATIO} from '../../design-system';

const FRAME_WIDTH_FRACTION = 0.88;
// Leaves the top of the view to the header, and its bottom to the hint and the shutter.
const FRAME_HEIGHT_FRACTION = 0.4;
// A view that leaves this much above and below the frame allows a taller one.
const CONTROLS_HEIGHT = 200;

// In frame widths. The margin keeps a card or badge whole that overlaps the frame.
const CROP_WIDTH = 1.12;
const CROP_HEIGHT = 1.2;

/** The frame is as wide as a card needs. It is square where it fits, for an upright badge. */
export function getFrameSize(viewSize) {
  const cardHeight = viewSize.height * FRAME_HEIGHT_FRACTION;
  const width = Math.min(viewSize.width * FRAME_WIDTH_FRACTION, cardHeight * CARD_ASPECT_RATIO);
  const maxHeight = Math.max(cardHeight, viewSize.height - 2 * CONTROLS_HEIGHT);
  return {width, height: Math.min(width, maxHeight)};
}

/**
 * Returns the centered region of `photo` around the frame, in fractions of the photo. The camera
 * view scales the photo to cover `viewSize`, so part of the photo lies outside the view.
 */
export function getCardCrop(viewSize, photo) {
  const scale = Math.max(viewSize.width / photo.width, viewSize.height / photo.height);
  const frameWidth = getFrameSize(viewSize).width / scale;
  const width = (frameWidth * CROP_WIDTH) / photo.width;
  const height = (frameWidth * CROP_HEIGHT) / photo.height;
  return {x: (1 - width) / 2, y: (1 - height) / 2, width, height};
}
