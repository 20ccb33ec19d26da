/** Wraps grayscale pixels in the simplest file format that Tesseract and ZXing both read. */
export function encodePgm({pixels, width, height}) {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
