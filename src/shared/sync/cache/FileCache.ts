import { createBearerHeader } from '../../api/client';
import { AppError, createResponseError } from '../../api/errors';
import type { TokenSource } from '../../api/TokenSource';
import type { Document } from '../../api/types';
import type { DownloadResponse, PlatformServices } from '../../services';

interface RemoteFile {
  url: string;
  /** Sent as JSON, with POST. */
  body?: object;
}

type StoredDocument = Pick<Document, 'id' | 'mimeType'>;

/** iOS chooses a decoder by the file's extension. */
function getOriginalName(document: StoredDocument): string {
  return `original.${document.mimeType.split('/')[1]}`;
}

function createDownloadError({
  status,
  errorBody = '',
}: DownloadResponse): AppError {
  try {
    return createResponseError(status, JSON.parse(errorBody).code);
  } catch {
    return createResponseError(status, undefined);
  }
}

/** One user's files on the phone: a directory for each document. */
export class FileCache {
  constructor(
    private readonly services: Pick<PlatformServices, 'apiUrl' | 'files'>,
    private readonly tokens: TokenSource,
    private readonly directory: string,
    /** Aborted when the session stops. */
    private readonly signal: AbortSignal,
  ) {}

  /** Copies a picked file out of the picker's temporary directory. */
  storeOriginal(document: StoredDocument, sourceUri: string): Promise<void> {
    return this.services.files.copyFile(
      sourceUri,
      this.getOriginalPath(document),
    );
  }

  findOriginalUri(document: StoredDocument): Promise<string | null> {
    return this.services.files.getUri(this.getOriginalPath(document));
  }

  getOriginalUri(document: StoredDocument): Promise<string> {
    return this.getCachedUri(
      document.id,
      getOriginalName(document),
      `/documents/${document.id}/file`,
    );
  }

  /** Downloads `url` once, and keeps it for as long as the document exists. */
  async getCachedUri(
    documentId: string,
    fileName: string,
    url: string,
  ): Promise<string> {
    const path = `${this.getDocumentDirectory(documentId)}/${fileName}`;
    return (
      (await this.services.files.getUri(path)) ??
      this.downloadFile({ url }, path)
    );
  }

  /** Downloads a generated file. It is kept until the next one. */
  async downloadExport(
    remoteFile: RemoteFile,
    fileName: string,
  ): Promise<string> {
    const exportDirectory = `${this.directory}/export`;
    await this.services.files.removePath(exportDirectory);
    return this.downloadFile(remoteFile, `${exportDirectory}/${fileName}`);
  }

  removeDocumentFiles(documentId: string): Promise<void> {
    return this.services.files.removePath(
      this.getDocumentDirectory(documentId),
    );
  }

  private getDocumentDirectory(documentId: string): string {
    return `${this.directory}/documents/${documentId}`;
  }

  private getOriginalPath(document: StoredDocument): string {
    return `${this.getDocumentDirectory(document.id)}/${getOriginalName(document)}`;
  }

  private downloadFile(
    { url, body }: RemoteFile,
    path: string,
  ): Promise<string> {
    const { apiUrl, files } = this.services;
    return this.tokens.sendAuthorized(async accessToken => {
      const response = await files
        .downloadFile(
          {
            url: apiUrl + url,
            method: body ? 'POST' : 'GET',
            headers: {
              ...createBearerHeader(accessToken),
              'Content-Type': 'application/json',
            },
            body: body && JSON.stringify(body),
          },
          path,
        )
        .catch(() => Promise.reject(new AppError('unreachable')));
      if (this.signal.aborted) {
        // Sign-out may have removed the user's files already.
        await files.removePath(path);
        throw new AppError('unauthorized');
      }
      const uri = await files.getUri(path);
      if (uri === null) {
        throw createDownloadError(response);
      }
      return uri;
    });
  }
}
