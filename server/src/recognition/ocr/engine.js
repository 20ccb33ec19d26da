import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {gunzipSync} from 'node:zlib';
import createTesseractModule from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import {encodePgm} from '../encodePgm.js';

const require = createRequire(import.meta.url);
const MAX_LOADED_LANGUAGE_COUNT = 5;
const PARAMETERS = {
  tessedit_pageseg_mode: '13',
  // Crops are always dark on white, so the second attempt on the inverted image is wasted time.
  tessedit_do_invert: '0',
  user_defined_dpi: '300',
};

function parseWords(tsv) {
  const WORD_LEVEL = '5';
  return tsv
    .split('\n')
    .map(row => row.split('\t'))
    .filter(columns => columns[0] === WORD_LEVEL && columns[11].trim() !== '')
    .map(columns => ({
      text: columns[11].trim(),
      confidence: Number(columns[10]),
      left: Number(columns[6]),
      right: Number(columns[6]) + Number(columns[8]),
    }));
}

/**
 * Starts Tesseract in the calling thread. It uses tesseract.js's core directly, because a
 * tesseract.js worker holds one language at a time and a card is read in two.
 */
export async function createOcrEngine({preloadedLanguages = []} = {}) {
  const tesseract = await createTesseractModule({print() {}, printErr() {}});
  // Ordered from least to most recently used.
  const apisByLanguage = new Map();

  function loadLanguage(language) {
    const fileName = `${language}.traineddata`;
    const path = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}.gz`);
    tesseract.FS.writeFile(fileName, gunzipSync(readFileSync(path)));
    const api = new tesseract.TessBaseAPI();
    const status = api.Init(null, language, tesseract.OEM_LSTM_ONLY);
    tesseract.FS.unlink(fileName);
    if (status !== 0) {
      throw new Error(`Tesseract cannot load language "${language}"`);
    }
    Object.entries(PARAMETERS).forEach(([name, value]) => api.SetVariable(name, value));
    return api;
  }

  function getApi(language) {
    const api = apisByLanguage.get(language) ?? loadLanguage(language);
    apisByLanguage.delete(language);
    apisByLanguage.set(language, api);
    if (apisByLanguage.size > MAX_LOADED_LANGUAGE_COUNT) {
      const [[oldestLanguage, oldestApi]] = apisByLanguage;
      tesseract.destroy(oldestApi);
      apisByLanguage.delete(oldestLanguage);
    }
    return api;
  }

  /** Reads one line of black text on white; returns [{text, confidence, left, right}]. */
  function readWords(crop, language) {
    const api = getApi(language);
    tesseract.FS.writeFile('/input', encodePgm(crop));
    if (api.SetImageFile(1, 0) !== 0) {
      throw new Error(`Tesseract cannot load a crop of ${crop.width}×${crop.height} pixels`);
    }
    api.Recognize(null);
    const tsv = api.GetTSVText();
    // Some models know the Turkish dotless i, and read it wherever a dot is faint.
    return parseWords(language === 'tur' ? tsv : tsv.replaceAll('ı', 'i'));
  }

  preloadedLanguages.forEach(getApi);
  return {readWords};
}
