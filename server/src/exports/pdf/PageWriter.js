import PDFDocument from 'pdfkit';
import {CONTENT_WIDTH, createTheme, PAGE} from './createTheme.js';
import {drawText, getLineHeight, measureText, truncateText, wrapText} from './text.js';

export const LABEL_WIDTH = 160;
export const COLUMN_GAP = 14;
const ROW_GAP = 2.5;
const FOOTER_Y = 802;

/** A PDF document with a vertical cursor, `y`, that continues on a new page when one is full. */
export class PageWriter {
  y = PAGE.top;
  /** Repeated at the top of each new page, so that a page shows whose data it continues. */
  continuationTitle = null;
  #pageCount = 0;

  constructor({title, footerText, team, language, labels}) {
    const {colors, styles} = createTheme(team.primaryColor);
    Object.assign(this, {colors, styles, footerText, labels});
    this.document = new PDFDocument({
      size: 'A4',
      margin: 0,
      autoFirstPage: false,
      fontLayoutCache: false,
      font: null,
      lang: language,
      displayTitle: true,
      info: {Title: title, Author: team.name, Creator: 'Fairjot'},
    });
    this.addPage();
  }

  addPage() {
    const {caption} = this.styles;
    this.#pageCount++;
    this.document.addPage();
    this.document.rect(0, 0, PAGE.width, 6).fill(this.colors.primary);
    this.drawLine(this.footerText, caption, {y: FOOTER_Y, width: CONTENT_WIDTH - 60});
    const pageLabel = this.labels.page(this.#pageCount);
    this.drawLine(pageLabel, caption, {x: PAGE.right, y: FOOTER_Y, align: 'right'});
    this.y = PAGE.top;
    if (this.continuationTitle) {
      const title = this.labels.continued(this.continuationTitle);
      this.drawLine(title, caption, {y: PAGE.top - 22, width: CONTENT_WIDTH});
    }
  }

  /** Starts a new page unless `height` fits below the cursor. */
  reserveHeight(height) {
    if (this.y + height > PAGE.bottom) {
      this.addPage();
    }
  }

  measureText(text, style) {
    return measureText(this.document, text, style);
  }

  wrapText(text, style, width) {
    return wrapText(this.document, text, style, width);
  }

  /** Draws one line without moving the cursor. With a `width`, longer text is truncated. */
  drawLine(text, style, {x = PAGE.left, y = this.y, width, align} = {}) {
    const line = width ? truncateText(this.document, text, style, width) : text;
    drawText(this.document, line, style, {x, y, align});
  }

  drawRule(y = this.y) {
    this.document.moveTo(PAGE.left, y).lineTo(PAGE.right, y).lineWidth(0.5);
    this.document.stroke(this.colors.border);
  }

  writeParagraph(text, style, {x = PAGE.left, width = PAGE.right - x} = {}) {
    for (const line of this.wrapText(text, style, width)) {
      this.reserveHeight(getLineHeight(style));
      this.drawLine(line, style, {x});
      this.y += getLineHeight(style);
    }
  }

  /** Keeps the heading on one page with the first `contentHeight` points of what follows. */
  writeHeading(text, contentHeight = 30) {
    this.y += 8;
    this.reserveHeight(20 + contentHeight);
    this.writeParagraph(text, this.styles.heading);
    this.drawRule(this.y + 1);
    this.y += 5;
  }

  /** Writes a label beside its value. Both wrap, and can continue on the next page. */
  writeRow(label, value, {x = PAGE.left, right = PAGE.right, labelWidth = LABEL_WIDTH} = {}) {
    const {label: labelStyle, body} = this.styles;
    const valueX = x + labelWidth + COLUMN_GAP;
    const labelLines = this.wrapText(label, labelStyle, labelWidth);
    const valueLines = this.wrapText(value, body, right - valueX);
    const lineCount = Math.max(labelLines.length, valueLines.length);
    this.reserveHeight(Math.min(lineCount, 3) * getLineHeight(body));
    for (let index = 0; index < lineCount; index++) {
      this.reserveHeight(getLineHeight(body));
      this.drawLine(labelLines[index] ?? '', labelStyle, {x});
      this.drawLine(valueLines[index] ?? '', body, {x: valueX});
      this.y += getLineHeight(body);
    }
    this.y += ROW_GAP;
  }

  /** Returns the bytes that are ready, so that a long document is never held in memory. */
  takeBytes() {
    return this.document.read() ?? Buffer.alloc(0);
  }

  /** Ends the document and returns the stream of its remaining bytes. */
  finish() {
    this.document.end();
    return this.document;
  }
}
