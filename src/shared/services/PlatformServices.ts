import type { ComponentType, ReactElement, ReactNode } from 'react';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface DownloadRequest {
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
}

export interface DownloadResponse {
  status: number;
  /** The response body when `status` is not 2xx. */
  errorBody?: string;
}

/**
 * The app's private, durable files. Each `path` is relative, because the
 * absolute location changes when iOS updates the app. Writes create missing
 * directories and never leave a partial file at `path`.
 */
export interface FileStorage {
  /** Resolves to null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Resolves to null when no file exists at `path`. */
  getUri(path: string): Promise<string | null>;
  copyFile(sourceUri: string, path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Writes `path` on a 2xx status only. Rejects when no response arrives. */
  downloadFile(
    request: DownloadRequest,
    path: string,
  ): Promise<DownloadResponse>;
  appendToForm(form: FormData, field: string, file: LocalFile): Promise<void>;
}

export interface NetworkStatus {
  /** Reports the current status, then each change. Returns `unsubscribe`. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface ConnectionHandlers {
  onMessage(data: string): void;
  /** Called once when the server or the network ends the connection. */
  onClose(code?: number): void;
}

/**
 * Each method returns `close`. Neither connection reconnects after a failure.
 * An event stream that the server ends normally reopens until it is closed.
 */
export interface LiveConnections {
  openSocket(
    url: string,
    firstMessage: string,
    handlers: ConnectionHandlers,
  ): () => void;
  openEventStream(
    url: string,
    headers: Record<string, string>,
    handlers: ConnectionHandlers,
  ): () => void;
}

/** Each method resolves to a temporary file, or to null when cancelled. */
export interface FilePickers {
  takePhoto(): Promise<LocalFile | null>;
  pickPhoto(): Promise<LocalFile | null>;
  pickFile(accepted: 'pdf' | 'pdfOrImage'): Promise<LocalFile | null>;
}

export type PermissionName = 'camera' | 'photos';
/** `denied` means that only the system's Settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system prompt if the status is `requestable`. */
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface OpenIdRequest {
  issuer: string;
  clientId: string;
  nonce: string;
}

export interface PdfViewProps {
  uri: string;
  /** Page numbers start at 1. */
  initialPage: number;
  onPageChange(page: number, pageCount: number): void;
  onError(): void;
}

/** Makes `children` a labelled control that opens the system's date picker. */
export interface DatePickerProps {
  label: string;
  value: Date | null;
  maximumDate?: Date;
  onChange(value: Date): void;
  children: ReactNode;
}

/** Makes `children` a labelled control that opens the system's option list. */
export interface OptionPickerProps {
  label: string;
  options: readonly { value: string; label: string }[];
  value: string;
  onChange(value: string): void;
  children: ReactNode;
}

/** `children` is a tree of plain Views, whose leaves are sized by `style`. */
export interface SkeletonProps {
  children: ReactElement;
}

export interface PlatformServices {
  apiUrl: string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  files: FileStorage;
  network: NetworkStatus;
  liveConnections: LiveConnections;
  pickers: FilePickers;
  permissions: Permissions;
  /** Resolves to the provider's ID token, or to null when cancelled. */
  requestIdToken(request: OpenIdRequest): Promise<string | null>;
  /** Opens the share sheet. Cancelling it is not an error. */
  shareFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
  /** Resolves to the URI of an image of the first page. */
  createPdfThumbnail(pdfUri: string): Promise<string>;
  /** Applies the user's choice to the whole app, system dialogs included. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
  components: {
    PdfView: ComponentType<PdfViewProps>;
    DatePicker: ComponentType<DatePickerProps>;
    OptionPicker: ComponentType<OptionPickerProps>;
    Skeleton: ComponentType<SkeletonProps>;
  };
}
