import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { getErrorMessage } from '../../../shared/api/errors';
import type { Report } from '../../../shared/api/types';
import { uploadDocument } from '../../../shared/api/uploadDocument';
import { removeById, upsertById } from '../../../shared/collections';
import type { FileStorage, LocalFile } from '../../../shared/services';
import type { Session } from '../../../shared/sync';

export interface ImportRequest {
  homeId: string;
  inspectionDate: string;
  name: string;
  /** One PDF, or the pages of a scan. */
  files: LocalFile[];
}

/** A report in the `uploading` state, which the server does not know yet. */
export interface ReportUpload extends ImportRequest {
  /** Becomes the document's id, so that a retry cannot store it twice. */
  id: string;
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

  constructor(
    private readonly session: Session,
    private readonly files: FileStorage,
  ) {}

  startImport(request: ImportRequest): void {
    const id = createUuid();
    this.selectReport(id);
    void this.runUpload({ ...request, id });
  }

  selectReport(selectedId: string): void {
    this.store.setState({ selectedId });
  }

  removeUpload(uploadId: string): void {
    this.store.setState(({ uploads }) => ({
      uploads: removeById(uploads, uploadId),
    }));
  }

  async runUpload(request: ImportRequest & { id: string }): Promise<void> {
    const upload = { ...request, sentFraction: 0, errorMessage: null };
    this.storeUpload(upload);
    try {
      const report = await this.createReport(upload);
      this.selectReport(report.id);
      this.removeUpload(upload.id);
    } catch (error) {
      this.storeUpload({ ...upload, errorMessage: getErrorMessage(error) });
    }
  }

  private async createReport(upload: ReportUpload): Promise<Report> {
    const { api, rowCache, sender } = this.session;
    const { id, homeId, name, inspectionDate } = upload;
    // The home may still be in the outbox.
    await sender.flushEdits();

    const document = await uploadDocument(api, this.files, {
      fields: { id, homeId, name, type: 'inspection' },
      localFiles: upload.files,
      config: {
        onUploadProgress: ({ progress = 0 }) =>
          this.storeUpload({ ...upload, sentFraction: progress }),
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

  private storeUpload(upload: ReportUpload): void {
    this.store.setState(({ uploads }) => ({
      uploads: upsertById(uploads, upload),
    }));
  }
}
