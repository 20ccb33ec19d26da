import {fillCanvas, readBitmap, renderImage} from './blobs';

const WHOLE_IMAGE = {x: 0, y: 0, width: 1, height: 1};

export const images = {
  async resizeImage(uri, {maxDimension, format = 'jpeg', getCrop}) {
    const bitmap = await readBitmap(uri);
    const {x, y, width, height} = getCrop?.(bitmap) ?? WHOLE_IMAGE;
    const sourceWidth = width * bitmap.width;
    const sourceHeight = height * bitmap.height;
    const sourceBox = [x * bitmap.width, y * bitmap.height, sourceWidth, sourceHeight];
    const scale = Math.min(1, maxDimension / Math.max(sourceWidth, sourceHeight));

    return renderImage(
      {width: sourceWidth * scale, height: sourceHeight * scale, format},
      (context, canvas) => {
        if (format === 'jpeg') {
          fillCanvas(context, 'white');
        }
        context.drawImage(bitmap, ...sourceBox, 0, 0, canvas.width, canvas.height);
      },
    );
  },
};
