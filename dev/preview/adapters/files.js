import * as idb from 'idb-keyval';
import {readBlob} from './blobs';

const fileStore = idb.createStore('files', 'blobs');

// A path keeps its object URL until the file changes, so that images do not reload.
const urisByPath = new Map();

async function writeFile(path, blob) {
  await idb.set(path, blob, fileStore);
  urisByPath.delete(path);
}

async function deleteFiles(paths) {
  await idb.delMany(paths, fileStore);
  paths.forEach(path => urisByPath.delete(path));
}

export const files = {
  importFile: async (uri, path) => writeFile(path, await readBlob(uri)),

  async getFileUri(path) {
    const blob = await idb.get(path, fileStore);
    if (!blob) {
      return null;
    }
    if (!urisByPath.has(path)) {
      urisByPath.set(path, URL.createObjectURL(blob));
    }
    return urisByPath.get(path);
  },

  async listFileNames(directory) {
    const prefix = `${directory}/`;
    const paths = await idb.keys(fileStore);
    return paths.filter(path => path.startsWith(prefix)).map(path => path.slice(prefix.length));
  },

  async downloadFile(url, path, {onProgress} = {}) {
    const response = await fetch(url);
    if (response.status !== 200) {
      throw new Error(`Download to path ${path} failed with status ${response.status}`);
    }
    await writeFile(path, await response.blob());
    onProgress?.(1);
  },

  createFormPart: async (uri, {name, mimeType}) =>
    new File([await readBlob(uri)], name, {type: mimeType}),

  deleteFile: path => deleteFiles([path]),

  async deleteDirectory(path) {
    const paths = await idb.keys(fileStore);
    await deleteFiles(paths.filter(filePath => filePath.startsWith(`${path}/`)));
  },

  deleteTemporaryFile: async uri => URL.revokeObjectURL(uri),
};
