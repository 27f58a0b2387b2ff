/** A file on the device. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number;
}

export interface UploadRequest {
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  file: LocalFile;
  fields?: Record<string, string>;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileService {
  /** Opens the photo library. Resolves to null when cancelled; never returns HEIC. */
  pickImage: () => Promise<LocalFile | null>;
  /** Opens the document picker. Resolves to null when cancelled. */
  pickDocument: (kind: 'pdf' | 'csv') => Promise<LocalFile | null>;
  /** Resolves for every HTTP status and rejects only when no response arrives. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Rejects only for a network failure. `file` is in the cache directory only for status 2xx. */
  downloadFile: (request: DownloadRequest) => Promise<{ status: number; file: LocalFile }>;
  /** Prints `html` to a PDF in the cache directory. `fileName` includes the extension. */
  renderPdf: (request: {
    html: string;
    fileName: string;
    paperSize: 'a4' | 'letter';
  }) => Promise<LocalFile>;
  /** Deletes every picked, downloaded and rendered file. */
  deleteCachedFiles: () => Promise<void>;
}
