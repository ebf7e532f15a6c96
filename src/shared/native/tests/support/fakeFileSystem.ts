import { Platform } from 'react-native';

/** File contents by absolute path. The rest of this module mirrors react-native-fs. */
export const disk = new Map<string, string>();

export const CachesDirectoryPath = '/app/Caches';
export const DocumentDirectoryPath = '/app/Documents';

function listTree(root: string) {
  return [...disk.keys()].filter(path => `${path}/`.startsWith(`${root}/`));
}

function assertExists(path: string) {
  if (listTree(path).length === 0) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
}

export const mkdir = jest.fn();

export async function exists(path: string) {
  return listTree(path).length > 0;
}

export async function unlink(root: string) {
  assertExists(root);
  listTree(root).forEach(path => disk.delete(path));
}

export async function copyFile(source: string, destination: string) {
  assertExists(source);
  if (Platform.OS === 'ios' && disk.has(destination)) {
    throw new Error('An item with the same name already exists.');
  }
  disk.set(destination, disk.get(source) as string);
}

export async function moveFile(source: string, destination: string) {
  await copyFile(source, destination);
  disk.delete(source);
}
