import {Readable} from 'node:stream';
import {finished} from 'node:stream/promises';
import {ZipFile} from 'yazl';

async function addEntries(zipFile, entries) {
  for await (const {path, chunks} of entries) {
    const stream = Readable.from(chunks, {objectMode: false});
    // Workbooks, PDFs, images and audio are compressed already.
    zipFile.addReadStream(stream, path, {compress: false});
    await finished(stream);
  }
  zipFile.end();
}

/**
 * Yields a ZIP file's bytes. It takes the next entry only when the previous one has been consumed.
 * @param {AsyncIterable<{path: string, chunks: Buffer | AsyncIterable<Buffer>}>} entries
 */
export async function* writeZip(entries) {
  const zipFile = new ZipFile();
  const failOutput = error => zipFile.outputStream.destroy(error);
  zipFile.on('error', failOutput);
  addEntries(zipFile, entries).catch(failOutput);
  yield* zipFile.outputStream;
}
