import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { LocalFile } from '../../FileService';
import { moveFileToCache } from './fileCache';
import { convertUriToPath } from './fileUri';

const TSV_TYPE =
  Platform.OS === 'ios' ? 'public.tab-separated-values-text' : 'text/tab-separated-values';

const DOCUMENT_KINDS = {
  pdf: { mimeType: 'application/pdf', pickerTypes: [types.pdf] },
  // Mail and storage apps often label a CSV file as plain text or as an Excel workbook.
  csv: {
    mimeType: 'text/csv',
    pickerTypes: [types.csv, TSV_TYPE, types.plainText, types.xls].flat(),
  },
};

export async function pickDocument(kind: keyof typeof DOCUMENT_KINDS): Promise<LocalFile | null> {
  const { mimeType, pickerTypes } = DOCUMENT_KINDS[kind];
  const defaultName = `Document.${kind}`;
  try {
    const [{ uri, name }] = await pick({ type: pickerTypes });
    // On Android, `uri` is a content:// URI with temporary access and no file path.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: defaultName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

    const path = convertUriToPath(copy.localUri);
    return await moveFileToCache(path, { name: name ?? defaultName, mimeType });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
