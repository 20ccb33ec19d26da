const MIN_OFF_CARD_LINE_COUNT = 3;
const MIN_CARD_GLYPH_COUNT = 30;
const MIN_PAGE_LINE_COUNT = 9;
const MAX_CARD_LINE_COUNT = 22;
const MIN_PAGE_BORDER_COUNT = 2;

/** Lists the borders of the image (0 to 3) that an end of `line` runs into. */
function listCutBorders(line, {width, height}) {
  const center = (line.top + line.bottom) / 2;
  const [cos, sin] = [Math.cos(line.angle), Math.sin(line.angle)];
  return [line.left, line.right].flatMap(end => {
    const [x, y] = [end * cos - center * sin, end * sin + center * cos];
    const distances = [x, y, width - x, height - y];
    return [...distances.keys()].filter(
      border => distances[border] < 0.8 * (line.bottom - line.top),
    );
  });
}

function isNearLine(x, y, line) {
  const [cos, sin] = [Math.cos(line.angle), Math.sin(line.angle)];
  const u = x * cos + y * sin;
  const v = y * cos - x * sin - line.slope * (u - (line.left + line.right) / 2);
  // A page continues above and below each line, also where no line was found.
  const margin = 1.3 * (line.bottom - line.top);
  return u >= line.left && u <= line.right && v > line.top - margin && v < line.bottom + margin;
}

/**
 * Detects that the card lies on a printed page, whose lines run out of the image.
 * @returns {((glyph, scale: number) => boolean) | null} Tells whether a glyph of an image
 *   downsampled by `scale` is the card's own. Null when there is no such page.
 */
export function createCardFilter(lines, glyphs, image) {
  const cutLines = lines.filter(line => listCutBorders(line, image).length > 0);
  // The card's outline can miss a part of the card, so it is trusted only in this case.
  const hasOutline = glyphs.filter(glyph => glyph.isOnCard).length >= MIN_CARD_GLYPH_COUNT;
  if (hasOutline && cutLines.filter(line => !line.isOnCard).length >= MIN_OFF_CARD_LINE_COUNT) {
    return glyph => glyph.isOnCard;
  }
  // A tight crop cuts the card's own lines too, but those are few.
  const borders = new Set(cutLines.flatMap(line => listCutBorders(line, image)));
  const isPage =
    cutLines.length >= MIN_PAGE_LINE_COUNT &&
    borders.size >= MIN_PAGE_BORDER_COUNT &&
    lines.length >= MAX_CARD_LINE_COUNT;
  if (!isPage) {
    return null;
  }
  return ({x, y}, scale) => !cutLines.some(line => isNearLine(x * scale, y * scale, line));
}
