// A fake of @dr.pogodin/react-native-fs, with iOS's refusal to overwrite a file.

/** Absolute path to content. Directories have the content null. */
export const entries = new Map();

export const DocumentDirectoryPath = '/app/Documents';
export const TemporaryDirectoryPath = '/app/tmp/';

export const downloadFile = jest.fn();

export async function exists(path) {
  return entries.has(path);
}

export async function mkdir(path) {
  entries.set(path, null);
}

export async function unlink(path) {
  if (!entries.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  [...entries.keys()]
    .filter(entryPath => entryPath === path || entryPath.startsWith(`${path}/`))
    .forEach(entryPath => entries.delete(entryPath));
}

export async function copyFile(sourcePath, targetPath) {
  if (!entries.has(sourcePath) || entries.has(targetPath)) {
    throw new Error(`Cannot copy ${sourcePath} to ${targetPath}`);
  }
  entries.set(targetPath, entries.get(sourcePath));
}

export async function moveFile(sourcePath, targetPath) {
  await copyFile(sourcePath, targetPath);
  entries.delete(sourcePath);
}

export async function writeFile(path, content, encoding) {
  entries.set(path, Buffer.from(content, encoding));
}

export async function read(path, length, position, encoding) {
  return entries.get(path).toString(encoding, position, position + length);
}

export async function stat(path) {
  return {size: entries.get(path).length};
}

export async function readDir(directory) {
  return [...entries.keys()]
    .filter(path => path.startsWith(`${directory}/`))
    .map(path => ({path, name: path.slice(directory.length + 1)}))
    .filter(({name}) => !name.includes('/'));
}
