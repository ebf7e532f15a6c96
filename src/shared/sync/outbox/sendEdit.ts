import type { AxiosInstance } from 'axios';
import { AppError, getErrorCode } from '../../api/errors';
import type { Document } from '../../api/types';
import { uploadDocument } from '../../api/uploadDocument';
import type { FileStorage } from '../../services';
import type { FileCache } from '../cache/FileCache';
import type { Row } from '../resources';
import type { Edit } from './edit';

export interface EditTransport {
  api: AxiosInstance;
  files: FileStorage;
  fileCache: FileCache;
}

function getHeaders(edit: Edit): Record<string, string> {
  return { 'Idempotency-Key': edit.id };
}

async function sendUpload(
  { api, files, fileCache }: EditTransport,
  edit: Edit,
): Promise<Row> {
  const document = { ...edit.localFields, ...edit.body } as Document;
  const uri = await fileCache.findOriginalUri(document);
  if (uri === null) {
    throw new AppError('file_missing');
  }
  const { name, mimeType, sizeBytes } = document;
  return uploadDocument(api, files, {
    fields: edit.body,
    localFiles: [{ uri, name, mimeType, sizeBytes }],
    config: { headers: getHeaders(edit) },
  });
}

async function sendDelete(api: AxiosInstance, edit: Edit): Promise<null> {
  try {
    await api.delete(edit.url, { headers: getHeaders(edit) });
  } catch (error) {
    if (getErrorCode(error) !== 'not_found') {
      throw error;
    }
  }
  return null;
}

/** Resolves to the server's row, or to null when the row no longer exists. */
export async function sendEdit(
  transport: EditTransport,
  edit: Edit,
): Promise<Row | null> {
  if (edit.action === 'delete') {
    return sendDelete(transport.api, edit);
  }
  if (edit.action === 'create' && edit.resource === 'documents') {
    return (await sendUpload(transport, edit)) || null;
  }
  const response = await transport.api.request<Row | ''>({
    method: edit.action === 'create' ? 'POST' : 'PATCH',
    url: edit.url,
    data: edit.body,
    headers: getHeaders(edit),
  });
  return response.data || null;
}
