import * as fileSystem from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { generatePDF } from 'react-native-html-to-pdf';
import { launchImageLibrary } from 'react-native-image-picker';

import { nativeFileService } from './nativeFileService';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  exists: async () => true,
  downloadFile: jest.fn(),
  uploadFiles: jest.fn(),
  unlink: jest.fn(async (path) => mockFiles.delete(path)),
  stat: async (path) => ({ size: mockFiles.get(path).length }),
  moveFile: async (sourcePath, path) => mockFiles.set(path, mockFiles.get(sourcePath)),
  writeFile: async (path, text, encoding) => mockFiles.set(path, Buffer.from(text, encoding)),
  appendFile: async (path, text, encoding) =>
    mockFiles.set(path, Buffer.concat([mockFiles.get(path), Buffer.from(text, encoding)])),
  read: async (path, length, offset, encoding) =>
    mockFiles.get(path).toString(encoding, offset, offset + length),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const CREATED_RESPONSE = { statusCode: 201, body: '{}' };
const PENDING_PROMISE = Promise.withResolvers().promise;

afterEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
  jest.useRealTimers();
});

describe('uploadFile', () => {
  function uploadFixture({ name = 'a.pdf', content = Buffer.from('%PDF'), ...request } = {}) {
    mockFiles.set('/cache/my file.pdf', content);
    const uri = 'file:///cache/my%20file.pdf';
    return nativeFileService.uploadFile({
      url: 'https://tapsake.example/api/files',
      method: 'POST',
      headers: {},
      file: { uri, name, mimeType: 'application/pdf', byteCount: content.length },
      ...request,
    });
  }

  function stubUpload(handleUpload) {
    fileSystem.uploadFiles.mockImplementation((options) => ({
      jobId: 1,
      promise: Promise.resolve(options).then(handleUpload),
    }));
  }

  async function captureUploadedForm(request) {
    let form;
    stubUpload(async ({ files, headers }) => {
      form = await new Response(mockFiles.get(files[0].filepath), { headers }).formData();
      return CREATED_RESPONSE;
    });
    await uploadFixture(request);
    return form;
  }

  test('sends every byte of a file that spans several chunks', async () => {
    const content = Buffer.alloc(2_500_000, Buffer.from([0, 13, 10, 255, 128, 45, 45]));

    const form = await captureUploadedForm({ content });

    expect(content.equals(await form.get('file').bytes())).toBe(true);
  });

  test.each(['Notice café 説明書.pdf', '12" saw.pdf'])('retains the file name %s', async (name) => {
    const form = await captureUploadedForm({ name });

    expect(form.get('file').name).toBe(name);
  });

  test('retains non-ASCII text in a field', async () => {
    const form = await captureUploadedForm({ fields: { columnMapping: '{"name":"Gerät"}' } });

    expect(form.get('columnMapping')).toBe('{"name":"Gerät"}');
  });

  test('resolves with the response when the status is an error', async () => {
    const result = { statusCode: 413, body: 'Too large' };
    stubUpload(() => Promise.reject(Object.assign(new Error('Request Too Long'), { result })));

    await expect(uploadFixture()).resolves.toEqual({ status: 413, body: 'Too large' });
  });

  test('rejects when Android reports a network failure', async () => {
    stubUpload(() => Promise.reject(new Error('Connection reset')));

    await expect(uploadFixture()).rejects.toThrow('Connection reset');
  });

  test('rejects when iOS resolves without a status', async () => {
    stubUpload(() => ({ jobId: 1, body: '' }));

    await expect(uploadFixture()).rejects.toThrow('no response');
  });

  test('rejects after a minute without progress', async () => {
    jest.useFakeTimers();
    stubUpload(() => PENDING_PROMISE);

    const errorPromise = uploadFixture().catch((error) => error);
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await errorPromise).message).toMatch('idle');
  });

  test('ignores the progress of a concurrent upload', async () => {
    const onProgress = jest.fn();
    stubUpload(({ progress }) => {
      progress({ jobId: 1, totalBytesSent: 25, totalBytesExpectedToSend: 100 });
      progress({ jobId: 2, totalBytesSent: 90, totalBytesExpectedToSend: 100 });
      return CREATED_RESPONSE;
    });

    await uploadFixture({ onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('deletes the temporary body and retains the source file', async () => {
    stubUpload(() => CREATED_RESPONSE);

    await uploadFixture();

    expect([...mockFiles.keys()]).toEqual(['/cache/my file.pdf']);
  });
});

describe('downloadFile', () => {
  function downloadFixture(fileName = 'Items.csv') {
    const url = 'https://tapsake.example/api/export';
    return nativeFileService.downloadFile({ url, headers: {}, fileName, mimeType: 'text/csv' });
  }

  function stubDownloadStatus(statusCode) {
    const promise = Promise.resolve({ statusCode, bytesWritten: 0 });
    fileSystem.downloadFile.mockImplementation(() => ({ promise }));
  }

  test('resolves with an error status', async () => {
    stubDownloadStatus(403);

    await expect(downloadFixture()).resolves.toMatchObject({ status: 403 });
  });

  test('returns a valid URI for a name with reserved characters', async () => {
    stubDownloadStatus(200);

    const { file } = await downloadFixture('Van #2 1/3.csv');

    expect(file.uri.split('/').at(-1)).toBe('Van%20%232%201-3.csv');
  });

  test('replaces a percent sign, which the PDF viewer cannot open', async () => {
    stubDownloadStatus(200);

    const { file } = await downloadFixture('50%.pdf');

    expect(file.uri.split('/').at(-1)).toBe('50-.pdf');
  });

  test('shortens a long name and retains its extension', async () => {
    stubDownloadStatus(200);

    const { file } = await downloadFixture(`${'a'.repeat(300)}.csv`);

    expect(file.uri.split('/').at(-1)).toBe(`${'a'.repeat(59)}.csv`);
  });

  test('rejects when iOS suspends an interrupted download', async () => {
    fileSystem.downloadFile.mockImplementation(({ resumable }) => {
      resumable();
      return { promise: PENDING_PROMISE };
    });

    await expect(downloadFixture()).rejects.toThrow('interrupted');
  });
});

describe('pickImage', () => {
  test('resolves to null when cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await expect(nativeFileService.pickImage()).resolves.toBeNull();
  });

  test('rejects when the picker reports an error', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

    await expect(nativeFileService.pickImage()).rejects.toThrow('no image');
  });

  test.each([
    ['image/jpg', { name: 'Photo.jpg', mimeType: 'image/jpeg' }],
    ['image/heic', { name: 'Photo.jpg', mimeType: 'image/jpeg' }],
    ['image/png', { name: 'Photo.png', mimeType: 'image/png' }],
  ])('describes an asset of type %s by its converted format', async (type, expectedMetadata) => {
    mockFiles.set('/tmp/asset', Buffer.alloc(3));
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///tmp/asset', type }] });

    await expect(nativeFileService.pickImage()).resolves.toMatchObject(expectedMetadata);
  });
});

