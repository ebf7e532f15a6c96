import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { PlatformServices } from '../services';
import {
  getExtension,
  removeIfExists,
  sanitizeFileName,
  toAbsolutePath,
  toFileUri,
} from './fileSystem';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** The recipient infers the type from the extension, which `name` may lack. */
function getSharedName(name: string, uri: string): string {
  const extension = getExtension(uri);
  const hasExtension = name.toLowerCase().endsWith(extension);
  return sanitizeFileName(hasExtension ? name : name + extension);
}

/**
 * Shares a copy, because the recipient sees the file's name on disk, and
 * react-native-share's Android file provider serves only the cache directory.
 */
export const shareFile: PlatformServices['shareFile'] = async file => {
  const sharedPath = `${SHARE_DIRECTORY}/${getSharedName(file.name, file.uri)}`;
  // The recipient may read after the sheet closes, so a copy stays until the next.
  await removeIfExists(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  await copyFile(toAbsolutePath(file.uri), sharedPath);
  await Share.open({
    url: toFileUri(sharedPath),
    type: file.mimeType,
    failOnCancel: false,
  });
};
