import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { FileStorage, LocalFile } from '../services';
import type { Document } from './types';

const BASE_TIMEOUT_MS = 60_000;
/** The slowest upload that is waited for: 25 kB a second. */
const MIN_BYTES_PER_MS = 25;

interface Upload {
  fields: Record<string, unknown>;
  /** More than one file makes a scan. */
  localFiles: readonly LocalFile[];
  config: AxiosRequestConfig;
}

export async function uploadDocument(
  api: AxiosInstance,
  files: FileStorage,
  { fields, localFiles, config }: Upload,
): Promise<Document> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) {
      form.append(name, String(value));
    }
  }

  let timeout = BASE_TIMEOUT_MS;
  for (const file of localFiles) {
    await files.appendToForm(form, 'file', file);
    timeout += Math.ceil(file.sizeBytes / MIN_BYTES_PER_MS);
  }

  const response = await api.postForm<Document>('/documents', form, {
    timeout,
    ...config,
  });
  return response.data;
}
