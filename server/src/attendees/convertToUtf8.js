import {isUtf8} from 'node:buffer';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 1_000_000;
const UTF_16_BIG_ENDIAN_MARK = 'feff';
const UTF_16_LITTLE_ENDIAN_MARK = 'fffe';
// Excel's "CSV", "CSV (Macintosh)" and "CSV (MS-DOS)", with the bytes of their umlauts. The last
// two match only where the byte would make no sense in Windows-1252, which wins a tie.
const UMLAUT_BYTES_BY_ENCODING = {
  windows1252: /[\xdf\xe4\xf6\xfc]/g,
  macintosh: /[A-Za-z](?:\x8a[a-z]|[\x9f\xa7])/g,
  cp850: /[A-Za-z][\x81\x84\x94][a-z]/g,
};

function detectSingleByteEncoding(content) {
  const bytes = content.toString('latin1', 0, SAMPLE_BYTES);
  const candidates = Object.entries(UMLAUT_BYTES_BY_ENCODING).map(([encoding, pattern]) => ({
    encoding,
    umlautCount: bytes.match(pattern)?.length ?? 0,
  }));
  return candidates.sort((first, second) => second.umlautCount - first.umlautCount)[0].encoding;
}

function detectEncoding(content) {
  const mark = content.toString('hex', 0, 2);
  if (mark === UTF_16_BIG_ENDIAN_MARK) {
    return 'utf16be';
  }
  // Without a mark, the second byte of a Latin letter tells.
  if (mark === UTF_16_LITTLE_ENDIAN_MARK || content[1] === 0) {
    return 'utf16le';
  }
  return isUtf8(content) ? 'utf8' : detectSingleByteEncoding(content);
}

/** Returns a text file's content in UTF-8, which is `content` itself if it is that already. */
export function convertToUtf8(content) {
  const encoding = detectEncoding(content);
  return encoding === 'utf8' ? content : Buffer.from(iconv.decode(content, encoding));
}
