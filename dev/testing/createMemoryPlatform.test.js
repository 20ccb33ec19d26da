import {createMemoryPlatform} from './createMemoryPlatform';

test('keeps storage entries across a restart on the same disk', async () => {
  const platform = createMemoryPlatform();
  await platform.openStorage('leads').setMany({a: '1'});

  const restartedPlatform = createMemoryPlatform({disk: platform.controls.disk});

  expect(await restartedPlatform.openStorage('leads').getMany(['a', 'b'])).toEqual({
    a: '1',
    b: null,
  });
});

test('rejects a storage write with the configured error', async () => {
  const platform = createMemoryPlatform();
  platform.controls.setStorageWriteError(new Error('Disk full'));

  await expect(platform.openStorage('leads').setMany({a: '1'})).rejects.toThrow('Disk full');
});

test('decrypts the text that it encrypted', async () => {
  const {cipher} = createMemoryPlatform();
  const key = await cipher.generateKey();

  expect(await cipher.decryptText(key, await cipher.encryptText(key, 'Müller'))).toBe('Müller');
});

test('deletes only the files inside a directory', async () => {
  const {files, controls} = createMemoryPlatform();
  await files.importFile(controls.createTemporaryFile(), 'media/a.jpg');
  await files.importFile(controls.createTemporaryFile(), 'media-2/b.jpg');

  await files.deleteDirectory('media');

  expect(controls.listFilePaths()).toEqual(['media-2/b.jpg']);
});
