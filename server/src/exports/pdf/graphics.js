import sharp from 'sharp';
import {CONTENT_WIDTH, PAGE} from './createTheme.js';
import {getLineHeight} from './text.js';

// 216 pixels per inch, which keeps a card's small print legible on paper.
const PIXELS_PER_POINT = 3;
const STAR_PATH = 'M12 1.5l3.2 6.7 7.3 1-5.3 5.1 1.3 7.3L12 18.1l-6.5 3.5 1.3-7.3L1.5 9.2l7.3-1z';
const STAR_PATH_SIZE = 24;
const LOGO_BOX = {width: 110, height: 44};
const LOGO_PADDING = 10;

// No image is processed twice, so libvips' cache would only hold memory.
sharp.cache(false);

/**
 * Returns the image as a JPEG on white, with the size in points at which it fits `box`. An image
 * that is not uploaded yet, or whose file is missing, has no `data`.
 */
export async function loadImage(readMedia, mediaId, box, {quality = 72} = {}) {
  const media = await readMedia(mediaId);
  if (!media) {
    return {data: null, width: box.width, height: Math.min(box.height, 44)};
  }
  const {data, info} = await sharp(media.content)
    .autoOrient()
    .resize(Math.round(box.width * PIXELS_PER_POINT), Math.round(box.height * PIXELS_PER_POINT), {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality})
    .toBuffer({resolveWithObject: true});
  const scale = Math.min(box.width / info.width, box.height / info.height);
  return {data, width: info.width * scale, height: info.height * scale};
}

export function drawImage(writer, {data, width, height}, x, y) {
  const {document, colors, styles, labels} = writer;
  if (data) {
    document.save().roundedRect(x, y, width, height, 4).clip();
    document.image(data, x, y, {width, height}).restore();
  } else {
    const position = {x: x + width / 2, y: y + height / 2 - 6, align: 'center'};
    writer.drawLine(labels.imageMissing, styles.caption, position);
  }
  document.roundedRect(x, y, width, height, 4).lineWidth(0.5).stroke(colors.border);
}

/** Draws `image` at the cursor, calls `writeText`, and leaves the cursor below both. */
export function writeBesideImage(writer, image, x, writeText) {
  const imagePage = writer.document.page;
  const imageBottom = writer.y + 2 + image.height;
  drawImage(writer, image, x, writer.y + 2);
  writeText();
  writer.y = (writer.document.page === imagePage ? Math.max(writer.y, imageBottom) : writer.y) + 4;
}

export function drawStar({document}, x, y, size, color) {
  document
    .save()
    .translate(x, y)
    .scale(size / STAR_PATH_SIZE);
  document.path(STAR_PATH).fill(color).restore();
}

/** Fills the top of the first page with the team's color, its logo and the document's title. */
export async function writeBanner(writer, {label, title, subtitle, logoId}, readMedia) {
  const {document, colors, styles} = writer;
  const logo = logoId ? await loadImage(readMedia, logoId, LOGO_BOX, {quality: 98}) : null;
  const textWidth = CONTENT_WIDTH - (logo?.data ? logo.width + 2 * LOGO_PADDING + 20 : 0);
  const lines = [
    [label, styles.bannerLabel],
    [title, styles.bannerTitle],
    [subtitle, styles.bannerText],
  ].flatMap(([text, style]) => writer.wrapText(text, style, textWidth).map(line => [line, style]));
  const textHeight = lines.reduce((sum, [, style]) => sum + getLineHeight(style), 0);
  const height = textHeight + 72;

  document.rect(0, 0, PAGE.width, height).fill(colors.primary);
  writer.y = 38;
  for (const [line, style] of lines) {
    writer.drawLine(line, style);
    writer.y += getLineHeight(style);
  }
  if (logo?.data) {
    // The white tile keeps a logo visible that has the team's color itself.
    const tileWidth = logo.width + 2 * LOGO_PADDING;
    const tileHeight = logo.height + 2 * LOGO_PADDING;
    const x = PAGE.right - tileWidth;
    const y = (height - tileHeight) / 2;
    document.roundedRect(x, y, tileWidth, tileHeight, 8).fill(colors.paper);
    document.image(logo.data, x + LOGO_PADDING, y + LOGO_PADDING, {width: logo.width});
  }
  writer.y = height + 24;
}
