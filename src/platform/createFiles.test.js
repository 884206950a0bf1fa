import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { createFiles } from './createFiles';

// jest-expo backs expo-file-system's classes with the library's own in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const rootDirectory = new Directory(Paths.document, 'offline');
const files = createFiles(rootDirectory);

function failWrites(freeByteCount) {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeByteCount);
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('Native failure'));
}

beforeEach(() => {
  if (rootDirectory.exists) rootDirectory.delete();
  jest.restoreAllMocks();
});

test('reads back text written to a new directory', async () => {
  await files.writeText('styles/a b/style.json', 'Ōhakune');

  expect(await files.readText('styles/a b/style.json')).toBe('Ōhakune');
});

test('replaces the content of an existing file', async () => {
  await files.writeBytes('tile.pbf', Uint8Array.of(1, 2));
  await files.writeBytes('tile.pbf', Uint8Array.of(3));

  expect([...(await files.readBytes('tile.pbf'))]).toEqual([3]);
});

test('creates an empty file in a new directory', async () => {
  await files.writeBytes('glyphs/a b/0.pbf', new Uint8Array(0));

  expect(await files.list('glyphs/a b')).toMatchObject([{ name: '0.pbf', byteCount: 0 }]);
});

test('a failed write keeps the previous content', async () => {
  await files.writeText('style.json', 'old');
  failWrites(1e9);

  await expect(files.writeText('style.json', 'new')).rejects.toThrow('Native failure');

  expect(await files.readText('style.json')).toBe('old');
});

test('a failed write leaves no temporary file', async () => {
  failWrites(1e9);

  await expect(files.writeText('style.json', 'new')).rejects.toThrow();

  expect(Paths.cache.list()).toEqual([]);
});

test('a write on a full disk rejects with DISK_FULL', async () => {
  failWrites(0);

  await expect(files.writeText('style.json', 'new')).rejects.toMatchObject({ code: 'DISK_FULL' });
});

test('getUri encodes a path but not its template braces', () => {
  expect(files.getUri('a b/{z}/{x}.pbf')).toBe('file:///mock/document/offline/a%20b/{z}/{x}.pbf');
});

test('exists is true for a directory', async () => {
  await files.writeText('photos/a.jpg', 'abc');

  expect(await files.exists('photos')).toBe(true);
});

test('list describes each entry', async () => {
  await files.writeText('photos/a.jpg', 'abc');

  expect(await files.list('photos')).toEqual([
    { name: 'a.jpg', isDirectory: false, byteCount: 3, modifiedAt: expect.any(Number) },
  ]);
});

test.each(['list', 'listNames'])('%s of a missing directory is empty', async (methodName) => {
  expect(await files[methodName]('missing')).toEqual([]);
});

test('listNames reads the directory off the JavaScript thread', async () => {
  await files.writeText('photos/a.jpg', 'abc');

  await files.listNames('photos');

  expect(readDirectoryAsync).toHaveBeenCalledWith(files.getUri('photos'));
});

test('remove accepts a missing path', async () => {
  await files.remove('missing');

  expect(deleteAsync).toHaveBeenCalledWith(files.getUri('missing'), { idempotent: true });
});

test('copyAsset writes the bundled bytes to the URI that the map reads', async () => {
  const bundledFile = new File(Paths.document, 'bundled.pbf');
  bundledFile.write(Uint8Array.of(1, 2));
  jest.spyOn(Asset.prototype, 'downloadAsync').mockResolvedValue({ localUri: bundledFile.uri });
  const path = 'glyphs/Inter Bold/0-255.pbf';

  await files.copyAsset(require('../../assets/glyphs/inter_bold_0_255.pbf'), path);

  expect([...(await new File(files.getUri(path)).bytes())]).toEqual([1, 2]);
});
