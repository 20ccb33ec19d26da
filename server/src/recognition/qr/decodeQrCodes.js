import {readFile} from 'node:fs/promises';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {createRequire} from 'node:module';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({overrides: {wasmBinary: await readFile(wasmPath)}});

/** Returns the text of each QR code in the grayscale `image`. */
export async function decodeQrCodes({pixels, width, height}) {
  const pgm = Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
  const results = await readBarcodes(pgm, {
    formats: ['QRCode'],
    textMode: 'Plain',
    maxNumberOfSymbols: 4,
  });
  return results.filter(result => result.isValid).map(result => result.text);
}
