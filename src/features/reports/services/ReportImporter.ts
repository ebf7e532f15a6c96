import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from '../../../shared/api/errors';
import type { Report } from '../../../shared/api/types';
import { uploadDocument } from '../../../shared/api/uploadDocument';
import { removeById, upsertById } from '../../../shared/collections';
import type { PlatformServices } from '../../../shared/services';
import { getUserPaths, type Session } from '../../../shared/sync';
import { type ImportRequest, UploadStorage } from './UploadStorage';

/** A report in the `uploading` state, which the server does not know yet. */
export interface ReportUpload extends ImportRequest {
  sentFraction: number;
  errorMessage: string | null;
}

interface ImporterState {
  uploads: ReportUpload[];
  /** The report or upload that the Inspection Report tab shows. */
  selectedId: string | null;
}

/** Owns report uploads, so that they continue after the user leaves the screen. */
export class ReportImporter {
  readonly store = createStore<ImporterState>(() => ({
    uploads: [],
    selectedId: null,
  }));
  private readonly storage: UploadStorage;

  constructor(
    private readonly session: Session,
    private readonly services: PlatformServices,
  ) {
    this.storage = new UploadStorage(
      services,
      getUserPaths(session.user.id).imports,
    );
  }

  /** Shows the uploads that an earlier process left unfinished as failed. */
  async restoreUploads(): Promise<void> {
    for (const request of await this.storage.listRequests()) {
      this.showUpload(request, { errorMessage: 'The upload was interrupted.' });
      this.selectReport(request.id);
    }
  }

  async startImport(fields: Omit<ImportRequest, 'id'>): Promise<void> {
    const request = { ...fields, id: createUuid() };
    await this.storage.saveRequest(request);
    this.selectReport(request.id);
    void this.runUpload(request);
  }

  selectReport(selectedId: string): void {
    this.store.setState({ selectedId });
  }

  removeUpload(uploadId: string): Promise<void> {
    this.store.setState(({ uploads }) => ({
      uploads: removeById(uploads, uploadId),
    }));
    return this.storage.removeRequest(uploadId);
  }

  async runUpload(request: ImportRequest): Promise<void> {
    this.showUpload(request);
    try {
      const report = await this.createReport(request);
      this.selectReport(report.id);
      await this.removeUpload(request.id);
    } catch (error) {
      this.showUpload(request, { errorMessage: getErrorMessage(error) });
    }
  }

  private async createReport(request: ImportRequest): Promise<Report> {
    const { api, rowCache, sender } = this.session;
    const { id, homeId, name, inspectionDate } = request;
    // The home may still be in the outbox.
    await sender.flushEdits();

    const document = await uploadDocument(api, this.services.files, {
      fields: { id, homeId, name, type: 'inspection' },
      localFiles: request.files,
      config: {
        onUploadProgress: ({ progress = 0 }) =>
          this.showUpload(request, { sentFraction: progress }),
      },
    });
    const { data: report } = await api.post<Report>('/reports', {
      homeId,
      documentId: document.id,
      inspectionDate,
    });

    // For a file that was imported before, the server keeps the first document.
    if (report.documentId === document.id) {
      await rowCache.storeRow('documents', document);
    }
    await rowCache.storeRow('reports', report);
    return report;
  }

  private showUpload(
    request: ImportRequest,
    status: Partial<ReportUpload> = {},
  ): void {
    const upload = {
      ...request,
      sentFraction: 0,
      errorMessage: null,
      ...status,
    };
    this.store.setState(({ uploads }) => ({
      uploads: upsertById(uploads, upload),
    }));
  }
}
