import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { PlatformServices } from '../services';
import {
  removeIfExists,
  sanitizeFileName,
  toAbsolutePath,
  toFileUri,
} from './fileSystem';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/**
 * Shares a copy, because the recipient sees the file's name on disk, and
 * react-native-share's Android file provider serves only the cache directory.
 */
export const shareFile: PlatformServices['shareFile'] = async file => {
  const sharedPath = `${SHARE_DIRECTORY}/${sanitizeFileName(file.name)}`;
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
