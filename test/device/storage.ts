import type { FileStorage, KeyValueStorage } from '../../src/shared/services';
import { createRequest, type SendRequest } from './transport';

const URI_PREFIX = 'file:///app/';

/** Stored text by key or path. It outlives the app's process. */
export class Disk extends Map<string, string> {
  canWrite = true;

  writeEntry(key: string, text: string): void {
    this.checkWritable(key);
    this.set(key, text);
  }

  removeEntry(key: string): void {
    this.checkWritable(key);
    this.delete(key);
  }

  private checkWritable(key: string): void {
    if (!this.canWrite) {
      throw new Error(`cannot write key=${key}: canWrite=false`);
    }
  }
}

/** Runs `operation` asynchronously. Never settles once the process is killed. */
export type RunIo = <Result>(
  operation: () => Result | Promise<Result>,
) => Promise<Result>;

export function createKeyValueStorage(
  disk: Disk,
  runIo: RunIo,
): KeyValueStorage {
  return {
    getItem: key => runIo(() => disk.get(key) ?? null),
    setItem: (key, value) => runIo(() => disk.writeEntry(key, value)),
    removeItem: key => runIo(() => disk.removeEntry(key)),
    // Reversed, because the real storage promises no order.
    getAllKeys: () => runIo(() => [...disk.keys()].reverse()),
  };
}

export function createFileStorage(
  disk: Disk,
  runIo: RunIo,
  sendRequest: SendRequest,
): Omit<FileStorage, 'appendToForm'> {
  function removePath(path: string): void {
    for (const key of disk.keys()) {
      if (key === path || key.startsWith(`${path}/`)) {
        disk.removeEntry(key);
      }
    }
  }

  return {
    readText: path => runIo(() => disk.get(path) ?? null),
    writeText: (path, text) => runIo(() => disk.writeEntry(path, text)),
    getUri: path => runIo(() => (disk.has(path) ? URI_PREFIX + path : null)),
    copyFile: (sourceUri, path) =>
      runIo(() => disk.writeEntry(path, `copy of ${sourceUri}`)),
    removePath: path => runIo(() => removePath(path)),
    async downloadFile({ method, url, headers, body }, path) {
      const response = await sendRequest(
        createRequest(method, url, headers, body),
      );
      if (!response) {
        throw new Error(`no response from url=${url}`);
      }
      if (response.status >= 400) {
        return { status: response.status, errorBody: response.text };
      }
      disk.writeEntry(path, response.text);
      return { status: response.status };
    },
  };
}
