import axios from 'axios';

import type { FileService, LocalFile } from '@app/services/FileService';

const ACCEPTED_TYPES = {
  image: 'image/jpeg,image/png,image/webp',
  pdf: '.pdf',
  csv: '.csv,.tsv,.txt',
};

const cachedFileUris: string[] = [];

export function cacheFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  cachedFileUris.push(uri);
  return { uri, name, mimeType: blob.type, byteCount: blob.size };
}

async function pickFile(kind: keyof typeof ACCEPTED_TYPES): Promise<LocalFile | null> {
  // An input outside the document can be garbage-collected before its chooser returns a file.
  const input = document.body.appendChild(document.createElement('input'));
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[kind];
  input.hidden = true;
  await new Promise((resolve) => {
    input.addEventListener('cancel', resolve);
    input.addEventListener('change', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? cacheFile(file, file.name) : null;
}

export const browserFiles: FileService = {
  pickImage: () => pickFile('image'),
  pickDocument: pickFile,

  async uploadFile({ url, method, headers, file, fields = {}, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await (await fetch(file.uri)).blob(), file.name);

    const response = await axios.request<string>({
      url,
      method,
      headers,
      data: form,
      responseType: 'text',
      validateStatus: () => true,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { status: response.status, body: response.data };
  },

  async downloadFile({ url, headers, fileName, mimeType }) {
    const response = await fetch(url, { headers });
    const file = cacheFile(await response.blob(), fileName);
    return { status: response.status, file: { ...file, mimeType } };
  },

  async renderPdf({ fileName, ...request }) {
    const response = await axios.post<Blob>('/print-pdf', request, { responseType: 'blob' });
    return cacheFile(response.data, fileName);
  },

  deleteCachedFiles() {
    for (const uri of cachedFileUris.splice(0)) URL.revokeObjectURL(uri);
    return Promise.resolve();
  },
};
