// The file system, image and sound libraries take plain paths and do not decode percent escapes.

export function convertPathToUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
