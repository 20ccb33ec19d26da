// Filters on grayscale images: {pixels: Uint8Array, width, height}.

export function createImage(width, height) {
  return {pixels: new Uint8Array(width * height), width, height};
}

/** Shrinks `image` by the integer `factor`, averaging each block. */
export function downsampleImage({pixels, width, height}, factor) {
  const output = createImage(Math.floor(width / factor), Math.floor(height / factor));
  for (let y = 0; y < output.height; y++) {
    for (let x = 0; x < output.width; x++) {
      let sum = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = row * width + x * factor;
        for (let index = start; index < start + factor; index++) {
          sum += pixels[index];
        }
      }
      output.pixels[y * output.width + x] = sum / (factor * factor) + 0.5;
    }
  }
  return output;
}

/** Median of the square window around each pixel, by Huang's sliding histogram. */
export function applyMedianFilter({pixels, width, height}, radius) {
  const output = createImage(width, height);
  const histogram = new Int32Array(256);
  for (let y = 0; y < height; y++) {
    const start = Math.max(0, y - radius) * width;
    const end = Math.min(height, y + radius + 1) * width;
    let median = 0;
    let belowCount = 0;
    let totalCount = 0;
    histogram.fill(0);
    for (let x = -radius; x < width; x++) {
      for (let index = start + x + radius; x + radius < width && index < end; index += width) {
        histogram[pixels[index]]++;
        totalCount++;
        belowCount += Number(pixels[index] < median);
      }
      for (let index = start + x - radius - 1; x > radius && index < end; index += width) {
        histogram[pixels[index]]--;
        totalCount--;
        belowCount -= Number(pixels[index] < median);
      }
      if (x < 0) {
        continue;
      }
      while (belowCount > totalCount / 2) {
        belowCount -= histogram[--median];
      }
      while (belowCount + histogram[median] <= totalCount / 2) {
        belowCount += histogram[median++];
      }
      output.pixels[y * width + x] = median;
    }
  }
  return output;
}

/** Maximum of each row's sliding window (van Herk's algorithm), returned transposed. */
function dilateRowsAndTranspose({pixels, width, height}, radius) {
  const output = createImage(height, width);
  const windowSize = 2 * radius + 1;
  const length = Math.ceil((width + 2 * radius) / windowSize) * windowSize;
  const row = new Uint8Array(length);
  const prefixMax = new Uint8Array(length);
  const suffixMax = new Uint8Array(length);
  for (let y = 0; y < height; y++) {
    row.set(pixels.subarray(y * width, (y + 1) * width), radius);
    for (let start = 0; start < length; start += windowSize) {
      let prefix = 0;
      let suffix = 0;
      for (let left = start, right = start + windowSize - 1; right >= start; left++, right--) {
        prefixMax[left] = prefix = Math.max(prefix, row[left]);
        suffixMax[right] = suffix = Math.max(suffix, row[right]);
      }
    }
    for (let x = 0; x < width; x++) {
      output.pixels[x * height + y] = Math.max(suffixMax[x], prefixMax[x + 2 * radius]);
    }
  }
  return output;
}

/** Maximum of the rectangular window around each pixel. */
export function dilateImage(image, radiusX, radiusY = radiusX) {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(image, radiusX), radiusY);
}

function invertImage({pixels, width, height}) {
  const output = createImage(width, height);
  for (let index = 0; index < pixels.length; index++) {
    output.pixels[index] = 255 - pixels[index];
  }
  return output;
}

/** Morphological closing: removes dark details that are smaller than the window. */
export function closeImage(image, radius) {
  return invertImage(dilateImage(invertImage(dilateImage(image, radius)), radius));
}

/** Bilinear sample at (x, y); coordinates outside the image take the nearest edge. */
function samplePixel({pixels, width, height}, x, y) {
  const clampedX = Math.max(0, Math.min(width - 1.001, x));
  const clampedY = Math.max(0, Math.min(height - 1.001, y));
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const weightX = clampedX - column;
  const index = row * width + column;
  const upper = pixels[index] + (pixels[index + 1] - pixels[index]) * weightX;
  const lower =
    pixels[index + width] + (pixels[index + width + 1] - pixels[index + width]) * weightX;
  return upper + (lower - upper) * (clampedY - row);
}

/** Returns a function that samples `image` in the frame whose x axis points along `angle`. */
export function createRotatedSampler(image, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (u, v) => samplePixel(image, u * cos - v * sin, u * sin + v * cos);
}

/** Unsharp mask: adds `amount` times the difference from the mean of four pixels at `radius`. */
export function sharpenImage(image, radius, amount) {
  const {pixels, width, height} = image;
  const sharpened = new Uint8ClampedArray(pixels);
  for (let y = radius; y < height - radius; y++) {
    for (let index = y * width + radius; index < (y + 1) * width - radius; index++) {
      const horizontal = pixels[index - radius] + pixels[index + radius];
      const vertical = pixels[index - radius * width] + pixels[index + radius * width];
      sharpened[index] = pixels[index] + amount * (pixels[index] - (horizontal + vertical) / 4);
    }
  }
  return {pixels: new Uint8Array(sharpened.buffer), width, height};
}
