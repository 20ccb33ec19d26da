export const FRAME_WIDTH_FRACTION = 0.88;

// In frame widths. The region is taller than it is wide, for a QR code or an upright card.
const CROP_WIDTH = 1.12;
const CROP_HEIGHT = 1.2;

/**
 * Returns the centered region of `photo` around the frame, in fractions of the photo. The camera
 * view scales the photo to cover `viewSize`, so part of the photo lies outside the view.
 */
export function getCardCrop(viewSize, photo) {
  const scale = Math.max(viewSize.width / photo.width, viewSize.height / photo.height);
  const frameWidth = (viewSize.width * FRAME_WIDTH_FRACTION) / scale;
  const width = Math.min(1, (frameWidth * CROP_WIDTH) / photo.width);
  const height = Math.min(1, (frameWidth * CROP_HEIGHT) / photo.height);
  return {x: (1 - width) / 2, y: (1 - height) / 2, width, height};
}
