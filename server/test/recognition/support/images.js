import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import sharp from 'sharp';
import {prepareZXingModule, writeBarcode} from 'zxing-wasm/writer';

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
prepareZXingModule({overrides: {wasmBinary: await readFile(wasmPath)}});

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
);

export const CARD_TEXTS = [
  'Alex Probe',
  'Head of Purchasing',
  'Nordlicht Systeme GmbH',
  'Hafenweg 12, 01067 Dresden',
  'Tel. +49 351 555012',
  'alex.probe@nordlicht.example',
];

export const readFixture = name =>
  readFile(new URL(`../../fixtures/cards/${name}`, import.meta.url));

/** Draws `texts` as a flat card, with a QR code if `codeText` is given. Returns a PNG. */
export async function drawCard({texts = CARD_TEXTS, codeText, letterSpacing = 0} = {}) {
  const layers = await Promise.all(
    texts.map(async (text, index) => {
      const markup = `<span letter_spacing="${letterSpacing * 1024}">${text}</span>`;
      const input = await sharp({
        text: {text: markup, font: 'Noto Sans 32', fontfile: FONT_PATH, rgba: true},
      })
        .png()
        .toBuffer();
      return {input, left: 70, top: 90 + 70 * index};
    }),
  );
  if (codeText) {
    const {svg} = await writeBarcode(codeText, {format: 'QRCode'});
    layers.push({
      input: await sharp(Buffer.from(svg)).resize(360, 360, {kernel: 'nearest'}).png().toBuffer(),
      left: 650,
      top: 120,
    });
  }
  return sharp({create: {width: 1050, height: 600, channels: 3, background: 'white'}})
    .composite(layers)
    .removeAlpha()
    .png()
    .toBuffer();
}

async function drawCenteredText([text, size], top, width) {
  const {data, info} = await sharp({
    text: {text, font: `Noto Sans ${size}`, fontfile: FONT_PATH, rgba: true},
  })
    .png()
    .toBuffer({resolveWithObject: true});
  return {input: data, left: Math.round((width - info.width) / 2), top};
}

/** Draws an upright badge with `lines` of `[text, size]` above its code. Returns a PNG. */
export async function drawBadge({lines = [], codeText, format = 'QRCode', caption}) {
  const [width, height] = [900, 1300];
  const layers = await Promise.all(
    lines.map((line, index) => drawCenteredText(line, 200 + 130 * index, width)),
  );
  const {svg} = await writeBarcode(codeText, {format});
  const isSquare = ['QRCode', 'DataMatrix', 'Aztec'].includes(format);
  const size = isSquare ? {width: 320, height: 320} : {width: 720, height: 200};
  const input = await sharp(Buffer.from(svg), {density: 600})
    .resize({...size, fit: 'fill'})
    .png()
    .toBuffer();
  layers.push({input, left: (width - size.width) / 2, top: 1120 - size.height});
  if (caption) {
    layers.push(await drawCenteredText([caption, 30], 1150, width));
  }
  return sharp({create: {width, height, channels: 3, background: 'white'}})
    .composite(layers)
    .removeAlpha()
    .png()
    .toBuffer();
}

/** Builds a grayscale image from rows of pixel values. */
export function createTestImage(rows) {
  return {pixels: Uint8Array.from(rows.flat()), width: rows[0].length, height: rows.length};
}
