import type {
  DownloadRequest,
  FileService,
  LocalFile,
  UploadRequest,
} from '@app/services/FileService';

type PdfRequest = Parameters<FileService['renderPdf']>[0];

export function buildLocalFile(name: string, mimeType: string): LocalFile {
  return { uri: `file:///cache/${name}`, name, mimeType, byteCount: 2048 };
}

export class FakeFileService implements FileService {
  /** The result of each picker; null simulates Cancel. */
  pickedImage: LocalFile | null = buildLocalFile('photo.jpg', 'image/jpeg');
  pickedDocuments: Record<'pdf' | 'csv', LocalFile | null> = {
    pdf: buildLocalFile('manual.pdf', 'application/pdf'),
    csv: buildLocalFile('items.csv', 'text/csv'),
  };
  downloadStatus = 200;
  cacheDeletionCount = 0;
  readonly uploads: UploadRequest[] = [];
  readonly downloads: DownloadRequest[] = [];
  readonly renderedPdfs: PdfRequest[] = [];

  pickImage = () => Promise.resolve(this.pickedImage);

  pickDocument = (kind: 'pdf' | 'csv') => Promise.resolve(this.pickedDocuments[kind]);

  /** Sends `{ ...fields, file }` as JSON, so that the stub API server supplies the response. */
  uploadFile = async (request: UploadRequest) => {
    this.uploads.push(request);
    const response = await fetch(request.url, {
      method: request.method,
      headers: { ...request.headers, 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...request.fields, file: request.file }),
    });
    request.onProgress?.(1);
    return { status: response.status, body: await response.text() };
  };

  downloadFile = (request: DownloadRequest) => {
    this.downloads.push(request);
    const file = buildLocalFile(request.fileName, request.mimeType);
    return Promise.resolve({ status: this.downloadStatus, file });
  };

  renderPdf = (request: PdfRequest) => {
    this.renderedPdfs.push(request);
    return Promise.resolve(buildLocalFile(request.fileName, 'application/pdf'));
  };

  deleteCachedFiles = () => {
    this.cacheDeletionCount += 1;
    return Promise.resolve();
  };
}
