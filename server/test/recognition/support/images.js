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

/** Builds a grayscale image from rows of pixel values. */
export function createTestImage(rows) {
  return {pixels: Uint8Array.from(rows.flat()), width: rows[0].length, height: rows.length};
}