describe('pickDocument', () => {
  test('resolves to null when cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await expect(nativeFileService.pickDocument('pdf')).resolves.toBeNull();
  });

  test('offers tab-separated files for a CSV import', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await nativeFileService.pickDocument('csv');

    expect(pick.mock.lastCall[0].type).toContainEqual(expect.stringContaining('tab-separated'));
  });

  test('describes a document whose provider reports no metadata', async () => {
    mockFiles.set('/cache/copy.pdf', Buffer.alloc(7));
    pick.mockResolvedValue([{ uri: 'content://documents/1', name: null, type: null, size: null }]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/copy.pdf' }]);

    const file = await nativeFileService.pickDocument('pdf');

    expect(file).toMatchObject({ name: 'Document.pdf', mimeType: 'application/pdf', byteCount: 7 });
  });
});

test('renderPdf prints on the requested paper without a margin', async () => {
  mockFiles.set('/tmp/output.pdf', Buffer.alloc(9));
  generatePDF.mockResolvedValue({ filePath: '/tmp/output.pdf' });

  await nativeFileService.renderPdf({ html: '<p></p>', fileName: 'Audit.pdf', paperSize: 'a4' });

  expect(generatePDF.mock.lastCall[0]).toMatchObject({ width: 595, height: 842, padding: 0 });
});

test('deleteCachedFiles deletes only the directory of the app', async () => {
  await nativeFileService.deleteCachedFiles();

  expect(fileSystem.unlink.mock.calls).toEqual([['/cache/tapsake-files']]);
});
