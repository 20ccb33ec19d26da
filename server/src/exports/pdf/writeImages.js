import {CONTENT_WIDTH, PAGE} from './createTheme.js';
import {drawImage, loadImage} from './graphics.js';
import {formatAuthor} from './leadSections.js';
import {COLUMN_GAP} from './PageWriter.js';

const CAPTION_HEIGHT = 22;

/**
 * Writes the attachments' images in rows, and yields the document's bytes after each row.
 * @param {{columnCount: number, maxHeight: number, quality?: number}} layout
 */
export async function* writeImages(writer, {heading, attachments, layout}, formatter, readMedia) {
  const {columnCount, maxHeight, quality} = layout;
  const width = (CONTENT_WIDTH - (columnCount - 1) * COLUMN_GAP) / columnCount;
  for (let index = 0; index < attachments.length; index += columnCount) {
    const rowAttachments = attachments.slice(index, index + columnCount);
    const images = await Promise.all(
      rowAttachments.map(({id}) => loadImage(readMedia, id, {width, height: maxHeight}, {quality})),
    );
    const height = Math.max(...images.map(image => image.height)) + CAPTION_HEIGHT;
    if (index === 0) {
      writer.writeHeading(heading, height);
    }
    writer.reserveHeight(height);
    rowAttachments.forEach(({createdBy, createdAt}, columnIndex) => {
      const image = images[columnIndex];
      const x = PAGE.left + columnIndex * (width + COLUMN_GAP);
      drawImage(writer, image, x, writer.y + 2);
      const caption = formatAuthor(formatter, createdBy, createdAt);
      writer.drawLine(caption, writer.styles.caption, {x, y: writer.y + image.height + 5, width});
    });
    writer.y += height;
    yield writer.takeBytes();
  }
}
