import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
// react-native-fs cannot download by POST, and it converts text to base64 on the
// JavaScript thread, so downloads and text go through react-native-blob-util.
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import type {
  DownloadRequest,
  DownloadResponse,
  FileStorage,
} from '../services';
import { removeIfExists, toAbsolutePath, toFileUri } from './fileSystem';

const ROOT_DIRECTORY = `${DocumentDirectoryPath}/storage`;
const STAGING_DIRECTORY = `${ROOT_DIRECTORY}/.staging`;

function resolvePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

async function createDirectory(directory: string): Promise<void> {
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
}

async function commitFile(stagingPath: string, path: string): Promise<void> {
  const destination = resolvePath(path);
  await createDirectory(destination.slice(0, destination.lastIndexOf('/')));
  // Android's move replaces the destination atomically. iOS's refuses to.
  if (Platform.OS === 'ios') {
    await removeIfExists(destination);
  }
  await moveFile(stagingPath, destination);
}

async function downloadAndCommit(
  { method, url, headers, body }: DownloadRequest,
  stagingPath: string,
  path: string,
): Promise<DownloadResponse> {
  const client = BlobUtil.config({ path: stagingPath });
  const { status } = (await client.fetch(method, url, headers, body)).info();
  if (status >= 200 && status < 300) {
    await commitFile(stagingPath, path);
    return { status };
  }
  return { status, errorBody: await BlobUtil.fs.readFile(stagingPath, 'utf8') };
}

export function createFileStorage(): FileStorage {
  // Removes what a killed process left. A failure must not prevent new writes.
  const stagingCleanup = Promise.allSettled([
    removeIfExists(STAGING_DIRECTORY),
  ]);

  async function withStagingPath<Result>(
    write: (stagingPath: string) => Promise<Result>,
  ): Promise<Result> {
    await stagingCleanup;
    await createDirectory(STAGING_DIRECTORY);
    const stagingPath = `${STAGING_DIRECTORY}/${createUuid()}`;
    try {
      return await write(stagingPath);
    } finally {
      await removeIfExists(stagingPath);
    }
  }

  return {
    async readText(path) {
      const hasFile = await exists(resolvePath(path));
      return hasFile ? BlobUtil.fs.readFile(resolvePath(path), 'utf8') : null;
    },

    async writeText(path, text) {
      // This write is atomic on iOS, where `commitFile` briefly leaves no file.
      if (Platform.OS === 'ios' && (await exists(resolvePath(path)))) {
        await BlobUtil.fs.writeFile(resolvePath(path), text, 'utf8');
        return;
      }
      await withStagingPath(async stagingPath => {
        await BlobUtil.fs.writeFile(stagingPath, text, 'utf8');
        await commitFile(stagingPath, path);
      });
    },

    async getUri(path) {
      const hasFile = await exists(resolvePath(path));
      return hasFile ? toFileUri(resolvePath(path)) : null;
    },

    copyFile: (sourceUri, path) =>
      withStagingPath(async stagingPath => {
        await copyFile(toAbsolutePath(sourceUri), stagingPath);
        await commitFile(stagingPath, path);
      }),

    removePath: path => removeIfExists(resolvePath(path)),

    downloadFile: (request, path) =>
      withStagingPath(stagingPath =>
        downloadAndCommit(request, stagingPath, path),
      ),

    async appendToForm(form, field, { uri, name, mimeType }) {
      form.append(field, { uri, name, type: mimeType });
    },
  };
}
