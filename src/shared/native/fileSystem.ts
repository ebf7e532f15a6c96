import { exists, unlink } from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_FILE_NAME_LENGTH = 63;

export function toFileUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs strips the scheme itself, but does not percent-decode. */
export function toAbsolutePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

/** Returns the extension with its dot, or '' when there is none. */
export function getExtension(name: string): string {
  return /\.\w{1,5}$/.exec(name)?.[0] ?? '';
}

/** Makes `name` valid as one path segment, and keeps its extension. */
export function sanitizeFileName(name: string): string {
  const extension = getExtension(name);
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/^\.|[/\\:]/g, '_');
  const stemLength = MAX_FILE_NAME_LENGTH - extension.length;
  return [...stem].slice(0, stemLength).join('') + extension;
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
