import type { FileStorage } from '../../src/shared/services';

const CACHE_NAME = 'files';

/** The trailing slash makes a directory's key a prefix of its files' keys only. */
function getCacheKey(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${location.origin}/files/${encodedPath}/`;
}

async function readBlob(path: string): Promise<Blob | null> {
  const cache = await caches.open(CACHE_NAME);
  const response = await cache.match(getCacheKey(path));
  return response ? response.blob() : null;
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getCacheKey(path), new Response(blob));
}

async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export const files: FileStorage = {
  async readText(path) {
    const blob = await readBlob(path);
    return blob && blob.text();
  },

  writeText: (path, text) => writeBlob(path, new Blob([text])),

  async getUri(path) {
    const blob = await readBlob(path);
    return blob && URL.createObjectURL(blob);
  },

  async copyFile(sourceUri, path) {
    await writeBlob(path, await fetchBlob(sourceUri));
  },

  async removePath(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    await Promise.all(
      requests
        .filter(request => request.url.startsWith(getCacheKey(path)))
        .map(request => cache.delete(request)),
    );
  },

  async downloadFile({ url, ...options }, path) {
    const response = await fetch(url, options);
    if (!response.ok) {
      return { status: response.status, errorBody: await response.text() };
    }
    await writeBlob(path, await response.blob());
    return { status: response.status };
  },

  async appendToForm(form, field, file) {
    form.append(field, await fetchBlob(file.uri), file.name);
  },
};
