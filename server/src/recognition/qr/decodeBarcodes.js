import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {encodePgm} from '../encodePgm.js';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({overrides: {wasmBinary: await readFile(wasmPath)}});

const FORMATS = ['QRCode', 'DataMatrix', 'Aztec', 'PDF417', 'Code128', 'Code39'];

/** Returns the text of each barcode in the grayscale `image`. */
export async function decodeBarcodes(image) {
  const results = await readBarcodes(encodePgm(image), {
    formats: FORMATS,
    textMode: 'Plain',
    maxNumberOfSymbols: 4,
  });
  return results.filter(result => result.isValid).map(result => result.text);
}
