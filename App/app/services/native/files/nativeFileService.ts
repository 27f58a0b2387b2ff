import type { FileService } from '../../FileService';
import { downloadFile } from './downloadFile';
import { deleteCachedFiles } from './fileCache';
import { pickDocument } from './pickDocument';
import { pickImage } from './pickImage';
import { renderPdf } from './renderPdf';
import { uploadFile } from './uploadFile';

export const nativeFileService: FileService = {
  pickImage,
  pickDocument,
  uploadFile,
  downloadFile,
  renderPdf,
  deleteCachedFiles,
};
