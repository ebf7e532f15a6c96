import {
  type FileStorage,
  type KeyValueStorage,
  type LocalFile,
  readJsonItems,
} from '../../../shared/services';

export interface ImportRequest {
  /** Becomes the document's id, so that a retry cannot store it twice. */
  id: string;
  homeId: string;
  inspectionDate: string;
  name: string;
  /** One PDF, or the pages of a scan. */
  files: LocalFile[];
}

/** Keeps unfinished imports and their files, so that a restart loses no scan. */
export class UploadStorage {
  constructor(
    private readonly services: {
      files: FileStorage;
      keyValueStorage: KeyValueStorage;
    },
    /** Precedes the id, in both the key and the directory of an import. */
    private readonly prefix: string,
  ) {}

  async saveRequest(request: ImportRequest): Promise<void> {
    const { files, keyValueStorage } = this.services;
    for (const [index, file] of request.files.entries()) {
      await files.copyFile(file.uri, this.getFilePath(request, index));
    }
    await keyValueStorage.setItem(
      this.prefix + request.id,
      JSON.stringify(request),
    );
  }

  async listRequests(): Promise<ImportRequest[]> {
    const requests = await readJsonItems<ImportRequest>(
      this.services.keyValueStorage,
      this.prefix,
    );
    return Promise.all(
      requests.map(async request => ({
        ...request,
        files: await this.listSavedFiles(request),
      })),
    );
  }

  async removeRequest(id: string): Promise<void> {
    await this.services.keyValueStorage.removeItem(this.prefix + id);
    await this.services.files.removePath(this.prefix + id);
  }

  private listSavedFiles(request: ImportRequest): Promise<LocalFile[]> {
    return Promise.all(
      request.files.map(async (file, index) => {
        const uri = await this.services.files.getUri(
          this.getFilePath(request, index),
        );
        return { ...file, uri: uri ?? file.uri };
      }),
    );
  }

  private getFilePath(request: ImportRequest, index: number): string {
    return `${this.prefix}${request.id}/${index}`;
  }
}
