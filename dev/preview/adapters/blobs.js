export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

/** Decodes an image with its EXIF orientation applied. */
export async function readBitmap(uri) {
  return createImageBitmap(await readBlob(uri));
}

/** Runs `draw` on a canvas of the given size, and returns the encoded image. */
export async function renderImage({width, height, format}, draw) {
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(width)),
    Math.max(1, Math.round(height)),
  );
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  draw(context, canvas);
  const blob = await canvas.convertToBlob({type: `image/${format}`, quality: 0.9});
  return {uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height};
}

export function fillCanvas(context, color) {
  context.fillStyle = color;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}
